import { act, screen } from 'expo-router/testing-library';

import { savePreferences } from '~/services/preferenceService';
import { createPersistentServices, type FakeServices } from '~/test/fakes/fakeServices';
import { createBackupBytes, createSampleServices, PICKED_URI } from '~/test/support/backups';
import { buildProfile } from '~/test/support/builders';
import { advanceTime, press, renderApp, typeText } from '~/test/support/renderApp';

const BACKUP_URL = '/settings/backup';

function setPickedFile(services: FakeServices, bytes: Uint8Array) {
  services.fileSystem.writeBytes(PICKED_URI, bytes);
  services.filePicker.nextFile = { uri: PICKED_URI, name: 'backup.zip' };
}

async function openBackupScreen() {
  const services = await createSampleServices();
  await renderApp(services, BACKUP_URL);
  return services;
}

async function openRestoreSheet() {
  const services = await createSampleServices();
  setPickedFile(services, await createBackupBytes(services));
  await services.repository.commit(() => ({ profile: buildProfile({ nextInvoiceNo: 9 }) }));
  await renderApp(services, BACKUP_URL);
  await press(/^Restore a backup/);
  await screen.findByText('Confirm your next numbers');
  return services;
}

afterEach(() => jest.useRealTimers());

test('a backup that the owner confirms as saved becomes the last backup', async () => {
  await openBackupScreen();

  await press('Create backup');
  await press("Yes, it's saved");

  expect(screen.getByText('Jan 10, 2027')).toBeVisible();
});

test('a backup that was not saved does not count and can be shared again', async () => {
  const { shareSheet } = await openBackupScreen();
  await press('Create backup');

  await press('Not yet');
  expect(screen.getByText('None yet')).toBeVisible();
  await press('Save it now');

  expect(shareSheet.fileShares.flat().map(({ name }) => name)).toEqual([
    'Faena backup 2027-01-10.zip',
    'Faena backup 2027-01-10.zip',
  ]);
});

test('cancelling a backup shares nothing and releases the screen lock', async () => {
  const { fileSystem, screenLock, shareSheet } = await openBackupScreen();
  const { openWriter } = fileSystem;
  fileSystem.openWriter = (uri) =>
    new Promise((resolve) => setTimeout(() => resolve(openWriter(uri)), 5_000));
  await press('Create backup');
  expect(screenLock.activeLockCount).toBe(1);

  await press('Cancel');
  await advanceTime(6_000);

  expect(screenLock.activeLockCount).toBe(0);
  expect(shareSheet.fileShares).toEqual([]);
});

test('onboarding restores a backup and continues in its language', async () => {
  const oldPhone = await createSampleServices();
  await savePreferences(oldPhone.keyValueStorage, { language: 'es' });
  const services = await createPersistentServices();
  setPickedFile(services, await createBackupBytes(oldPhone));
  await renderApp(services);

  await press('Restore a backup');
  await press('Restore');

  expect(await screen.findByRole('heading', { name: 'Trabajos' })).toBeVisible();
  expect(services.repository.getRecords().jobs).toHaveLength(2);
});

test('data that does not open can be replaced with a backup', async () => {
  const services = await createSampleServices();
  setPickedFile(services, await createBackupBytes(services));
  services.fileSystem.writeBytes('file:///documents/data/customers.json', '');
  services.fileSystem.writeBytes('file:///documents/data/customers.json.bak', '');
  await renderApp(services);

  await press('Restore a backup');
  await press('Restore');

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeVisible();
});

test('a restore says what it will replace', async () => {
  await openRestoreSheet();

  expect(
    screen.getByText(/replaces everything on this phone, including 2 jobs, 1 customer/)
  ).toBeVisible();
});

test("a restore refuses a next number below this phone's", async () => {
  await openRestoreSheet();

  await typeText('Next invoice', '8');
  await press('Replace and restore');

  expect(screen.getByLabelText('Next invoice')).toHaveProp(
    'accessibilityHint',
    'Numbers only go up. Enter 9 or more.'
  );
});

test('a restore applies a raised next number', async () => {
  const { repository } = await openRestoreSheet();

  await typeText('Next invoice', '25');
  await press('Replace and restore');

  await screen.findByText('Backup restored');
  expect(repository.getRecords().profile?.nextInvoiceNo).toBe(25);
});

test('a file that is not a backup is named as such and its copy is deleted', async () => {
  const services = await openBackupScreen();
  setPickedFile(services, Buffer.from('%PDF-1.7'));

  await press(/^Restore a backup/);

  expect(await screen.findByText(/^This file is not a Faena backup/)).toBeVisible();
  expect(await services.fileSystem.getFileSize(PICKED_URI)).toBeNull();
});

test('the export shares the chosen dates', async () => {
  const { datePicker, shareSheet } = await openBackupScreen();
  await press(/^Export for your accountant/);

  await press(/^To,/);
  await act(async () => datePicker.pickDate('2027-01-09'));
  await press('Export');

  expect(shareSheet.fileShares.flat().map(({ name }) => name)).toEqual([
    'Invoices 2026-12-01 to 2027-01-09.zip',
  ]);
});

test('the export refuses an end date before the start date', async () => {
  const { datePicker } = await openBackupScreen();
  await press(/^Export for your accountant/);

  await press(/^From,/);
  await act(async () => datePicker.pickDate('2027-01-09'));
  await press('Export');

  expect(screen.getByText('Choose a date on or after the first one.')).toBeVisible();
});

test('the reminder appears after 30 days and can be dismissed', async () => {
  const services = await createSampleServices();
  services.setCurrentTime('2027-02-01T12:00:00.000Z');
  await renderApp(services);

  await press('Not now');

  expect(screen.queryByText("You have work that isn't in a backup yet.")).toBeNull();
});
