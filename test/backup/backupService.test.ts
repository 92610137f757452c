import { createTranslate } from '~/locales';
import { createBackup } from '~/services/backup/backupService';
import { commitJobChange } from '~/services/jobCommit';
import { type FakeServices, restartServices } from '~/test/fakes/fakeServices';
import { createBackupBytes, createSampleServices } from '~/test/support/backups';
import { addPhoto } from '~/test/support/sampleBusiness';
import { unzipFiles } from '~/test/support/zipFiles';

const JOB_URI = 'file:///documents/data/job-data/job-1';
let services: FakeServices;

const listTemporaryFiles = () => services.fileSystem.listFiles('file:///cache/temporary');
const readManifest = async (bytes: Buffer) =>
  JSON.parse(String((await unzipFiles(bytes))['manifest.json']));

beforeEach(async () => {
  services = await createSampleServices();
});

test('holds the stores, every file and a manifest', async () => {
  const files = await unzipFiles(await createBackupBytes(services));

  expect(Object.keys(files).sort()).toEqual([
    'data/customers.json',
    'data/format.json',
    'data/job-data/job-1/audio/clip-1.m4a',
    'data/job-data/job-1/documents/invoice-1.pdf',
    'data/job-data/job-1/photos/photo-1-thumbnail.jpg',
    'data/job-data/job-1/photos/photo-1.jpg',
    'data/job-data/job-1/signatures/signature-1.png',
    'data/job-stores/1.json',
    'data/jobs/2026-12.json',
    'data/jobs/2027-01.json',
    'data/logo/logo.png',
    'data/personalDictionary.json',
    'data/priceHistory.json',
    'data/profile.json',
    'data/templates.json',
    'manifest.json',
  ]);
});

test('describes its contents in the manifest', async () => {
  expect(await readManifest(await createBackupBytes(services))).toMatchObject({
    formatVersion: 1,
    createdAt: '2027-01-10T12:00:00.000Z',
    profile: { name: 'Montoya Plumbing', nextInvoiceNo: 2 },
    counts: { jobs: 2, customers: 1, documents: 1, photos: 1, audioClips: 1 },
    fileCount: 15,
  });
});

test('leaves photos and audio out of the smaller backup', async () => {
  const files = await unzipFiles(await createBackupBytes(services, { includesMedia: false }));

  expect(Object.keys(files).join() + files['data/job-stores/1.json']).not.toMatch(/photo|audio/);
});

test('is named for its date in the interface language', async () => {
  const { uri } = await createBackup(services, { includesMedia: true, t: createTranslate('es') });

  expect(decodeURIComponent(uri)).toMatch(/\/Respaldo de Faena 2027-01-10\.zip$/);
});

test('excludes an edit that is made while it runs', async () => {
  let edit: Promise<unknown> | undefined;
  const onProgress = () => {
    edit ??= commitJobChange(services, 'job-1', () => ({ stores: { lineItems: [] } }));
  };

  const files = await unzipFiles(await createBackupBytes(services, { onProgress }));

  await edit;
  expect(String(files['data/job-stores/1.json'])).toContain('Heating element');
});

test('is refused before writing when it does not fit', async () => {
  await addPhoto(services, 'job-1', 'photo-2', Buffer.alloc(2_000_000));
  services.fileSystem.setFreeByteCount(51_000_000);

  await expect(createBackupBytes(services)).rejects.toMatchObject({
    translationKey: 'storage.errors.lowSpace',
  });

  expect(listTemporaryFiles()).toEqual([]);
});

test('leaves no file when the disk fills meanwhile', async () => {
  const onProgress = () => services.fileSystem.setFreeByteCount(100);

  await expect(createBackupBytes(services, { onProgress })).rejects.toMatchObject({
    translationKey: 'storage.errors.lowSpace',
  });

  expect(listTemporaryFiles()).toEqual([]);
});

test('leaves no file when it is cancelled', async () => {
  const controller = new AbortController();

  await expect(
    createBackupBytes(services, {
      signal: controller.signal,
      onProgress: ({ completedCount }) => completedCount > 0 && controller.abort(),
    })
  ).rejects.toThrow('aborted');

  expect(listTemporaryFiles()).toEqual([]);
});

test('saves everything else when one photo file is lost', async () => {
  await services.fileSystem.delete(`${JOB_URI}/photos/photo-1.jpg`);

  expect((await readManifest(await createBackupBytes(services))).fileCount).toBe(14);
});

test('names a job whose store cannot be read', async () => {
  services.fileSystem.writeBytes(`${JOB_URI}/payments.json`, '');
  services.fileSystem.writeBytes(`${JOB_URI}/payments.json.bak`, '');

  await expect(createBackupBytes(await restartServices(services))).rejects.toMatchObject({
    translationKey: 'backup.errors.damagedJob',
    translationParams: { jobName: 'Ana Ruiz · Water heater repair' },
  });
});
