import { fireEvent, screen } from 'expo-router/testing-library';

import { AUTOSAVE_DELAY_MS } from '~/services/autosaveQueue';
import {
  createFakeServices,
  createPersistentServices,
  FAKE_CURRENT_TIME,
  restartServices,
} from '~/test/fakes/fakeServices';
import {
  buildCustomer,
  buildJob,
  buildJobDetails,
  buildLineItem,
  buildProfile,
} from '~/test/support/builders';
import { advanceTime, changeAppState, press, renderApp, typeText } from '~/test/support/renderApp';

async function openJob(job = buildJob()) {
  const jobDetails = [buildJobDetails({ job, lineItems: [buildLineItem()] })];
  const services = createFakeServices({ seed: { profile: buildProfile(), jobDetails } });
  await renderApp(services);
  await press(/^Ana Ruiz/);
  return services;
}

function getField(label: string) {
  return screen.getByLabelText(label);
}

test('acceptance check 1: completing the profile leads to the empty Jobs tab with New Job', async () => {
  await renderApp(createFakeServices());

  await typeText('Business name', 'Montoya Plumbing');
  await press('Continue');

  expect(await screen.findByText('No jobs yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New Job' })).toBeEnabled();
});

test('acceptance check 2: a draft is activated only once its work details are filled in', async () => {
  await openJob(buildJob({ status: 'draft', workDetails: '' }));
  expect(screen.getByRole('button', { name: 'Activate' })).toBeDisabled();
  expect(getField('Work details')).toHaveProp('accessibilityHint', 'Required');

  await typeText('Work details', 'No hot water.');
  await press('Activate');

  expect(screen.getByText('Activated')).toBeVisible();
  await press('Back');
  expect(screen.getByRole('radio', { name: 'Active, 1' })).toBeChecked();
  expect(screen.getByRole('button', { name: /^Ana Ruiz.*Active$/ })).toBeVisible();
});

test('acceptance check 3: a completed job has completedAt and read-only notes, and is in Completed', async () => {
  const { repository } = await openJob();

  await press('Mark Completed');
  await press('Notes', 'tab');

  expect(repository.getRecords().jobs[0].completedAt).toBe(FAKE_CURRENT_TIME);
  expect(screen.getByPlaceholderText('No notes')).toHaveProp('readOnly', true);
  await press('Back');
  expect(screen.getByRole('radio', { name: 'Completed, 1' })).toBeChecked();
  expect(screen.getByRole('button', { name: /^Ana Ruiz.*Completed$/ })).toBeVisible();
});

test('acceptance check 11: switching to Spanish translates the labels and new PDFs', async () => {
  const { printer } = await openJob();
  await press('Back');
  fireEvent.press(screen.getByLabelText('Settings'));
  await press(/^Language/);

  await press('Español', 'radio');

  await press('Atrás');
  fireEvent.press(screen.getByLabelText('Trabajos'));
  await press(/^Ana Ruiz.*Activo$/);
  await press('Precios', 'tab');
  await press('Factura');
  await screen.findByTestId('pdf-page');
  expect(printer.printJobs[0].html).toContain('10 de enero de 2027');
  expect(printer.printJobs[0].html).toContain('Plomería');
  expect(printer.printJobs[0].html).not.toMatch(/Invoice|Amount due/);
});

test('onboarding starts in the language of the device', async () => {
  const deviceLocale = {
    languageCode: 'es',
    regionCode: 'MX',
    regionTag: 'es-MX',
    currencyCode: 'MXN',
  };

  await renderApp(createFakeServices({ deviceLocale }));

  expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
});

test('a draft row counts its missing fields', async () => {
  const job = buildJob({ status: 'draft', serviceType: '', workDetails: '' });

  await renderApp(
    createFakeServices({
      seed: { profile: buildProfile(), jobDetails: [buildJobDetails({ job })] },
    })
  );

  expect(screen.getByText('missing 2 fields')).toBeVisible();
});

test('a new job that was never edited is discarded on leaving it', async () => {
  const services = createFakeServices({ seed: { profile: buildProfile() } });
  await renderApp(services);
  await press('New Job');

  await press('Back');

  expect(services.repository.getRecords().jobs).toEqual([]);
});

test('a name typed just before leaving a new job is saved', async () => {
  const services = createFakeServices({ seed: { profile: buildProfile() } });
  await renderApp(services);
  await press('New Job');
  await typeText('Name', 'Tom Lee');

  await press('Back');

  expect(await screen.findByRole('button', { name: /^Tom Lee/ })).toBeVisible();
});

test('choosing a suggested customer fills the form', async () => {
  await renderApp(
    createFakeServices({ seed: { profile: buildProfile(), customers: [buildCustomer()] } })
  );
  await press('New Job');
  await typeText('Name', 'ruiz');

  await press(/Ana Ruiz/);

  expect(getField('Street')).toHaveDisplayValue('18 Alder Court');
});

