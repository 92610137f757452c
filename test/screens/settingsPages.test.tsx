import { screen } from 'expo-router/testing-library';

import { createStarterTemplates } from '~/services/templateService';
import { createFakeServices } from '~/test/fakes/fakeServices';
import { buildJobDetails, buildLineItem, buildProfile } from '~/test/support/builders';
import { advanceTime, press, renderApp, typeText } from '~/test/support/renderApp';

const [template] = createStarterTemplates('en', () => 'template-1');

function createServices(seed = {}) {
  return createFakeServices({ seed: { profile: buildProfile(), ...seed } });
}

describe('templates', () => {
  test('the empty list offers the starters', async () => {
    await renderApp(createServices(), '/templates');

    await press('Add starter templates');

    expect(screen.getByText('Drain clearing')).toBeOnTheScreen();
  });

  test('lists a new template after saving', async () => {
    await renderApp(createServices(), '/templates');
    await press('New template');
    await typeText('Template name', 'Gas line test');

    await press('Save template');

    expect(await screen.findByRole('button', { name: 'Gas line test' })).toBeOnTheScreen();
  });

  test('lists the subtotal once an item has a price', async () => {
    await renderApp(createServices({ templates: [template] }), '/templates');
    await press(/Water heater replacement/);
    await press(/^Remove, install and test/);
    await typeText('Unit price', '95');
    await press('Save');

    await press('Save template');

    expect(await screen.findByText('Plumbing · $285.00')).toBeOnTheScreen();
  });

  test('asks before leaving with unsaved edits', async () => {
    await renderApp(createServices({ templates: [template] }), '/templates');
    await press(/Water heater replacement/);
    await typeText('Default notes', 'Bring the dolly');

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('deletes a template after confirmation', async () => {
    await renderApp(createServices({ templates: [template] }), '/templates');
    await press(/Water heater replacement/);
    await press('Delete template');

    await press('Delete');

    expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
  });

  test('saves a job as a template named after its service type', async () => {
    const services = createServices({
      jobDetails: [buildJobDetails({ lineItems: [buildLineItem()] })],
    });
    await renderApp(services, '/jobs/job-1');
    await press('More actions');
    await press('Save as template');

    await press('Save template');

    expect(services.repository.getRecords().templates).toMatchObject([
      { name: 'Water heater repair', lineItems: [{ description: 'Heating element' }] },
    ]);
  });
});

describe('storage', () => {
  test('shows the size of the photos', async () => {
    const services = createServices({ jobDetails: [buildJobDetails()] });
    const writeFile = (path, byteCount) =>
      services.fileSystem.writeBytes(services.repository.getFileUri(path), Buffer.alloc(byteCount));
    writeFile('job-data/job-1/photos/a.jpg', 2_500_000);
    writeFile('job-data/job-1/audio/a.m4a', 400_000);

    await renderApp(services, '/settings/storage');

    expect(await screen.findByText('2.5 MB')).toBeOnTheScreen();
  });

  test('warns when the phone is almost full', async () => {
    const services = createServices();
    services.fileSystem.setFreeByteCount(20_000_000);

    await renderApp(services, '/settings/storage');

    expect(await screen.findByText(/This phone is almost full/)).toBeOnTheScreen();
  });

  test('measures again after a failure', async () => {
    const services = createServices();
    jest.spyOn(services.fileSystem, 'getFreeByteCount').mockRejectedValueOnce(new Error('EIO'));
    await renderApp(services, '/settings/storage');

    await press('Try again');
    await advanceTime();

    expect(screen.getByText('Used by Faena')).toBeOnTheScreen();
  });
});

test("About opens the font's license", async () => {
  await renderApp(createServices(), '/settings/about');
  await press('Open-source licenses');

  await press('Inter, OFL-1.1');

  expect(await screen.findByText(/The Inter Project Authors/)).toBeOnTheScreen();
});
