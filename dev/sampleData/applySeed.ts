import AsyncStorage from '@react-native-async-storage/async-storage';

import { generateJobs } from './generateJobs';
import { addSampleBusiness } from './sampleBusiness';
import { SAMPLE_PROFILE } from './sampleProfile';

import { createBrowserServices } from '~/dev/browserServices';
import type { BrowserFileSystem } from '~/dev/standIns/browserFileSystem';
import { DEV_SETTINGS_STORAGE_KEY, PENDING_SEED_STORAGE_KEY } from '~/dev/storageKeys';
import { savePreferences } from '~/services/preferenceService';
import { getDataDirectory } from '~/services/storage/dataDirectory';
import { listJobStoreFiles, listRecordFiles } from '~/services/storage/listStoreFiles';
import type { Change } from '~/services/storage/repository';
import type { Preferences } from '~/types/preferences';
import { EMPTY_RECORDS } from '~/types/records';

export type Seed = {
  /** `none` is a fresh install; `profile` has completed onboarding and nothing else. */
  dataset: 'none' | 'profile' | 'sample';
  generatedJobCount?: number;
  generatorSeed?: number;
  /** Committed in order, after the dataset. */
  changes?: Change[];
  preferences?: Partial<Preferences>;
};

async function eraseData(fileSystem: BrowserFileSystem): Promise<void> {
  await fileSystem.delete(fileSystem.documentDirectoryUri);
  await fileSystem.delete(fileSystem.cacheDirectoryUri);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== DEV_SETTINGS_STORAGE_KEY));
}

function writeProfileAndGeneratedJobs(fileSystem: BrowserFileSystem, seed: Seed): Promise<void> {
  const { customers, jobDetails } = generateJobs({
    jobCount: seed.generatedJobCount ?? 0,
    seed: seed.generatorSeed,
    now: new Date(),
  });
  const jobs = jobDetails.map(({ job }) => job);
  const files = [
    ...listRecordFiles({ ...EMPTY_RECORDS, profile: SAMPLE_PROFILE, customers, jobs }),
    ...jobDetails.flatMap(listJobStoreFiles),
  ];
  const { getUri } = getDataDirectory(fileSystem);
  return fileSystem.writeTexts(files.map(({ path, text }) => ({ uri: getUri(path), text })));
}

/** Replaces all data with the seed that the dev panel or Playwright left for this start, if any. */
export async function applyPendingSeed(fileSystem: BrowserFileSystem): Promise<void> {
  const seedJson = sessionStorage.getItem(PENDING_SEED_STORAGE_KEY);
  if (!seedJson) return;
  sessionStorage.removeItem(PENDING_SEED_STORAGE_KEY);
  const seed: Seed = JSON.parse(seedJson);

  await eraseData(fileSystem);
  const services = createBrowserServices(fileSystem);
  await savePreferences(services.keyValueStorage, seed.preferences ?? {});
  if (seed.dataset === 'none') return;

  await writeProfileAndGeneratedJobs(fileSystem, seed);
  await services.repository.open();
  if (seed.dataset === 'sample') await addSampleBusiness(services);
  for (const change of seed.changes ?? []) await services.repository.commit(() => change);
}