test('a double tap on Activate does not complete the job', async () => {
  const { repository } = await openJob(buildJob({ status: 'draft' }));

  await press('Activate');
  await press('Mark Completed');

  expect(repository.getRecords().jobs[0].status).toBe('active');
});

test('the second half of a double tap does not reach the control that took its place', async () => {
  await renderApp(createFakeServices({ seed: { profile: buildProfile() } }));
  const tapAt = (timestamp: number) => ({ nativeEvent: { pageX: 340, pageY: 80, timestamp } });
  fireEvent.press(screen.getByRole('button', { name: 'Add a job' }), tapAt(1_000));

  fireEvent.press(await screen.findByRole('button', { name: 'Close' }), tapAt(1_200));

  expect(screen.getByText('Blank job')).toBeOnTheScreen();
});

test('the list follows a draft that was activated while other drafts remain', async () => {
  const jobDetails = ['job-1', 'job-2'].map((id) =>
    buildJobDetails({ job: buildJob({ id, status: 'draft', serviceType: id }) })
  );
  await renderApp(createFakeServices({ seed: { profile: buildProfile(), jobDetails } }));
  await press(/job-1/);
  await press('Activate');

  await press('Back');

  expect(screen.getByRole('radio', { name: 'Active, 1' })).toBeChecked();
});

test('reopening a completed job waits for confirmation', async () => {
  const { repository } = await openJob(buildJob({ status: 'completed' }));

  await press('Reopen');
  expect(repository.getRecords().jobs[0].status).toBe('completed');
  await press('Reopen');

  expect(repository.getRecords().jobs[0].status).toBe('active');
});

test('deleting a job asks with its invoice number, then returns to the list', async () => {
  await openJob();
  await press('Pricing', 'tab');
  await press('Invoice');
  await screen.findByTestId('pdf-page');
  await press('Share');
  await press('Back');
  await press('More actions');

  await press('Delete job');
  expect(screen.getByText(/Invoice INV-0001 is deleted with it/)).toBeVisible();
  await press('Delete');

  expect(await screen.findByText('No jobs yet')).toBeVisible();
});

test('uncommitted-edit: notes typed before backgrounding survive a restart', async () => {
  const services = await createPersistentServices();
  await services.repository.commit(() => ({
    profile: buildProfile(),
    jobDetails: buildJobDetails(),
  }));
  await renderApp(services, '/jobs/job-1?tab=notes');
  fireEvent.changeText(
    await screen.findByHintText(/^Saved as you type/),
    'Shutoff is behind the dryer'
  );

  await changeAppState('background');

  const { repository } = await restartServices(services);
  expect(repository.getRecords().jobs[0].notes).toBe('Shutoff is behind the dryer');
});

async function failAutosave() {
  const services = await openJob();
  services.fileSystem.setFreeByteCount(0);
  await typeText('Work details', 'Replaced the anode.');
  await advanceTime(AUTOSAVE_DELAY_MS);
  return services;
}

test('a save that fails on a full disk says so and keeps the text', async () => {
  await failAutosave();

  expect(screen.getByText(/not saved yet.*out of storage/)).toBeVisible();
  expect(getField('Work details')).toHaveDisplayValue('Replaced the anode.');
});

test('retrying a failed save stores the text', async () => {
  const { repository, fileSystem } = await failAutosave();
  fileSystem.setFreeByteCount(1e9);

  await press('Try again');

  expect(repository.getRecords().jobs[0].workDetails).toBe('Replaced the anode.');
  expect(screen.queryByText(/not saved yet/)).toBeNull();
});

test('erasing the name of an active job keeps the whole stored name, not a prefix', async () => {
  const { repository } = await openJob();
  await typeText('Name', 'Ana');
  await advanceTime(AUTOSAVE_DELAY_MS);

  await typeText('Name', '');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(repository.getRecords().jobs[0].customerSnapshot.name).toBe('Ana Ruiz');
});

test('leaving an active job with an invalid phone asks first', async () => {
  await openJob();
  await typeText('Phone', '555');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a render error shows a screen that leads back to Jobs', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices({
    seed: { profile: buildProfile({ logoPath: 'logo/a.png' }) },
  });
  jest.spyOn(services.repository, 'getFileUri').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await renderApp(services);
  fireEvent.press(screen.getByLabelText('Settings'));

  await press('Back to Jobs');

  expect(await screen.findByText('No jobs yet')).toBeVisible();
});

test('leaving before a save has failed asks first', async () => {
  const { fileSystem } = await openJob();
  fileSystem.setFreeByteCount(0);
  await typeText('Work details', 'Replaced the anode.');

  await press('Back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeVisible();
});
