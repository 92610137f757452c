import type { BusinessProfile } from '~/types/businessProfile';
import type { DocumentKind } from '~/types/generatedDocument';

const MIN_DIGIT_COUNT = 4;

export type NumberedKind = Exclude<DocumentKind, 'report'>;
export type DocumentCounters = Pick<BusinessProfile, 'nextEstimateNo' | 'nextInvoiceNo'>;

const NUMBERING_FIELDS = {
  estimate: { prefix: 'estimatePrefix', counter: 'nextEstimateNo' },
  invoice: { prefix: 'invoicePrefix', counter: 'nextInvoiceNo' },
} as const;

export function formatDocumentNumber(prefix: string, sequenceNumber: number): string {
  return `${prefix}${String(sequenceNumber).padStart(MIN_DIGIT_COUNT, '0')}`;
}

export function getNextDocumentNumber(profile: BusinessProfile, kind: NumberedKind): string {
  const { prefix, counter } = NUMBERING_FIELDS[kind];
  return formatDocumentNumber(profile[prefix], profile[counter]);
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
