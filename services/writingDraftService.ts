import type { RecordServices } from './appServices';
import { commitJobChange } from './jobCommit';

import { parseInput } from '~/domain/fieldSchemas';
import { type WritingDraftInput, writingDraftInputSchema } from '~/domain/writingDrafts';
import type { WritingDraft } from '~/types/writingDraft';

// Completing a job does not lock its drafts: the report is often written afterwards.
async function commitWritingDrafts(
  services: RecordServices,
  jobId: string,
  updateDrafts: (drafts: WritingDraft[]) => WritingDraft[]
): Promise<void> {
  await commitJobChange(services, jobId, ({ writingDrafts }) => ({
    stores: { writingDrafts: updateDrafts(writingDrafts) },
  }));
}

export async function addWritingDraft(
  services: RecordServices,
  jobId: string,
  input: WritingDraftInput
): Promise<WritingDraft> {
  const draft: WritingDraft = {
    ...parseInput(writingDraftInputSchema, input),
    id: services.createId(),
    jobId,
    createdAt: services.getCurrentTime().toISOString(),
  };
  await commitWritingDrafts(services, jobId, (drafts) => [...drafts, draft]);
  return draft;
}

export async function updateWritingDraft(
  services: RecordServices,
  { id, jobId }: WritingDraft,
  input: WritingDraftInput
): Promise<void> {
  const changes = parseInput(writingDraftInputSchema, input);
  await commitWritingDrafts(services, jobId, (drafts) =>
    drafts.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft))
  );
}

/** Makes `draft` the job's latest report draft, which is the one that the report prints. */
export async function promoteToReportDraft(
  services: RecordServices,
  draft: WritingDraft
): Promise<void> {
  const createdAt = services.getCurrentTime().toISOString();
  await commitWritingDrafts(services, draft.jobId, (drafts) => [
    ...drafts.filter(({ id }) => id !== draft.id),
    { ...draft, kind: 'report', createdAt },
  ]);
}

export async function deleteWritingDraft(
  services: RecordServices,
  { id, jobId }: WritingDraft
): Promise<void> {
  await commitWritingDrafts(services, jobId, (drafts) => drafts.filter((draft) => draft.id !== id));
}
