import { commitJobChange } from '~/services/jobCommit';
import {
  createPersistentServices,
  type FakeServices,
  restartServices,
} from '~/test/fakes/fakeServices';
import { createMemoryFileSystem } from '~/test/fakes/memoryFileSystem';
import {
  buildCustomer,
  buildJob,
  buildJobDetails,
  buildLineItem,
  buildProfile,
} from '~/test/support/builders';
import { createFaultyFileSystem, FAULT_MODES } from '~/test/support/faultInjection';
import {
  addPhoto,
  buildInvoice,
  createAddedFile,
  seedSampleBusiness,
} from '~/test/support/sampleBusiness';
import { readStoredState } from '~/test/support/storedState';

type Operation = (services: FakeServices) => Promise<unknown>;

function saveInvoice(services: FakeServices, jobId: string) {
  return commitJobChange(services, jobId, ({ documents }, { profile }) => {
    const { nextInvoiceNo } = profile!;
    const invoice = buildInvoice({
      jobId,
      id: `invoice-${nextInvoiceNo}`,
      number: `INV-000${nextInvoiceNo}`,
    });
    return {
      profile: { ...profile!, nextInvoiceNo: nextInvoiceNo + 1 },
      stores: { documents: [...documents, invoice] },
      addedFiles: [createAddedFile(services, invoice.filePath)],
    };
  });
}

const CHANGES: Record<string, Operation> = {
  'creating a job in a new month': ({ repository }) =>
    repository.commit(() => ({
      jobDetails: buildJobDetails({
        job: buildJob({ id: 'job-4', createdAt: '2027-02-01T10:00:00.000Z' }),
        lineItems: [buildLineItem({ jobId: 'job-4' })],
      }),
    })),
  'editing notes': (services) =>
    commitJobChange(services, 'job-1', () => ({ job: { notes: 'Llave atrás' } })),
  'editing line items': (services) =>
    commitJobChange(services, 'job-1', () => ({
      stores: { lineItems: [buildLineItem({ quantity: '3' })] },
    })),
  'linking a new customer': (services) =>
    commitJobChange(services, 'job-2', (_, { customers }) => ({
      job: { customerId: 'customer-2' },
      customers: [...customers, buildCustomer({ id: 'customer-2' })],
    })),
  'saving an invoice': (services) => saveInvoice(services, 'job-2'),
  'adding a photo': (services) => addPhoto(services, 'job-1', 'photo-2'),
  'deleting a photo': (services) =>
    commitJobChange(services, 'job-1', ({ photos }) => ({
      stores: { photos: [] },
      deletedPaths: photos.flatMap((photo) => [photo.filePath, photo.thumbnailPath]),
    })),
  'replacing the logo': (services) =>
    services.repository.commit(() => ({
      profile: buildProfile({ logoPath: 'logo/new.png', nextInvoiceNo: 2 }),
      addedFiles: [createAddedFile(services, 'logo/new.png')],
      deletedPaths: ['logo/logo.png'],
    })),
  'deleting a job': ({ repository }) => repository.commit(() => ({ deletedJobId: 'job-1' })),
  "deleting a month's only job": ({ repository }) =>
    repository.commit(() => ({ deletedJobId: 'job-2' })),
};

async function createSeededServices() {
  const fileSystem = createFaultyFileSystem(createMemoryFileSystem());
  const services = await createPersistentServices({ fileSystem });
  await seedSampleBusiness(services);
  await services.repository.commit(() => ({
    jobDetails: buildJobDetails({ job: buildJob({ id: 'job-3' }) }),
  }));
  return { services, fileSystem };
}

async function readStatesAround(change: Operation) {
  const { services } = await createSeededServices();
  const oldState = await readStoredState(services);
  await change(services);
  return { oldState, newState: await readStoredState(await restartServices(services)) };
}

/** Runs `change` once per file operation that it makes, with a fault at that operation. */
async function forEachFault(
  mode: (typeof FAULT_MODES)[number],
  change: Operation,
  check: (
    run: Awaited<ReturnType<typeof createSeededServices>> & { isSaved: boolean }
  ) => Promise<void>
) {
  for (let operationIndex = 0; ; operationIndex++) {
    const { services, fileSystem } = await createSeededServices();
    fileSystem.injectFault(mode, operationIndex);
    const [{ status }] = await Promise.allSettled([change(services)]);
    if (!fileSystem.clearFault()) return expect(operationIndex).toBeGreaterThan(5);
    await check({ services, fileSystem, isSaved: status === 'fulfilled' });
  }
}

describe.each(FAULT_MODES)('%s at each file operation', (mode) => {
  test.each(Object.entries(CHANGES))(
    '%s leaves the state that it reported, and no orphaned file',
    async (_name, change) => {
      const { oldState, newState } = await readStatesAround(change);

      await forEachFault(mode, change, async ({ services, isSaved }) => {
        const state = await readStoredState(await restartServices(services));
        expect(state).toEqual(isSaved ? newState : oldState);
      });
    }
  );

  test('never leads to a reused invoice number', async () => {
    await forEachFault(
      mode,
      (services) => saveInvoice(services, 'job-2'),
      async ({ services, isSaved }) => {
        const runningServices = mode === 'kill' ? await restartServices(services) : services;

        const { job } = await saveInvoice(runningServices, 'job-3');

        expect(job.invoice?.number).toBe(isSaved ? 'INV-0003' : 'INV-0002');
      }
    );
  });
});

test('a commit that follows a failed one stores what the app shows', async () => {
  await forEachFault(
    'fail',
    (services) => saveInvoice(services, 'job-2'),
    async ({ services }) => {
      await addPhoto(services, 'job-2', 'photo-2');

      expect(await readStoredState(services)).toEqual(
        await readStoredState(await restartServices(services))
      );
    }
  );
});

test('a recovery that is itself killed at any operation still ends in the reported state', async () => {
  const change: Operation = (services) => saveInvoice(services, 'job-2');
  const { oldState, newState } = await readStatesAround(change);

  await forEachFault('kill', change, async ({ services, fileSystem, isSaved }) => {
    for (let operationIndex = 0; operationIndex < 30; operationIndex++) {
      fileSystem.injectFault('kill', operationIndex);
      await Promise.allSettled([restartServices(services)]);
      fileSystem.clearFault();
    }

    const state = await readStoredState(await restartServices(services));
    expect(state).toEqual(isSaved ? newState : oldState);
  });
});
