import { seedSampleBusiness } from './sampleBusiness';

import { createTranslate } from '~/locales';
import { createBackup } from '~/services/backup/backupService';
import type { TaskOptions } from '~/services/backup/progress';
import { restoreBackup } from '~/services/backup/restoreService';
import { createPersistentServices, type FakeServices } from '~/test/fakes/fakeServices';

export const PICKED_URI = 'file:///cache/picked.zip';

export async function createSampleServices(
  overrides?: Partial<FakeServices>
): Promise<FakeServices> {
  const services = await createPersistentServices(overrides);
  await seedSampleBusiness(services);
  return services;
}

export async function createBackupBytes(
  services: FakeServices,
  { includesMedia = true, ...options }: TaskOptions & { includesMedia?: boolean } = {}
): Promise<Buffer> {
  const { uri } = await createBackup(
    services,
    { includesMedia, t: createTranslate('en') },
    options
  );
  return services.fileSystem.readBytes(uri);
}

/** Restores `bytes` and opens the result. */
export async function restoreBytes(
  services: FakeServices,
  bytes: Uint8Array,
  { nextInvoiceNo = 1, ...options }: TaskOptions & { nextInvoiceNo?: number } = {}
): Promise<void> {
  services.fileSystem.writeBytes(PICKED_URI, bytes);
  await restoreBackup(
    services,
    { uri: PICKED_URI, counters: { nextInvoiceNo, nextEstimateNo: 1 } },
    options
  );
  await services.repository.open();
}
