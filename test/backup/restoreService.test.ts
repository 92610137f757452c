import { readFileSync } from 'node:fs';

import { generateJobs } from '~/dev/sampleData/generateJobs';
import { commitJobChange } from '~/services/jobCommit';
import { loadPreferences, savePreferences } from '~/services/preferenceService';
import { createJsonFileRepository } from '~/services/storage/jsonFileRepository';
import {
  createFakeServices,
  createPersistentServices,
  type FakeServices,
} from '~/test/fakes/fakeServices';
import { createBackupBytes, createSampleServices, restoreBytes } from '~/test/support/backups';
import { buildJob, buildJobDetails, buildProfile } from '~/test/support/builders';
import { addPhoto } from '~/test/support/sampleBusiness';
import { readStoredState } from '~/test/support/storedState';
import { unzipFiles, type ZipContents, zipFiles } from '~/test/support/zipFiles';

const PHOTO_NAME = 'data/job-data/job-1/photos/photo-1.jpg';
let phone: FakeServices;
let newPhone: FakeServices;
let backup: Buffer;

const setNextInvoiceNo = (nextInvoiceNo: number) =>
  phone.repository.commit(() => ({ profile: buildProfile({ nextInvoiceNo }) }));
const getNextInvoiceNo = ({ repository }: FakeServices) =>
  repository.getRecords().profile?.nextInvoiceNo;

async function expectEqualPhones() {
  expect(await readStoredState(newPhone)).toEqual(await readStoredState(phone));
}

async function rezipBackup(edit: (files: Record<string, Buffer>) => ZipContents) {
  return zipFiles(edit(await unzipFiles(backup)));
}

function renameFiles(files: ZipContents, rename: (name: string) => string): ZipContents {
  return Object.fromEntries(
    Object.entries(files).map(([name, content]) => [rename(name), content])
  );
}

function replaceText(name: string, text: string, replacement: string) {
  return rezipBackup((files) => ({
    ...files,
    [name]: String(files[name]).replace(text, replacement),
  }));
}

beforeEach(async () => {
  phone = await createSampleServices();
  newPhone = await createPersistentServices();
  backup = await createBackupBytes(phone);
});

describe('a restore', () => {
  test('gives a new phone every record and file', async () => {
    await restoreBytes(newPhone, backup);

    await expectEqualPhones();
  });

  test('opens the format version 1 fixture', async () => {
    await restoreBytes(newPhone, readFileSync('test/fixtures/backup-v1.zip'));

    await expectEqualPhones();
  });

  test('works between in-memory repositories, with stores in several bundles', async () => {
    phone = createFakeServices({
      seed: { profile: buildProfile(), ...generateJobs({ jobCount: 300 }) },
    });
    newPhone = createFakeServices();
    backup = await createBackupBytes(phone);

    await restoreBytes(newPhone, backup);

    expect(Object.keys(await unzipFiles(backup))).toContain('data/job-stores/2.json');
    await expectEqualPhones();
  });

  test('removes what was added after the backup', async () => {
    const state = await readStoredState(phone);
    await phone.repository.commit(() => ({
      jobDetails: buildJobDetails({ job: buildJob({ id: 'job-3' }) }),
    }));
    await addPhoto(phone, 'job-1', 'photo-2');

    await restoreBytes(phone, backup);

    expect(await readStoredState(phone)).toEqual(state);
  });

  test('reads a photo that contains zip signatures', async () => {
    await addPhoto(phone, 'job-1', 'photo-2', Buffer.concat([Buffer.from('PK\x07\x08'), backup]));

    await restoreBytes(newPhone, await createBackupBytes(phone));

    await expectEqualPhones();
  });

  test('of the smaller backup keeps the photos and audio on the phone', async () => {
    const smallerBackup = await createBackupBytes(phone, { includesMedia: false });
    await addPhoto(phone, 'job-2', 'photo-2');
    const { files } = await readStoredState(phone);
    await commitJobChange(phone, 'job-2', () => ({ job: { notes: 'Later' } }));

    await restoreBytes(phone, smallerBackup);

    expect(await readStoredState(phone)).toMatchObject({
      files,
      jobDetails: [
        { photos: [{ id: 'photo-1' }], audioClips: [{ id: 'clip-1' }] },
        { photos: [{ id: 'photo-2' }], job: { notes: '' } },
      ],
    });
  });

  test('applies the settings, except that the assistant is off', async () => {
    await savePreferences(phone.keyValueStorage, {
      language: 'es',
      themeMode: 'dark',
      assistantEnabled: true,
    });
    await savePreferences(newPhone.keyValueStorage, { assistantEnabled: true });

    await restoreBytes(newPhone, await createBackupBytes(phone));

    expect(await loadPreferences(newPhone.keyValueStorage)).toMatchObject({
      language: 'es',
      themeMode: 'dark',
      assistantEnabled: false,
    });
  });

  test('changes nothing when it is cancelled', async () => {
    const state = await readStoredState(newPhone);
    const controller = new AbortController();

    await expect(
      restoreBytes(newPhone, backup, {
        signal: controller.signal,
        onProgress: ({ stage }) => stage === 'checking' && controller.abort(),
      })
    ).rejects.toThrow('aborted');

    expect(await readStoredState(newPhone)).toEqual(state);
  });
});

