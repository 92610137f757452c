import Big from 'big.js';

import { isPositive } from './money';

import type { DocumentKind, GeneratedDocument } from '~/types/generatedDocument';
import type { Job } from '~/types/job';
import type { JobDetails } from '~/types/jobDetails';
import type { LineItem } from '~/types/lineItem';
import type { SignatureKind } from '~/types/signature';
import type { WritingDraft } from '~/types/writingDraft';

export type DocumentRequirement = 'customerName' | 'lineItem';

/** `revisionNumber` is 1 for the first document of its kind. */
export type DocumentRevision = {
  document: GeneratedDocument;
  revisionNumber: number;
  isLatest: boolean;
};

export function findMissingRequirement(
  { job, lineItems }: JobDetails,
  kind: DocumentKind
): DocumentRequirement | null {
  if (job.customerSnapshot.name.trim() === '') return 'customerName';
  return kind === 'invoice' && lineItems.length === 0 ? 'lineItem' : null;
}

export function findLatestReportDraft(drafts: WritingDraft[]): WritingDraft | undefined {
  return drafts
    .filter((draft) => draft.kind === 'report')
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt))
    .pop();
}

/** Notes can be private, so only a report without a draft prints them, and only on request. */
export function canPrintNotes({ job, writingDrafts }: JobDetails, kind: DocumentKind): boolean {
  return kind === 'report' && job.notes.trim() !== '' && !findLatestReportDraft(writingDrafts);
}

export function findZeroPriceLines({ lineItems }: JobDetails, kind: DocumentKind): LineItem[] {
  return kind === 'report' ? [] : lineItems.filter((item) => !isPositive(item.unitPrice));
}

export function getPrintedSignatureKind(kind: DocumentKind): SignatureKind {
  return kind === 'estimate' ? 'estimate' : 'completion';
}

/** Returns the job's saved invoice if its total is no longer the job's. */
export function findOutdatedInvoice({ invoice, total }: Job): Job['invoice'] {
  return invoice && !new Big(invoice.total).eq(total) ? invoice : null;
}

/** Returns the documents newest first. */
export function listRevisions(documents: GeneratedDocument[]): DocumentRevision[] {
  return documents
    .map((document) => {
      const revisions = documents.filter(({ kind }) => kind === document.kind);
      const revisionNumber = revisions.indexOf(document) + 1;
      return { document, revisionNumber, isLatest: revisionNumber === revisions.length };
    })
    .reverse();
}
