import type { FakeServices } from '~/test/fakes/fakeServices';

/** Returns every record, and the content of every file other than the stores and their `.bak`. */
export async function readStoredState({ repository, fileSystem }: FakeServices) {
  const records = repository.getRecords();
  const jobDetails = await Promise.all(records.jobs.map(({ id }) => repository.readJobDetails(id)));
  const isStore = (path: string): boolean =>
    /^data\/(jobs\/|job-data\/[^/]+\/)?[^/]+\.json(\.bak)?$/.test(path) &&
    path !== 'data/commit.json' &&
    (!path.includes('job-data') || records.jobs.some(({ id }) => path.includes(`/${id}/`)));
  const files = fileSystem
    .listFiles(fileSystem.documentDirectoryUri)
    .filter((path) => !isStore(path))
    .map((path) => [
      path,
      fileSystem.readBytes(fileSystem.documentDirectoryUri + path).toString('latin1'),
    ]);
  return { records, jobDetails, files: Object.fromEntries(files) };
}
