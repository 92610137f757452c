import { getJobInfo } from '~/domain/jobInfo';
import { createJob, duplicateJob } from '~/services/jobCreationService';
import {
  assignCustomer,
  changeJobStatus,
  discardJobIfBlank,
  updateJobInfo,
  updateNotes,
} from '~/services/jobService';
import { createFakeServices } from '~/test/fakes/fakeServices';
import {
  buildCustomer,
  buildJob,
  buildJobDetails,
  buildLineItem,
  buildPayment,
  buildProfile,
} from '~/test/support/builders';

const TEMPLATE = {
  id: 'template-1',
  name: 'Drain',
  trade: 'plumbing',
  serviceType: 'Drain cleaning',
  workDetails: 'Clear the drain.',
  notes: 'Bring the auger.',
  lineItems: [
    { kind: 'labor', description: 'Labor', quantity: '2', unitPrice: '90', isTaxable: true },
  ],
};

function createServices(details = buildJobDetails(), seed = {}) {
  return createFakeServices({ seed: { profile: buildProfile(), jobDetails: [details], ...seed } });
}

describe('createJob', () => {
  test("copies the template's values and prices its lines", async () => {
    const services = createServices();

    const { job } = await services.repository.readJobDetails(
      await createJob(services, { template: TEMPLATE })
    );

    expect(job).toMatchObject({
      status: 'draft',
      serviceType: 'Drain cleaning',
      notes: 'Bring the auger.',
      total: '180.00',
    });
  });

  test('takes the default currency', async () => {
    const services = createServices(buildJobDetails(), {
      profile: buildProfile({ currency: 'MXN' }),
    });

    const { job } = await services.repository.readJobDetails(await createJob(services));

    expect(job.currency).toBe('MXN');
  });

  test('takes no tax rate from earlier jobs', async () => {
    const services = createServices(buildJobDetails({ job: buildJob({ taxRatePct: '8.25' }) }));

    const { job } = await services.repository.readJobDetails(await createJob(services));

    expect(job.taxRatePct).toBe('0');
  });
});

test('duplicateJob copies the pricing, and no payment or history', async () => {
  const job = buildJob({ status: 'completed', taxRatePct: '10' });
  const services = createServices(
    buildJobDetails({ job, lineItems: [buildLineItem()], payments: [buildPayment()] })
  );

  const copy = await services.repository.readJobDetails(await duplicateJob(services, job.id));

  expect(copy).toMatchObject({
    job: { status: 'draft', total: '55.00', amountPaid: '0.00' },
    payments: [],
    statusEvents: [{ from: null, to: 'draft' }],
  });
});

describe('changeJobStatus', () => {
  const draftDetails = buildJobDetails({ job: buildJob({ status: 'draft' }) });

  test('refuses to activate an incomplete draft', async () => {
    const services = createServices(
      buildJobDetails({ job: buildJob({ status: 'draft', trade: '' }) })
    );

    await expect(changeJobStatus(services, 'job-1', 'activate')).rejects.toThrow('lacks trade');
  });

  test('refuses to complete a draft', async () => {
    await expect(
      changeJobStatus(createServices(draftDetails), 'job-1', 'complete')
    ).rejects.toThrow('status is draft');
  });

  test('saves the customer on activation', async () => {
    const services = createServices(draftDetails);

    await changeJobStatus(services, 'job-1', 'activate');

    const { customers, jobs } = services.repository.getRecords();
    expect(customers).toMatchObject([{ id: jobs[0].customerId, name: 'Ana Ruiz' }]);
  });

  test('links the saved customer with the same name and phone', async () => {
    const services = createServices(draftDetails, { customers: [buildCustomer()] });

    await changeJobStatus(services, 'job-1', 'activate');

    expect(services.repository.getRecords()).toMatchObject({
      customers: [{ id: 'customer-1' }],
      jobs: [{ customerId: 'customer-1' }],
    });
  });

  test('clears completedAt on reopening and keeps the completion in the history', async () => {
    const services = createServices();
    await changeJobStatus(services, 'job-1', 'complete');

    await changeJobStatus(services, 'job-1', 'reopen');

    expect(await services.repository.readJobDetails('job-1')).toMatchObject({
      job: { completedAt: null },
      statusEvents: [{ to: 'completed' }, { to: 'active' }],
    });
  });
});

describe('updateNotes', () => {
  test('refuses a completed job', async () => {
    const services = createServices(buildJobDetails({ job: buildJob({ status: 'completed' }) }));

    await expect(updateNotes(services, 'job-1', 'Late note')).rejects.toMatchObject({
      translationKey: 'common.errors.jobLocked',
    });
  });

  test('refuses text past the limit, and names the limit', async () => {
    await expect(updateNotes(createServices(), 'job-1', 'x'.repeat(50_001))).rejects.toMatchObject({
      translationParams: { limit: 50_000 },
    });
  });
});

describe('discardJobIfBlank', () => {
  test.each([
    ['a template', (services) => createJob(services, { template: TEMPLATE })],
    ['a customer', (services) => createJob(services, { customer: buildCustomer() })],
  ])('keeps a draft created from %s', async (_, createDraft) => {
    const services = createServices();
    const jobId = await createDraft(services);

    await discardJobIfBlank(services, jobId);

    expect(services.repository.getRecords().jobs).toHaveLength(2);
  });
});

test('assignCustomer links the job and copies the fields', async () => {
  const services = createServices();

  await assignCustomer(services, 'job-1', buildCustomer({ id: 'customer-2', name: 'Tom Lee' }));

  expect(services.repository.getRecords().jobs[0]).toMatchObject({
    customerId: 'customer-2',
    customerSnapshot: { name: 'Tom Lee' },
  });
});

test('assignCustomer refuses an incomplete customer for an active job', async () => {
  const customer = buildCustomer({ name: 'Tom Lee', street: '' });

  await expect(assignCustomer(createServices(), 'job-1', customer)).rejects.toMatchObject({
    translationKey: 'jobs.errors.incompleteCustomer',
  });
});

test('replacing the name and the phone unlinks the saved customer', async () => {
  const job = buildJob({ customerId: 'customer-1' });
  const services = createServices(buildJobDetails({ job }), { customers: [buildCustomer()] });

  await updateJobInfo(services, 'job-1', {
    ...getJobInfo(job),
    name: 'Tom Lee',
    phone: '512 555 0199',
  });

  expect(services.repository.getRecords().jobs[0].customerId).toBeNull();
});
