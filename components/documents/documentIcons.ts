import type { IconName } from '~/components/common/Icon';
import type { DocumentKind } from '~/types/generatedDocument';

export const DOCUMENT_ICONS: Record<DocumentKind, IconName> = {
  report: 'clipboard-text-outline',
  estimate: 'calculator-variant-outline',
  invoice: 'file-document-outline',
};
