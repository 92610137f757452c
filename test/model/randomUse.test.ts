import * as fc from 'fast-check';

import { addJob, type Model, type ModelJob, USER_ACTIONS } from './userActions';

import {
  createPersistentServices,
  type FakeServices,
  restartServices,
} from '~/test/fakes/fakeServices';
import { createMemoryFileSystem } from '~/test/fakes/memoryFileSystem';
import { buildProfile } from '~/test/support/builders';
import { createFaultyFileSystem, FAULT_MODES } from '~/test/support/faultInjection';
import { readStoredState } from '~/test/support/storedState';
import type { JobDetails } from '~/types/jobDetails';

const RUN_COUNT = 40;
const STEP_COUNT = 100;

const stepArbitrary = fc.noBias(
  fc.record({
    actionName: fc.constantFrom(...Object.keys(USER_ACTIONS)),
    value: fc.integer({ min: 1, max: 999 }),
    fault: fc.option(
      fc.record({ mode: fc.constantFrom(...FAULT_MODES), operationIndex: fc.nat(40) }),
      { freq: 2 }
    ),
    restartRoll: fc.nat(19),
  })
);

const sumAmounts = (amounts: number[]) =>
  amounts.reduce((sum, amount) => sum + amount, 0).toFixed(2);

function describeModelJob(job: ModelJob) {
  return { ...job, total: sumAmounts(job.prices), amountPaid: sumAmounts(job.payments) };
}

function describeStoredJob({ job, lineItems, payments, photos, signatures }: JobDetails) {
  return {
    id: job.id,
    status: job.status,
    notes: job.notes,
    prices: lineItems.map(({ unitPrice }) => Number(unitPrice)),
    payments: payments.map(({ amount }) => Number(amount)),
    photoCount: photos.length,
    isSigned: signatures.length > 0,
    numbers: { invoice: job.invoice?.number, estimate: job.estimateNumber ?? undefined },
    total: job.total,
    amountPaid: job.amountPaid,
  };
}

function listReferencedPaths({ photos, documents, signatures }: JobDetails) {
  const filePaths = [...photos, ...documents, ...signatures].map(({ filePath }) => filePath);
  return [...filePaths, ...photos.map(({ thumbnailPath }) => thumbnailPath)].map(
    (path) => `data/${path}`
  );
}

async function expectStorageToMatch(services: FakeServices, model: Model) {
  const { jobDetails, files } = await readStoredState(services);
  const sortById = (jobs) => jobs.sort((a, b) => a.id.localeCompare(b.id));
  expect(sortById(jobDetails.map(describeStoredJob))).toEqual(
    sortById(model.jobs.map(describeModelJob))
  );
  expect(Object.keys(files).sort()).toEqual(jobDetails.flatMap(listReferencedPaths).sort());
  expect([...new Set(model.issuedNumbers)]).toEqual(model.issuedNumbers);
}

test('random use with faults and restarts loses no record, reuses no number and orphans no file', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
      async (steps) => {
        const fileSystem = createFaultyFileSystem(createMemoryFileSystem());
        let services = await createPersistentServices({ fileSystem });
        await services.repository.commit(() => ({ profile: buildProfile() }));
        const model: Model = { jobs: [], issuedNumbers: [] };

        for (const [stepIndex, { actionName, value, fault, restartRoll }] of steps.entries()) {
          // Three days per step spread the jobs over several month files.
          services.setCurrentTime(new Date(Date.UTC(2027, 0, 1 + stepIndex * 3)).toISOString());
          if (model.jobs.length === 0) await addJob({ services, model });
          const job = model.jobs[value % model.jobs.length];
          const action = USER_ACTIONS[actionName];
          if (action.isAvailable?.(job) === false) continue;

          if (fault) fileSystem.injectFault(fault.mode, fault.operationIndex);
          const [outcome] = await Promise.allSettled([action.run({ services, model, job, value })]);
          const hasFaultOccurred = fileSystem.clearFault();
          if (outcome.status === 'rejected' && !hasFaultOccurred) throw outcome.reason;

          if (restartRoll === 0 || (hasFaultOccurred && fault.mode === 'kill')) {
            services = await restartServices(services);
            await expectStorageToMatch(services, model);
          }
        }
        await expectStorageToMatch(await restartServices(services), model);
      }
    ),
    { numRuns: RUN_COUNT, endOnFailure: true }
  );
});
