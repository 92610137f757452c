import { commitJobChange } from '~/services/jobCommit';
import { getDataDirectory } from '~/services/storage/dataDirectory';
import { createJsonFileRepository } from '~/services/storage/jsonFileRepository';
import { type Migration, migrateData } from '~/services/storage/migrations';
import { createStoreReader } from '~/services/storage/storeFile';
import {
  createPersistentServices,
  type FakeServices,
  restartServices,
} from '~/test/fakes/fakeServices';
import {
  buildCustomer,
  buildCustomerFields,
  buildJob,
  buildJobDetails,
  buildLineItem,
  buildProfile,
} from '~/test/support/builders';
import { seedSampleBusiness } from '~/test/support/sampleBusiness';

const DATA_URI = 'file:///documents/data/';
let services: FakeServices;

const readFile = (path: string) => services.fileSystem.readBytes(DATA_URI + path).toString();
const writeFile = (path: string, text: string) =>
  services.fileSystem.writeBytes(DATA_URI + path, text);
const listFiles = () => services.fileSystem.listFiles(DATA_URI);
const readAllFiles = () => Object.fromEntries(listFiles().map((path) => [path, readFile(path)]));
const setQuantity = (quantity: string) =>
  commitJobChange(services, 'job-1', () => ({
    stores: { lineItems: [buildLineItem({ quantity })] },
  }));

async function reopenRepository() {
  const repository = createJsonFileRepository(services);
  const recoveredPaths: string[] = [];
  repository.subscribe((event) => recoveredPaths.push(...(event.recoveredPaths ?? [])));
  await repository.open();
  return { repository, recoveredPaths };
}

beforeEach(async () => {
  services = await createPersistentServices();
  await seedSampleBusiness(services);
});

describe('file access', () => {
  test("startup reads nothing in the jobs' directories", async () => {
    const spies = (['readText', 'listDirectory', 'getFileSize'] as const).map((name) =>
      jest.spyOn(services.fileSystem, name)
    );

    await restartServices(services);

    expect(spies.flatMap((spy) => spy.mock.calls).join()).not.toContain('job-data');
  });

  test("an autosave replaces only the job's month", async () => {
    const previousFiles = readAllFiles();

    await commitJobChange(services, 'job-1', () => ({ job: { notes: 'Edited' } }));

    expect(listFiles().filter((path) => readFile(path) !== previousFiles[path])).toEqual([
      'jobs/2027-01.json',
      'jobs/2027-01.json.bak',
    ]);
  });

  test('a deleted job remains in no file', async () => {
    const job = buildJob({
      id: 'job-3',
      customerSnapshot: buildCustomerFields({ name: 'Tom Lee' }),
    });
    await services.repository.commit(() => ({ jobDetails: buildJobDetails({ job }) }));

    await services.repository.commit(() => ({ deletedJobId: 'job-3' }));

    expect(JSON.stringify(readAllFiles())).not.toMatch(/Tom Lee|job-3/);
  });

  test('a write that ends early without an error fails the commit', async () => {
    jest
      .spyOn(services.fileSystem, 'writeText')
      .mockImplementationOnce(async (uri) => services.fileSystem.writeBytes(uri, '['));

    await expect(setQuantity('2')).rejects.toThrow('Staged 1 bytes');
  });

  test('a deletion that does not fit is reported as low space', async () => {
    services.fileSystem.setFreeByteCount(0);

    await expect(
      services.repository.commit(() => ({ deletedJobId: 'job-1' }))
    ).rejects.toMatchObject({ translationKey: 'storage.errors.lowSpace' });
  });

  test('media-path-after-update: files resolve after the container path changes', async () => {
    const documentDirectoryUri = 'file:///container-b/Documents/';
    await services.fileSystem.moveDirectory(DATA_URI, `${documentDirectoryUri}data`);
    const fileSystem = { ...services.fileSystem, documentDirectoryUri };

    const { repository } = await restartServices({ ...services, fileSystem });

    const { photos, audioClips, documents } = await repository.readJobDetails('job-1');
    const paths = [
      repository.getRecords().profile!.logoPath!,
      ...[...photos, ...audioClips, ...documents].map(({ filePath }) => filePath),
    ];
    const texts = await Promise.all(
      paths.map((path) => fileSystem.readText(repository.getFileUri(path)))
    );
    expect(texts).toEqual([
      'content of logo/logo.png',
      'content of job-data/job-1/photos/photo-1.jpg',
      'content of job-data/job-1/audio/clip-1.m4a',
      'content of job-data/job-1/documents/invoice-1.pdf',
    ]);
  });
});

