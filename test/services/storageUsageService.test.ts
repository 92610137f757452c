import { measureStorageUsage } from '~/services/storageUsageService';
import { createInMemoryRepository } from '~/test/fakes/inMemoryRepository';
import { createMemoryFileSystem } from '~/test/fakes/memoryFileSystem';
import { buildJob, buildJobDetails } from '~/test/support/builders';

function createServices(byteCountsByPath = {}, jobCount = 1) {
  const fileSystem = createMemoryFileSystem();
  const jobDetails = Array.from({ length: jobCount }, (_, index) =>
    buildJobDetails({ job: buildJob({ id: `job-${index + 1}` }) })
  );
  const repository = createInMemoryRepository({ fileSystem, jobDetails });
  for (const [path, byteCount] of Object.entries(byteCountsByPath)) {
    fileSystem.writeBytes(repository.getFileUri(path), new Uint8Array(byteCount));
  }
  return { fileSystem, repository };
}

test('sums the files by kind', async () => {
  const services = createServices({
    'customers.json': 1,
    'jobs/2027-01.json': 2,
    'logo/logo.png': 10,
    'job-data/job-1/lineItems.json': 4,
    'job-data/job-1/photos/a.jpg': 20,
    'job-data/job-1/audio/a.m4a': 100,
    'job-data/job-1/documents/a.pdf': 1000,
    'job-data/job-1/signatures/a.png': 2000,
  });
  services.fileSystem.setFreeByteCount(5_000_000);

  expect(await measureStorageUsage(services)).toEqual({
    byteCounts: { photos: 30, audio: 100, documents: 3000, records: 7 },
    totalByteCount: 3137,
    freeByteCount: 5_000_000,
  });
});

test('counts a file that was added after the previous measurement', async () => {
  const services = createServices({ 'job-data/job-1/photos/a.jpg': 20 });
  await measureStorageUsage(services);
  const sourceUri = services.repository.getFileUri('job-data/job-1/photos/a.jpg');
  await services.repository.commit(async ({ readJobDetails }) => {
    const details = await readJobDetails('job-1');
    return {
      jobDetails: { ...details, job: { ...details.job, updatedAt: '2027-01-10T12:00:00.000Z' } },
      addedFiles: [{ sourceUri, path: 'job-data/job-1/photos/b.jpg' }],
    };
  });

  expect((await measureStorageUsage(services)).byteCounts.photos).toBe(40);
});

test('does not list the directories of unchanged jobs again', async () => {
  const services = createServices({}, 50);
  await measureStorageUsage(services);
  const listDirectory = jest.spyOn(services.fileSystem, 'listDirectory');

  await measureStorageUsage(services);

  expect(listDirectory).toHaveBeenCalledTimes(1);
});

test('stops once its signal aborts', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  expect(await measureStorageUsage(createServices({}, 50), options)).toBeNull();
});
