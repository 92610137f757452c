import type { WritingDraft } from '~/types/writingDraft';

export function buildWritingDraft(overrides: Partial<WritingDraft> = {}): WritingDraft {
  return {
    id: 'draft-1',
    jobId: 'job-1',
    kind: 'report',
    language: 'en',
    body: 'Replaced the heating element.',
    createdAt: '2027-01-08T15:00:00.000Z',
    ...overrides,
  };
}
