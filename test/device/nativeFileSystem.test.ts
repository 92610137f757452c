// The File and Directory classes are the installed ones, over the package's in-memory module.
import { Directory, File } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';

import { createNativeFileSystem } from '~/services/device/nativeFileSystem';
import { createJsonFileRepository } from '~/services/storage/jsonFileRepository';
import { createMemoryKeyValueStorage } from '~/test/fakes/fakeDevices';
import { buildJobDetails, buildLineItem } from '~/test/support/builders';
import { joinUri } from '~/utils/uri';

jest.unmock('expo-file-system');
jest.mock('expo-file-system/legacy', () => ({
  EncodingType: { UTF8: 'utf8', Base64: 'base64' },
  writeAsStringAsync: jest.fn(),
}));

const fileSystem = createNativeFileSystem();
const getUri = (path: string) => joinUri(fileSystem.documentDirectoryUri, `test/${path}`);

beforeEach(async () => {
  // Like the native function, this fails unless the parent directory exists.
  jest.mocked(writeAsStringAsync).mockImplementation(async (uri, content, options) => {
    const file = new File(uri);
    if (!file.parentDirectory.exists) throw new Error(`No parent directory for ${uri}`);
    file.write(content, { encoding: options?.encoding });
  });
  await fileSystem.delete(joinUri(fileSystem.documentDirectoryUri, 'test'));
});

afterEach(() => jest.restoreAllMocks());

test('writes text under directories that do not exist yet', async () => {
  await fileSystem.writeText(getUri('a/b/notes.json'), '"Peña"');

  expect(await fileSystem.readText(getUri('a/b/notes.json'))).toBe('"Peña"');
});

test('decodes base64 when writing it', async () => {
  await fileSystem.writeBase64(getUri('signature.png'), 'AAEC');

  expect(await fileSystem.getFileSize(getUri('signature.png'))).toBe(3);
});

test('gives null, not the native size of zero, for a missing file', async () => {
  expect(await fileSystem.getFileSize(getUri('missing'))).toBeNull();
});

test('reads invalid UTF-8, which iOS rejects, with replacement characters', async () => {
  await fileSystem.writeBase64(
    getUri('cut.json'),
    Buffer.from('"Peñ').subarray(0, 4).toString('base64')
  );
  jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('Unable to read as UTF-8'));

  expect(await fileSystem.readText(getUri('cut.json'))).toBe('"Pe\uFFFD');
});

test('rejects reading a missing file', async () => {
  await expect(fileSystem.readText(getUri('missing'))).rejects.toThrow();
});

test('lists files with their sizes, and directories', async () => {
  await fileSystem.writeText(getUri('a.json'), '[]');
  await fileSystem.writeText(getUri('photos/1.jpg'), 'jpeg');

  expect(await fileSystem.listDirectory(getUri(''))).toEqual([
    { name: 'a.json', isDirectory: false, byteCount: 2 },
    { name: 'photos', isDirectory: true, byteCount: 0 },
  ]);
});

test('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory(getUri('missing'))).toEqual([]);
});

test.each(['moveFile', 'copyFile'] as const)('%s replaces an existing file', async (name) => {
  await fileSystem.writeText(getUri('new'), 'new');
  await fileSystem.writeText(getUri('old'), 'old');

  await fileSystem[name](getUri('new'), getUri('old'));

  expect(await fileSystem.readText(getUri('old'))).toBe('new');
});

// Swift and Kotlin rename to a destination that does not exist; the in-memory module cannot.
test('moves a directory to a new path whose parent it creates', async () => {
  const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValue();

  await fileSystem.moveDirectory(getUri('incoming'), getUri('job/live'));

  expect(move.mock.calls[0]?.[0]).toMatchObject({
    name: 'live',
    exists: false,
    parentDirectory: { exists: true },
  });
});

test('refuses to move a directory into an existing one', async () => {
  await fileSystem.writeText(getUri('live/a.json'), '[]');

  await expect(fileSystem.moveDirectory(getUri('incoming'), getUri('live'))).rejects.toThrow(
    'already exists'
  );
});

test('streams bytes over a longer file and reads a range of them', async () => {
  await fileSystem.writeText(getUri('backup.zip'), 'previous content');
  const writer = await fileSystem.openWriter(getUri('backup.zip'));
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3, 4));
  await writer.close();

  const reader = await fileSystem.openReader(getUri('backup.zip'));

  expect([...(await reader.read(1, 10))]).toEqual([2, 3, 4]);
});

test('supports the JSON repository', async () => {
  const repository = createJsonFileRepository({
    fileSystem,
    keyValueStorage: createMemoryKeyValueStorage(),
    getCurrentTime: () => new Date(),
  });
  await repository.open();
  await repository.commit(() => ({
    jobDetails: buildJobDetails({ lineItems: [buildLineItem()] }),
  }));

  await repository.open();

  expect((await repository.readJobDetails('job-1')).lineItems).toEqual([buildLineItem()]);
});
