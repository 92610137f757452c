export { JobListScreen as default } from '~/components/jobs/JobListScreen';
