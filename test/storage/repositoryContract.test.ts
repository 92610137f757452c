import type { RepositoryEvent } from '~/services/storage/repository';
import {
  createFakeServices,
  createPersistentServices,
  type FakeServices,
} from '~/test/fakes/fakeServices';
import {
  buildCustomer,
  buildJob,
  buildJobDetails,
  buildLineItem,
  buildProfile,
} from '~/test/support/builders';
import { createAddedFile } from '~/test/support/sampleBusiness';
import { EMPTY_RECORDS } from '~/types/records';

const PHOTO_PATH = 'job-data/job-1/photos/photo-1.jpg';

describe.each([
  ['JSON file repository', createPersistentServices],
  ['in-memory repository', createFakeServices],
])('%s', (_name, createServices) => {
  let services: FakeServices;
  let repository: FakeServices['repository'];

  const commitJob = (overrides = {}) =>
    repository.commit(() => ({ jobDetails: buildJobDetails({ job: buildJob(overrides) }) }));
  const commitJobWithPhoto = () =>
    repository.commit(() => ({
      jobDetails: buildJobDetails(),
      addedFiles: [createAddedFile(services, PHOTO_PATH, 'jpeg')],
    }));
  const getPhotoSize = () => services.fileSystem.getFileSize(repository.getFileUri(PHOTO_PATH));

  beforeEach(async () => {
    services = await createServices();
    repository = services.repository;
  });

  test('starts empty', () => {
    expect(repository.getRecords()).toEqual(EMPTY_RECORDS);
  });

  test('keeps top-level stores when opened again', async () => {
    const stores = {
      profile: buildProfile(),
      customers: [buildCustomer()],
      personalDictionary: ['cespol'],
    };
    await repository.commit(() => stores);

    await repository.open();

    expect(repository.getRecords()).toEqual({ ...EMPTY_RECORDS, ...stores });
  });

  test("keeps a job's stores when opened again", async () => {
    await repository.commit(() => ({
      jobDetails: buildJobDetails({ lineItems: [buildLineItem()] }),
    }));

    await repository.open();

    expect((await repository.readJobDetails('job-1')).lineItems).toEqual([buildLineItem()]);
  });

  test.each([
    { includeNotesInReport: false, templateId: 'template-1' },
    { includeNotesInReport: null, templateId: null },
  ])('keeps the job fields %j when opened again', async (fields) => {
    await commitJob(fields);

    await repository.open();

    expect(repository.getRecords().jobs).toStrictEqual([buildJob(fields)]);
  });

  test('keeps a store empty after its last record is removed', async () => {
    await repository.commit(() => ({
      jobDetails: buildJobDetails({ lineItems: [buildLineItem()] }),
    }));
    await commitJob();

    await repository.open();

    expect((await repository.readJobDetails('job-1')).lineItems).toEqual([]);
  });

  test("recomputes a job's summary from its stores", async () => {
    await repository.commit(() => ({
      jobDetails: buildJobDetails({ lineItems: [buildLineItem({ quantity: '2' })] }),
    }));

    expect(repository.getRecords().jobs[0]).toMatchObject({ total: '100.00', lineItemCount: 1 });
  });

  test('lists the newest job first', async () => {
    await commitJob({ id: 'middle', createdAt: '2026-12-31T23:00:00.000Z' });
    await commitJob({ id: 'newest', createdAt: '2027-01-02T08:00:00.000Z' });
    await commitJob({ id: 'oldest', createdAt: '2026-12-01T08:00:00.000Z' });

    await repository.open();

    expect(repository.getRecords().jobs.map(({ id }) => id)).toEqual([
      'newest',
      'middle',
      'oldest',
    ]);
  });

  test('keeps the identity of a job that did not change', async () => {
    await commitJob({ id: 'job-1' });
    const [job] = repository.getRecords().jobs;

    await commitJob({ id: 'job-2' });

    expect(repository.getRecords().jobs).toContain(job);
  });

  test('gives each concurrent commit the result of the previous one', async () => {
    await repository.commit(() => ({ profile: buildProfile() }));
    const advanceCounter = () =>
      repository.commit(async ({ records: { profile } }) => ({
        profile: buildProfile({ nextInvoiceNo: profile!.nextInvoiceNo + 1 }),
      }));

    await Promise.all([advanceCounter(), advanceCounter(), advanceCounter()]);

    expect(repository.getRecords().profile?.nextInvoiceNo).toBe(4);
  });

  test('runs the next commit after one has thrown', async () => {
    await repository.commit(() => Promise.reject(new Error('Refused'))).catch(() => {});

    await commitJob();

    expect(repository.getRecords().jobs).toHaveLength(1);
  });

  test('refuses a record that could not be read back', async () => {
    await expect(commitJob({ taxRatePct: '8,25' })).rejects.toThrow();

    expect(repository.getRecords().jobs).toEqual([]);
  });

  test('refuses a path outside the data directory', async () => {
    await expect(repository.commit(() => ({ deletedPaths: ['../other'] }))).rejects.toThrow(
      'deletedPaths'
    );
  });

  test('rejects an unknown job with a message for the user', async () => {
    await expect(repository.readJobDetails('job-9')).rejects.toMatchObject({
      translationKey: 'common.errors.jobNotFound',
    });
  });

  test('copies an added file into the data directory', async () => {
    await commitJobWithPhoto();

    expect(await services.fileSystem.readText(repository.getFileUri(PHOTO_PATH))).toBe('jpeg');
  });

  test('deletes a file', async () => {
    await commitJobWithPhoto();

    await repository.commit(() => ({ deletedPaths: [PHOTO_PATH] }));

    expect(await getPhotoSize()).toBeNull();
  });

  test('deletes a job with its files', async () => {
    await commitJobWithPhoto();

    await repository.commit(() => ({ deletedJobId: 'job-1' }));
    await repository.open();

    expect(repository.getRecords().jobs).toEqual([]);
    expect(await getPhotoSize()).toBeNull();
  });

  test('tells a subscriber of a commit before it resolves', async () => {
    const events: RepositoryEvent[] = [];
    repository.subscribe((event) => events.push(event));

    const { jobDetails } = await commitJob();

    expect(events).toEqual([{ records: repository.getRecords(), jobDetails }]);
  });

  test('stops telling a subscriber that has unsubscribed', async () => {
    const listener = jest.fn();
    repository.subscribe(listener)();

    await commitJob();

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a full disk and keeps the job', async () => {
    await commitJob({ notes: 'Saved' });
    services.fileSystem.setFreeByteCount(0);

    await expect(commitJob({ notes: 'Unsaved' })).rejects.toMatchObject({
      translationKey: 'storage.errors.lowSpace',
    });

    await repository.open();
    expect(repository.getRecords().jobs[0]?.notes).toBe('Saved');
  });

  test('refuses a new file when space is low', async () => {
    services.fileSystem.setFreeByteCount(20_000_000);

    await expect(commitJobWithPhoto()).rejects.toMatchObject({
      translationKey: 'storage.errors.lowSpace',
      translationParams: { megabyteCount: 31 },
    });
  });

  test('still saves text when space is too low for a new file', async () => {
    services.fileSystem.setFreeByteCount(20_000_000);

    await commitJob({ notes: 'Saved' });

    expect(repository.getRecords().jobs[0]?.notes).toBe('Saved');
  });

  test('deletes a job on a nearly full disk', async () => {
    await commitJobWithPhoto();
    await commitJob({ id: 'job-2' });
    services.fileSystem.setFreeByteCount(10_000);

    await repository.commit(() => ({ deletedJobId: 'job-1' }));

    expect(repository.getRecords().jobs.map(({ id }) => id)).toEqual(['job-2']);
  });
});
