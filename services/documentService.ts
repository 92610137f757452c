import type { AppServices } from './appServices';
import { printDocument, type PrintControls, type PrintServices } from './documentPrintService';
import { commitJobChange } from './jobCommit';
import { getJobFilePath } from './storage/paths';
import { findStoredFileUri } from './storedFiles';
import { deleteCacheFiles } from './temporaryFiles';

import {
  createDocumentContent,
  type DocumentContent,
  type DocumentOptions,
} from '~/domain/documentContent';
import { advanceDocumentCounter } from '~/domain/documentNumber';
import { findMissingRequirement } from '~/domain/documentRules';
import {
  applyDocumentSettings,
  createDocumentSettingsSchema,
  type DocumentSettingsInput,
} from '~/domain/documentSettings';
import { parseInput } from '~/domain/fieldSchemas';
import { findLatestDocument } from '~/domain/jobSummary';
import { hashDocument } from '~/pdf/documentHtml';
import type { LocalizedContent } from '~/pdf/printContext';
import type { BusinessProfile } from '~/types/businessProfile';
import type { GeneratedDocument } from '~/types/generatedDocument';
import type { JobDetails } from '~/types/jobDetails';
import type { Records } from '~/types/records';
import { toCalendarDate } from '~/utils/calendarDate';
import { createLocalizer } from '~/utils/localizer';
import { UserError } from '~/utils/userError';

type DocumentServices = PrintServices & Pick<AppServices, 'deviceLocale' | 'getCurrentTime'>;

export type DocumentPreview = {
  content: LocalizedContent;
  contentHash: string;
  /** A temporary file; release it with `discardPreview`. */
  pdfUri: string;
};

/** The preview no longer shows what would be saved, for example because its number was taken. */
export class OutdatedPreviewError extends UserError {
  constructor({ kind, job }: DocumentContent) {
    super(`The ${kind} preview of job ${job.id} is outdated`, 'documents.errors.previewOutdated');
  }
}

function requireProfile({ profile }: Records): BusinessProfile {
  if (!profile) throw new Error('Documents need a business profile, but records.profile is null');
  return profile;
}

/** Returns the latest revision if it already has the previewed content. */
export function findSavedDocument(
  { documents }: JobDetails,
  { content, contentHash }: DocumentPreview
): GeneratedDocument | undefined {
  const latestDocument = findLatestDocument(documents, content.kind);
  return latestDocument?.documentContentHash === contentHash ? latestDocument : undefined;
}

/** Prints the document with the number that it would get, and stores nothing. */
export async function previewDocument(
  services: DocumentServices,
  jobId: string,
  options: DocumentOptions,
  controls: PrintControls = {}
): Promise<DocumentPreview> {
  const { repository, deviceLocale, getCurrentTime } = services;
  const details = await repository.readJobDetails(jobId);
  const requirement = findMissingRequirement(details, options.kind);
  if (requirement) {
    throw new UserError(
      `The ${options.kind} of job ${jobId} needs a ${requirement}`,
      `documents.requirements.${requirement}.message`
    );
  }
  const profile = requireProfile(repository.getRecords());
  const localizer = createLocalizer(options.language, deviceLocale.regionTag);
  const createContent = (today: string): LocalizedContent => ({
    ...createDocumentContent(details, profile, options, today),
    localizer,
  });
  // A report that has not changed since it was saved keeps its date, so saving it adds nothing.
  const latestReport = options.kind === 'report' && findLatestDocument(details.documents, 'report');
  const isSavedReport =
    latestReport &&
    hashDocument(createContent(latestReport.issueDate)) === latestReport.documentContentHash;
  const content = createContent(
    isSavedReport ? latestReport.issueDate : toCalendarDate(getCurrentTime())
  );
  if (content.dueDate !== null && content.dueDate < content.issueDate) {
    throw new UserError(
      `dueDate ${content.dueDate} is before issueDate ${content.issueDate}`,
      'documents.errors.dueBeforeIssue'
    );
  }
  const pdfUri = await printDocument(services, content, controls);
  return { content, contentHash: hashDocument(content), pdfUri };
}

export function discardPreview(
  { fileSystem }: Pick<AppServices, 'fileSystem'>,
  { pdfUri }: DocumentPreview
): Promise<void> {
  return deleteCacheFiles(fileSystem, [pdfUri]);
}

/**
 * Stores the previewed file and advances the counter in one commit, unless the latest revision
 * already has its content. Resolves to the job's latest document of that kind.
 */
export async function saveDocument(
  services: DocumentServices,
  preview: DocumentPreview
): Promise<GeneratedDocument> {
  const { content, contentHash, pdfUri } = preview;
  const { kind, job, language, number, issueDate, dueDate, totals } = content;
  const id = services.createId();
  const newDocument: GeneratedDocument = {
    id,
    jobId: job.id,
    kind,
    number,
    filePath: getJobFilePath(job.id, 'documents', `${id}.pdf`),
    createdAt: services.getCurrentTime().toISOString(),
    language,
    issueDate,
    dueDate,
    total: totals.total,
    documentContentHash: contentHash,
  };

  const savedDetails = await commitJobChange(services, job.id, async (details, records) => {
    const profile = requireProfile(records);
    const currentContent = createDocumentContent(details, profile, content, issueDate);
    if (hashDocument({ ...currentContent, localizer: content.localizer }) !== contentHash) {
      throw new OutdatedPreviewError(content);
    }
    const savedDocument = findSavedDocument(details, preview);
    if (savedDocument && (await findStoredFileUri(services, savedDocument.filePath))) return {};

    const takesNumber = kind !== 'report' && !findLatestDocument(details.documents, kind);
    return {
      profile: takesNumber ? advanceDocumentCounter(profile, kind) : profile,
      stores: { documents: [...details.documents, newDocument] },
      addedFiles: [{ sourceUri: pdfUri, path: newDocument.filePath }],
    };
  });
  return findSavedDocument(savedDetails, preview) ?? newDocument;
}

export async function setIncludeNotesInReport(
  services: Pick<AppServices, 'repository' | 'getCurrentTime'>,
  jobId: string,
  includeNotesInReport: boolean
): Promise<void> {
  await commitJobChange(services, jobId, () => ({ job: { includeNotesInReport } }));
}

/** Checks the next numbers against the stored counters, so that a stale form cannot lower them. */
export async function saveDocumentSettings(
  { repository }: Pick<AppServices, 'repository'>,
  input: DocumentSettingsInput
): Promise<void> {
  await repository.commit(({ records }) => {
    const profile = requireProfile(records);
    const settings = parseInput(createDocumentSettingsSchema(profile), input);
    return { profile: applyDocumentSettings(profile, settings) };
  });
}
