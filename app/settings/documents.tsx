export { DocumentSettingsScreen as default } from '~/components/documents/DocumentSettingsScreen';