describe('a damaged store', () => {
  test.each([
    ['truncated', '[{"id":"cus'],
    ['empty', ''],
    ['of another shape', '[{"id":7}]'],
  ])('is replaced with its previous version when it is %s', async (_name, text) => {
    await services.repository.commit(({ records }) => ({
      customers: [...records.customers, buildCustomer({ id: 'customer-2' })],
    }));
    writeFile('customers.json', text);

    const { repository } = await reopenRepository();

    expect(repository.getRecords().customers.map(({ id }) => id)).toEqual(['customer-1']);
  });

  test('is kept for inspection', async () => {
    writeFile('customers.json', '[{"id":"cus');

    await reopenRepository();

    expect(readFile('customers.json.corrupt-1799582400000')).toBe('[{"id":"cus');
  });

  test('is reported once', async () => {
    writeFile('customers.json', '');

    expect((await reopenRepository()).recoveredPaths).toEqual(['customers.json']);
    expect((await reopenRepository()).recoveredPaths).toEqual([]);
  });

  test('is recovered when the file is missing', async () => {
    await services.fileSystem.delete(`${DATA_URI}jobs/2026-12.json`);

    const { repository } = await reopenRepository();

    expect(repository.getRecords().jobs.map(({ id }) => id)).toEqual(['job-1', 'job-2']);
  });

  test('is an error, not an empty store, when its previous version is damaged too', async () => {
    writeFile('customers.json', '');
    writeFile('customers.json.bak', '');

    await expect(reopenRepository()).rejects.toMatchObject({
      translationKey: 'storage.errors.damaged',
    });
  });

  test('is not assumed after an I/O error', async () => {
    const previousFiles = readAllFiles();
    const { readText } = services.fileSystem;
    services.fileSystem.readText = (uri) =>
      uri.endsWith('customers.json') ? Promise.reject(new Error('EIO')) : readText(uri);

    await expect(reopenRepository()).rejects.toThrow('EIO');

    expect(readAllFiles()).toEqual(previousFiles);
  });

  test('skips one number on each counter when it is the profile', async () => {
    await services.repository.commit(() => ({ profile: buildProfile({ nextInvoiceNo: 3 }) }));
    writeFile('profile.json', '');

    await reopenRepository();

    const { repository } = await reopenRepository();
    expect(repository.getRecords().profile).toMatchObject({ nextInvoiceNo: 3, nextEstimateNo: 2 });
  });

  test('gets its amounts from the line items when it is a month', async () => {
    await setQuantity('3');
    writeFile('jobs/2027-01.json', '');

    const { repository } = await reopenRepository();

    expect(repository.getRecords().jobs[0]?.total).toBe('150.00');
  });

  test("updates the job's listed total when it is the line items", async () => {
    await setQuantity('3');
    writeFile('job-data/job-1/lineItems.json', '');

    await (await reopenRepository()).repository.readJobDetails('job-1');

    expect((await reopenRepository()).repository.getRecords().jobs[0]?.total).toBe('50.00');
  });

  test('does not prevent deleting its job', async () => {
    writeFile('job-data/job-1/lineItems.json', '');
    writeFile('job-data/job-1/lineItems.json.bak', '');
    const { repository } = await reopenRepository();

    await repository.commit(() => ({ deletedJobId: 'job-1' }));

    expect(repository.getRecords().jobs.map(({ id }) => id)).toEqual(['job-2']);
  });
});

describe('after a power loss', () => {
  const COMMIT = JSON.stringify({
    writtenPaths: ['personalDictionary.json', 'customers.json'],
    deletedPaths: [],
  });

  test('a commit with an empty staged store is discarded whole', async () => {
    writeFile('staging/0.tmp', '["nuevo"]');
    writeFile('staging/1.tmp', '');
    writeFile('commit.json', COMMIT);

    const { repository } = await reopenRepository();

    expect(repository.getRecords().personalDictionary).toEqual(['cespol']);
  });

  test('an empty commit file is discarded', async () => {
    const previousFiles = readAllFiles();
    writeFile('staging/0.tmp', '["nuevo"]');
    writeFile('commit.json', '');

    await reopenRepository();

    expect(readAllFiles()).toEqual(previousFiles);
  });
});

describe('format versions', () => {
  const appendWord =
    (word: string): Migration =>
    async () => ({
      writtenFiles: [
        {
          path: 'personalDictionary.json',
          text: JSON.stringify([...JSON.parse(readFile('personalDictionary.json')), word]),
        },
      ],
      deletedPaths: [],
    });

  function runMigrations(migrations: Migration[]) {
    const directory = getDataDirectory(services.fileSystem);
    return migrateData(directory, createStoreReader(directory, new Date()), migrations);
  }

  test('new data has version 1', () => {
    expect(readFile('format.json')).toBe('{"formatVersion":1}');
  });

  test('a newer version is refused without any write', async () => {
    writeFile('format.json', '{"formatVersion":2}');
    writeFile('staging/0.tmp', '[]');
    const previousFiles = readAllFiles();

    await expect(reopenRepository()).rejects.toMatchObject({
      message: 'Unsupported formatVersion 2 in format.json; expected 1 or lower',
      translationKey: 'storage.errors.newerFormat',
    });

    expect(readAllFiles()).toEqual(previousFiles);
  });

  test('migrations run in order', async () => {
    await runMigrations([appendWord('two'), appendWord('three')]);

    expect(readFile('personalDictionary.json')).toBe('["cespol","two","three"]');
  });

  test('a failed migration resumes from the last committed version', async () => {
    await runMigrations([appendWord('two'), () => Promise.reject(new Error('EIO'))]).catch(
      () => {}
    );

    await runMigrations([appendWord('two'), appendWord('three')]);

    expect(readFile('personalDictionary.json')).toBe('["cespol","two","three"]');
  });
});
