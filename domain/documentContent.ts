import { getDocumentNumber, NUMBERING_FIELDS } from './documentNumber';
import { canPrintNotes, findLatestReportDraft, getPrintedSignatureKind } from './documentRules';
import { findLatestDocument } from './jobSummary';
import { calculateJobTotals, type JobTotals } from './pricing';
import { getSignatureState } from './signatures';

import type { BusinessProfile } from '~/types/businessProfile';
import type { DocumentKind } from '~/types/generatedDocument';
import type { Job } from '~/types/job';
import type { JobDetails } from '~/types/jobDetails';
import type { JobPayment } from '~/types/jobPayment';
import type { LineItem } from '~/types/lineItem';
import type { Photo } from '~/types/photo';
import type { Language } from '~/types/preferences';
import type { Signature } from '~/types/signature';
import { addCalendarDays } from '~/utils/calendarDate';

export type DocumentOptions = {
  kind: DocumentKind;
  language: Language;
  /** Null prints none. If omitted, it is the latest revision's, or else the profile's default. */
  dueDate?: string | null;
};

/** What a document is printed from. */
export type DocumentContent = {
  kind: DocumentKind;
  language: Language;
  number: string | null;
  issueDate: string;
  dueDate: string | null;
  profile: BusinessProfile;
  job: Job;
  lineItems: LineItem[];
  payments: JobPayment[];
  totals: JobTotals;
  /** The latest report draft, or the notes if the owner chose to include them. */
  reportText: string;
  photos: Photo[];
  signature: Signature | null;
};

type DocumentIdentity = Pick<DocumentContent, 'number' | 'issueDate' | 'dueDate'>;

function getDefaultDueDate(
  profile: BusinessProfile,
  kind: DocumentKind,
  issueDate: string
): string | null {
  const dayCount = kind === 'report' ? null : profile[NUMBERING_FIELDS[kind].dayCount];
  return dayCount === null ? null : addCalendarDays(issueDate, dayCount);
}

/** A numbered revision keeps its dates; anything else is issued on the date `today`. */
export function getDocumentIdentity(
  { documents }: JobDetails,
  profile: BusinessProfile,
  options: DocumentOptions,
  today: string
): DocumentIdentity {
  const revisedDocument =
    options.kind === 'report' ? undefined : findLatestDocument(documents, options.kind);
  const { issueDate, dueDate } = revisedDocument ?? {
    issueDate: today,
    dueDate: getDefaultDueDate(profile, options.kind, today),
  };
  return {
    number: getDocumentNumber(documents, profile, options.kind),
    issueDate,
    dueDate: options.dueDate === undefined ? dueDate : options.dueDate,
  };
}

function getReportText(details: JobDetails): string {
  if (canPrintNotes(details, 'report')) {
    return details.job.includeNotesInReport ? details.job.notes : '';
  }
  return findLatestReportDraft(details.writingDrafts)?.body ?? '';
}

export function createDocumentContent(
  details: JobDetails,
  profile: BusinessProfile,
  options: DocumentOptions,
  today: string
): DocumentContent {
  const { kind, language } = options;
  const signatureState = getSignatureState(details, getPrintedSignatureKind(kind));
  return {
    kind,
    language,
    ...getDocumentIdentity(details, profile, options, today),
    profile,
    job: details.job,
    lineItems: details.lineItems,
    payments: details.payments,
    totals: calculateJobTotals(details),
    reportText: kind === 'report' ? getReportText(details) : '',
    photos: kind === 'report' ? details.photos.filter((photo) => photo.includeInReport) : [],
    signature: signatureState.status === 'valid' ? signatureState.signature : null,
  };
}
