import { screen, within } from 'expo-router/testing-library';

import { createFakeServices } from '~/test/fakes/fakeServices';
import {
  buildCustomer,
  buildCustomerFields,
  buildJob,
  buildJobDetails,
  buildProfile,
} from '~/test/support/builders';
import { advanceTime, press, renderApp, typeText } from '~/test/support/renderApp';
import { EMPTY_CUSTOMER_FIELDS } from '~/types/customer';

const JOB_SEARCH_LABEL = 'Search customer, address or job';

const ana = buildCustomer({ id: 'ana', email: 'ana@example.com' });
const inigo = buildCustomer({ id: 'inigo', name: 'Íñigo Peña', phone: '(726) 555-0109' });
const tom = buildCustomer({ id: 'tom', name: 'Tom Lee', phone: '(512) 555-0117' });

function buildCustomerJob(name, overrides = {}) {
  const customerSnapshot = buildCustomerFields({ name });
  return buildJobDetails({ job: buildJob({ customerSnapshot, ...overrides }) });
}

async function openApp(url, seed = {}) {
  const services = createFakeServices({ seed: { profile: buildProfile(), ...seed } });
  await renderApp(services, url);
  return services;
}

function getRowNames(pattern) {
  return screen
    .queryAllByRole('button', { name: pattern })
    .map((row) => within(row).getByText(pattern).props.children);
}

const CUSTOMER_NAME = /Ana Ruiz|Íñigo Peña|Tom Lee/;

describe('job search', () => {
  const jobDetails = [
    buildCustomerJob('Ana Ruiz', { id: 'job-1', status: 'active' }),
    buildCustomerJob('Tom Lee', { id: 'job-2', status: 'completed' }),
    buildCustomerJob('Íñigo Peña', { id: 'job-3', status: 'active' }),
  ];

  test('acceptance check 12: "ruiz" returns only the job of Ana Ruiz', async () => {
    await openApp('/', { jobDetails });

    await typeText(JOB_SEARCH_LABEL, 'ruiz');

    expect(getRowNames(CUSTOMER_NAME)).toEqual(['Ana Ruiz']);
  });

  test('"pena" finds "Peña"', async () => {
    await openApp('/', { jobDetails });

    await typeText(JOB_SEARCH_LABEL, 'pena');

    expect(getRowNames(CUSTOMER_NAME)).toEqual(['Íñigo Peña']);
  });

  test('finds a completed job from the Active segment', async () => {
    await openApp('/', { jobDetails });

    await typeText(JOB_SEARCH_LABEL, 'lee');

    expect(getRowNames(CUSTOMER_NAME)).toEqual(['Tom Lee']);
  });

  test('finds a job that lies beyond the first indexing slice', async () => {
    const longJobs = Array.from({ length: 8 }, (_, index) =>
      buildCustomerJob('Ana Ruiz', { id: `long-${index}`, notes: 'x'.repeat(50_000) })
    );
    const oldJob = buildCustomerJob('Tom Lee', { createdAt: '2020-01-08T16:00:00.000Z' });
    await openApp('/', { jobDetails: [...longJobs, oldJob] });

    await typeText(JOB_SEARCH_LABEL, 'lee');
    await advanceTime(100);

    expect(getRowNames(CUSTOMER_NAME)).toEqual(['Tom Lee']);
  });
});

describe('customer list', () => {
  test('sorts by name, ignoring accents', async () => {
    await openApp('/customers', { customers: [tom, inigo, ana] });

    expect(getRowNames(CUSTOMER_NAME)).toEqual(['Ana Ruiz', 'Íñigo Peña', 'Tom Lee']);
  });

  test('finds a customer by phone digits', async () => {
    await openApp('/customers', { customers: [tom, inigo, ana] });

    await typeText('Search name, address or phone', '512555');

    expect(getRowNames(CUSTOMER_NAME)).toEqual(['Tom Lee']);
  });
});

describe('customer form', () => {
  test('opens the new customer after saving', async () => {
    await openApp('/customers');
    await press('New customer');
    await typeText('Name', 'Tom Lee');

    await press('Save customer');

    expect(await screen.findByRole('heading', { name: 'Tom Lee' })).toBeOnTheScreen();
  });

  test('marks an invalid phone', async () => {
    await openApp('/customers/add');
    await typeText('Phone', '555');

    await press('Save customer');

    expect(screen.getByText('Enter a phone number with 7 to 15 digits.')).toBeOnTheScreen();
  });

  test('shows an edit on the detail screen', async () => {
    await openApp('/customers/ana', { customers: [ana] });
    await press('Edit customer');
    await typeText('Street', '902 Birch Road');

    await press('Save customer');

    expect(await screen.findByText(/902 Birch Road/)).toBeOnTheScreen();
  });

  test('keeps unsaved text when the owner declines to discard it', async () => {
    await openApp('/customers');
    await press('New customer');
    await typeText('Name', 'Tom Lee');
    await press('Back');

    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tom Lee');
  });

  test('keeps the text when the save fails', async () => {
    const services = await openApp('/customers/add');
    services.fileSystem.setFreeByteCount(0);
    await typeText('Name', 'Tom Lee');

    await press('Save customer');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tom Lee');
  });
});

describe('customer detail', () => {
  test.each([
    ['Call', 'tel:2105550142'],
    ['Text', 'sms:2105550142'],
    ['Email', 'mailto:ana@example.com'],
  ])('%s opens %s', async (label, expectedUrl) => {
    const services = await openApp('/customers/ana', { customers: [ana] });

    await press(label);

    expect(services.linking.openedUrls).toEqual([expectedUrl]);
  });

  test('starts a job with the customer filled in', async () => {
    await openApp('/customers/ana', { customers: [ana] });
    await press('New job');

    await press(/Blank job/);

    expect(await screen.findByLabelText('Street')).toHaveDisplayValue('18 Alder Court');
  });

  test('deletes a customer without jobs after confirmation', async () => {
    const services = await openApp('/customers/ana', { customers: [ana, tom] });
    await press('Delete customer');

    await press('Delete');

    expect(services.repository.getRecords().customers).toEqual([tom]);
  });

  test('lists the jobs that block a deletion', async () => {
    const jobDetails = [buildCustomerJob('Ana Ruiz', { customerId: 'ana' })];
    await openApp('/customers/ana', { customers: [ana], jobDetails });

    await press('Delete customer');

    const sheet = within(screen.getByLabelText('This customer has jobs'));
    expect(await sheet.findByText('Water heater repair')).toBeOnTheScreen();
  });
});

describe('saved customer in a job', () => {
  const draft = buildJob({ status: 'draft', customerSnapshot: EMPTY_CUSTOMER_FIELDS });
  const seed = { customers: [ana, inigo], jobDetails: [buildJobDetails({ job: draft })] };

  test('the picker fills the fields', async () => {
    await openApp('/jobs/job-1', seed);
    await press('Saved customer');

    await press(/Íñigo Peña/);

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('(726) 555-0109');
  });

  test('a suggestion fills the fields', async () => {
    await openApp('/jobs/job-1', seed);
    await typeText('Name', 'pena');

    await press('Use saved customer Íñigo Peña');

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('(726) 555-0109');
  });
});
