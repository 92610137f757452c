import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';

/** Leaves out previous versions and empty stores, which a backup does not hold. */
async function readDataFiles(app: AppDriver) {
  const files: Record<string, string> = {};
  for (const path of await app.listDataFiles()) {
    if (path.endsWith('.bak')) continue;
    const bytes = await app.readDataFile(path);
    if (path.endsWith('.json')) files[path] = JSON.parse(bytes.toString());
    else files[path] = bytes.toString('base64');
  }
  return Object.fromEntries(Object.entries(files).filter(([, content]) => content.length !== 0));
}

test('restores a backup on a new phone and issues the next invoice number', async ({
  app,
  page,
}) => {
  await app.open({ dataset: 'sample', path: '/settings/backup' });
  const originalFiles = await readDataFiles(app);
  await page.getByRole('button', { name: 'Create backup' }).click();
  const backupFiles = await app.readSharedFiles();
  await page.getByRole('button', { name: "Yes, it's saved" }).click();
  await expect(page.getByRole('alert')).toContainText('Backup saved');

  await app.open({ dataset: 'none' });
  await app.chooseFiles(
    () => page.getByRole('button', { name: 'Restore a backup' }).click(),
    backupFiles
  );
  await expect(page.getByText('INV-0004')).toBeVisible();
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Jobs' })).toBeVisible();

  expect(Object.keys(originalFiles).join()).toMatch(/audio\/.*photos\/.*logo\//);
  expect(await readDataFiles(app)).toEqual(originalFiles);

  await app.restart('/jobs/completed-uninvoiced/preview?kind=invoice');
  await page.getByRole('button', { name: 'Share' }).click();
  const [invoice] = await app.readSharedFiles();
  expect((await readPdf(invoice.buffer)).text).toContain('INV-0004');
});
