import { restoreBackup } from '~/services/backup/restoreService';
import { commitJobChange } from '~/services/jobCommit';
import { loadPreferences, savePreferences } from '~/services/preferenceService';
import { createMemoryKeyValueStorage } from '~/test/fakes/fakeDevices';
import { type FakeServices, restartServices } from '~/test/fakes/fakeServices';
import { createMemoryFileSystem } from '~/test/fakes/memoryFileSystem';
import { createBackupBytes, createSampleServices, PICKED_URI } from '~/test/support/backups';
import { createFaultyFileSystem, FAULT_MODES } from '~/test/support/faultInjection';
import { addPhoto } from '~/test/support/sampleBusiness';
import { readStoredState } from '~/test/support/storedState';

async function createChangedPhone(backup: Buffer) {
  const fileSystem = createFaultyFileSystem(createMemoryFileSystem());
  const storage = createMemoryKeyValueStorage();
  const setItem = (key: string, value: string) =>
    fileSystem.checkFault().then(() => storage.setItem(key, value));
  const services = await createSampleServices({
    fileSystem,
    keyValueStorage: { ...storage, setItem },
  });
  await addPhoto(services, 'job-2', 'photo-2');
  await commitJobChange(services, 'job-1', () => ({ job: { notes: 'Later' } }));
  await savePreferences(storage, { language: 'es', themeMode: 'dark' });
  fileSystem.writeBytes(PICKED_URI, backup);
  return { services, fileSystem };
}

const startRestore = (services: FakeServices) =>
  restoreBackup(services, { uri: PICKED_URI, counters: { nextInvoiceNo: 7, nextEstimateNo: 1 } });

async function readStateAfterRestart(services: FakeServices) {
  const state = await readStoredState(await restartServices(services));
  return { ...state, preferences: await loadPreferences(services.keyValueStorage) };
}

describe.each(FAULT_MODES)('%s at each operation of restoring', (mode) => {
  test.each([
    ['a full backup', true],
    ['the smaller backup', false],
  ])('%s leaves all the old data or all the new, as reported', async (_name, includesMedia) => {
    const backup = await createBackupBytes(await createSampleServices(), { includesMedia });
    const { services: reference } = await createChangedPhone(backup);
    const oldState = await readStateAfterRestart(reference);
    await startRestore(reference);
    const newState = await readStateAfterRestart(reference);
    const statuses = new Set<string>();

    for (let operationIndex = 0; ; operationIndex++) {
      const { services, fileSystem } = await createChangedPhone(backup);
      fileSystem.injectFault(mode, operationIndex);
      const [{ status }] = await Promise.allSettled([startRestore(services)]);
      if (status === 'fulfilled') await Promise.allSettled([services.repository.open()]);
      if (!fileSystem.clearFault()) break;
      statuses.add(status);
      expect(await readStateAfterRestart(services)).toEqual(
        status === 'fulfilled' ? newState : oldState
      );
    }

    expect([...statuses]).toEqual(['rejected', 'fulfilled']);
  });
});