describe('the invoice counter', () => {
  test("never goes below this phone's", async () => {
    await setNextInvoiceNo(9);

    await restoreBytes(phone, backup);

    expect(getNextInvoiceNo(phone)).toBe(9);
  });

  test("keeps this phone's value even if its data no longer opens", async () => {
    await setNextInvoiceNo(9);
    phone.fileSystem.writeBytes('file:///documents/data/customers.json', '');
    phone.fileSystem.writeBytes('file:///documents/data/customers.json.bak', '');
    phone.repository = createJsonFileRepository(phone);
    await expect(phone.repository.open()).rejects.toThrow('customers.json');

    await restoreBytes(phone, backup);

    expect(getNextInvoiceNo(phone)).toBe(9);
  });

  test('takes the number that the owner confirms', async () => {
    await restoreBytes(newPhone, backup, { nextInvoiceNo: 40 });

    expect(getNextInvoiceNo(newPhone)).toBe(40);
  });
});

describe('a backup that was zipped again', () => {
  test.each<[string, (files: ZipContents) => ZipContents]>([
    ['with deflate', (files) => files],
    [
      'on macOS',
      (files) => ({
        '__MACOSX/Respaldo Peña/._manifest.json': 'resource fork',
        'Respaldo Peña/data/.DS_Store': 'view settings',
        ...renameFiles(files, (name) => `Respaldo Peña/${name}`),
      }),
    ],
    [
      'on Windows',
      (files) =>
        renameFiles({ ...files, 'data/logo/Thumbs.db': 'thumbnails' }, (name) =>
          `Faena/${name}`.replaceAll('/', '\\')
        ),
    ],
  ])('%s restores', async (_name, edit) => {
    await restoreBytes(newPhone, await rezipBackup(edit));

    await expectEqualPhones();
  });
});

describe('a file that cannot be restored', () => {
  const addEntry = (name: string) => rezipBackup((files) => ({ ...files, [name]: 'text' }));

  test.each<[string, string, () => Promise<Buffer> | Buffer]>([
    ['truncated', 'truncated', () => backup.subarray(0, backup.length - 200)],
    ['empty', 'foreign', () => Buffer.alloc(0)],
    ['a PDF', 'foreign', () => Buffer.from('%PDF-1.7 '.repeat(50))],
    ['another zip', 'foreign', () => zipFiles({ 'notes.txt': 'text' })],
    ["another app's backup", 'foreign', () => zipFiles({ 'manifest.json': '{"formatVersion":1}' })],
    [
      'newer',
      'newer',
      () => replaceText('manifest.json', '"formatVersion": 1', '"formatVersion": 2'),
    ],
    ['encrypted', 'encrypted', async () => zipFiles(await unzipFiles(backup), 'secret')],
    [
      'changed in one byte',
      'damaged',
      () => Buffer.from(backup.toString('latin1').replace('content of', 'Content of'), 'latin1'),
    ],
    [
      'missing a photo',
      'damaged',
      () => rezipBackup(({ [PHOTO_NAME]: _photo, ...files }) => files),
    ],
    [
      'invalid in a month',
      'damaged',
      () => replaceText('data/jobs/2027-01.json', '"active"', '"closed"'),
    ],
    [
      "invalid in a job's store",
      'damaged',
      () => replaceText('data/job-stores/1.json', '"20.00"', '"20,00"'),
    ],
    [
      'pointing a store outside',
      'damaged',
      () => replaceText('data/job-stores/1.json', 'job-data/job-1/pay', '../data/job-11/pay'),
    ],
    ['pointing an entry outside', 'unexpectedEntry', () => addEntry('data/../data/profile.json')],
    ['holding an absolute path', 'unexpectedEntry', () => addEntry('/documents/data/profile.json')],
    ['holding another file', 'unexpectedEntry', () => addEntry('notes.txt')],
  ])(
    'because it is %s is reported as %s and changes nothing',
    async (_name, cause, createBytes) => {
      await addPhoto(phone, 'job-2', 'photo-2');
      const state = await readStoredState(phone);

      await expect(restoreBytes(phone, await createBytes())).rejects.toMatchObject({
        translationKey: `backup.errors.${cause}`,
      });

      await phone.repository.open();
      expect(await readStoredState(phone)).toEqual(state);
    }
  );

  test('because it does not fit is reported as low space', async () => {
    newPhone.fileSystem.setFreeByteCount(50_000_000);

    await expect(restoreBytes(newPhone, backup)).rejects.toMatchObject({
      translationKey: 'storage.errors.lowSpace',
    });
  });
});
