import {
  addWritingDraft,
  deleteWritingDraft,
  promoteToReportDraft,
  updateWritingDraft,
} from '~/services/writingDraftService';
import { createFakeServices, FAKE_CURRENT_TIME } from '~/test/fakes/fakeServices';
import { buildJob, buildJobDetails, buildWritingDraft } from '~/test/support/builders';

const INPUT = { kind: 'message', language: 'es', body: 'Ya quedó.' } as const;
const FIRST_DRAFT = buildWritingDraft({ id: 'first' });
const SECOND_DRAFT = buildWritingDraft({ id: 'second' });

function createServices(details = {}) {
  const services = createFakeServices({ seed: { jobDetails: [buildJobDetails(details)] } });
  const readDrafts = async () => (await services.repository.readJobDetails('job-1')).writingDrafts;
  return { services, readDrafts };
}

test('adds a draft after the existing ones', async () => {
  const { services, readDrafts } = createServices({ writingDrafts: [FIRST_DRAFT] });

  await addWritingDraft(services, 'job-1', INPUT);

  expect(await readDrafts()).toEqual([
    FIRST_DRAFT,
    { ...INPUT, id: 'id-1', jobId: 'job-1', createdAt: FAKE_CURRENT_TIME },
  ]);
});

test('adds a draft to a completed job', async () => {
  const { services, readDrafts } = createServices({ job: buildJob({ status: 'completed' }) });

  await addWritingDraft(services, 'job-1', INPUT);

  expect(await readDrafts()).toHaveLength(1);
});

test.each([
  ['blank', ' ', 'common.errors.required'],
  ['over the limit', 'x'.repeat(50_001), 'common.errors.tooLong'],
])('rejects a body that is %s', async (_, body, translationKey) => {
  const { services } = createServices();

  await expect(addWritingDraft(services, 'job-1', { ...INPUT, body })).rejects.toMatchObject({
    translationKey,
  });
});

test('updates one draft and keeps its creation time', async () => {
  const { services, readDrafts } = createServices({ writingDrafts: [FIRST_DRAFT, SECOND_DRAFT] });

  await updateWritingDraft(services, FIRST_DRAFT, INPUT);

  expect(await readDrafts()).toEqual([{ ...FIRST_DRAFT, ...INPUT }, SECOND_DRAFT]);
});

test('deletes one draft', async () => {
  const { services, readDrafts } = createServices({ writingDrafts: [FIRST_DRAFT, SECOND_DRAFT] });

  await deleteWritingDraft(services, FIRST_DRAFT);

  expect(await readDrafts()).toEqual([SECOND_DRAFT]);
});

test('makes a translation the latest report draft', async () => {
  const translation = buildWritingDraft({ id: 'translation', kind: 'translation' });
  const { services, readDrafts } = createServices({ writingDrafts: [translation, FIRST_DRAFT] });

  await promoteToReportDraft(services, translation);

  expect(await readDrafts()).toMatchObject([
    { id: 'first' },
    { id: 'translation', kind: 'report' },
  ]);
});
