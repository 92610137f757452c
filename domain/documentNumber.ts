import { findLatestDocument } from './jobSummary';

import type { Translate } from '~/locales';
import type { BusinessProfile } from '~/types/businessProfile';
import type { DocumentKind, GeneratedDocument } from '~/types/generatedDocument';

const MIN_DIGIT_COUNT = 4;

export type NumberedKind = Exclude<DocumentKind, 'report'>;
export type DocumentCounters = Pick<BusinessProfile, 'nextEstimateNo' | 'nextInvoiceNo'>;

/** The profile fields that give each kind its number and its default due date. */
export const NUMBERING_FIELDS = {
  estimate: {
    prefix: 'estimatePrefix',
    counter: 'nextEstimateNo',
    dayCount: 'estimateValidityDays',
  },
  invoice: { prefix: 'invoicePrefix', counter: 'nextInvoiceNo', dayCount: 'paymentTermDays' },
} as const;

export function formatDocumentNumber(prefix: string, sequenceNumber: number): string {
  return `${prefix}${String(sequenceNumber).padStart(MIN_DIGIT_COUNT, '0')}`;
}

export function getNextDocumentNumber(profile: BusinessProfile, kind: NumberedKind): string {
  const { prefix, counter } = NUMBERING_FIELDS[kind];
  return formatDocumentNumber(profile[prefix], profile[counter]);
}

/** A job keeps the number of its first saved document of each kind. */
export function getDocumentNumber(
  documents: GeneratedDocument[],
  profile: BusinessProfile,
  kind: DocumentKind
): string | null {
  if (kind === 'report') return null;
  return findLatestDocument(documents, kind)?.number ?? getNextDocumentNumber(profile, kind);
}

export function advanceDocumentCounter(
  profile: BusinessProfile,
  kind: NumberedKind
): BusinessProfile {
  const { counter } = NUMBERING_FIELDS[kind];
  return { ...profile, [counter]: profile[counter] + 1 };
}

/** Returns `profile` with each counter at least as high as in `minimumCounters`. */
export function raiseDocumentCounters(
  profile: BusinessProfile,
  minimumCounters: DocumentCounters
): BusinessProfile {
  return {
    ...profile,
    nextEstimateNo: Math.max(profile.nextEstimateNo, minimumCounters.nextEstimateNo),
    nextInvoiceNo: Math.max(profile.nextInvoiceNo, minimumCounters.nextInvoiceNo),
  };
}

/** Such as "Invoice INV-0007", or "Report". */
export function getDocumentTitle(
  t: Translate,
  { kind, number }: Pick<GeneratedDocument, 'kind' | 'number'>
): string {
  const kindName = t(`common.documentKinds.${kind}`);
  return number === null ? kindName : `${kindName} ${number}`;
}
