// Runs the bundled backup code with only the globals that Hermes, React Native and Expo provide.
import { AbortController, AbortSignal } from 'abort-controller';
import { buildSync } from 'esbuild';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

import { createMemoryFileSystem } from '~/test/fakes/memoryFileSystem';
import { unzipFiles, zipFiles } from '~/test/support/zipFiles';

const ENTRY_SOURCE = `
  import { TextDecoder } from 'expo/src/winter/TextDecoder';
  import { readZipEntries } from '~/services/backup/zipReader';
  import { writeZipFile } from '~/services/backup/zipWriter';
  Object.assign(globalThis, { TextDecoder, readZipEntries, writeZipFile });
`;

const ZIP_URI = 'file:///cache/test.zip';
const LONG_TEXT = 'Se cambió la válvula. '.repeat(20_000);

function createHermesRuntime() {
  const runtime = createContext({
    setTimeout,
    clearTimeout,
    queueMicrotask,
    TextEncoder,
    AbortController,
    AbortSignal,
    navigator: {},
  });
  runInContext('delete globalThis.WebAssembly; delete globalThis.SharedArrayBuffer;', runtime);
  runInContext(readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8'), runtime);
  const { outputFiles } = buildSync({
    stdin: { contents: ENTRY_SOURCE, resolveDir: '.' },
    bundle: true,
    write: false,
    logLevel: 'error',
  });
  runInContext(outputFiles[0]!.text, runtime);
  return runtime;
}

const runtime = createHermesRuntime();

test("writes a zip with Expo's streams and no Blob, worker or WebAssembly", async () => {
  const fileSystem = createMemoryFileSystem();
  fileSystem.writeBytes('file:///cache/source', LONG_TEXT);

  await runtime.writeZipFile(
    fileSystem,
    ZIP_URI,
    async () => {},
    async (zip) => {
      await zip.addText('Peña.txt', 'ñ');
      await zip.addFile('long.txt', 'file:///cache/source');
    }
  );

  expect(await unzipFiles(fileSystem.readBytes(ZIP_URI))).toEqual({
    'Peña.txt': Buffer.from('ñ'),
    'long.txt': Buffer.from(LONG_TEXT),
  });
});

test('reads deflate without DecompressionStream', async () => {
  const fileSystem = createMemoryFileSystem();
  fileSystem.writeBytes(ZIP_URI, await zipFiles({ 'Peña.txt': LONG_TEXT }));
  const chunks: Uint8Array[] = [];

  const [entry] = await runtime.readZipEntries(await fileSystem.openReader(ZIP_URI));
  await entry.extract(async (bytes: Uint8Array) => chunks.push(bytes));

  expect({ name: entry.name, text: Buffer.concat(chunks).toString() }).toEqual({
    name: 'Peña.txt',
    text: LONG_TEXT,
  });
});
