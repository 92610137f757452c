import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';

import { buildCustomer } from '~/test/support/builders';

const MAX_TAP_COUNT = 8;

const template = {
  id: 'template-1',
  name: 'Drain clearing',
  trade: 'plumbing',
  serviceType: 'Drain clearing',
  workDetails: 'Clear the line with a cable machine.',
  notes: '',
  lineItems: [
    {
      kind: 'labor',
      description: 'Clear the line',
      quantity: '1.5',
      unitPrice: '90',
      isTaxable: true,
    },
  ],
};

test('a template and a saved customer become a shared invoice within the tap budget', async ({
  app,
  page,
}) => {
  await app.open({ changes: [{ templates: [template], customers: [buildCustomer()] }] });
  const getButton = (name) => page.getByRole('button', { name });
  const tapTargets = [
    getButton('Add a job'),
    getButton(/^Drain clearing/),
    getButton('Saved customer'),
    getButton(/^Ana Ruiz, 18 Alder Court/),
    getButton('Activate'),
    page.getByRole('tab', { name: 'Pricing' }),
    getButton(/^Invoice$/),
    getButton(/^Share$/),
  ];

  for (const target of tapTargets) await target.tap();

  const [file] = await app.readSharedFiles();
  expect(tapTargets.length).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(file.name).toBe('Invoice INV-0001 Ana Ruiz.pdf');
  expect((await readPdf(file.buffer)).text).toMatch(/18 Alder Court.*Clear the line.*\$135\.00/s);
});

test('a customer with jobs cannot be deleted, and those jobs are listed', async ({ app, page }) => {
  await app.open({ path: '/customers', dataset: 'sample' });
  await page.getByRole('button', { name: /^Ana Ruiz/ }).tap();

  await page.getByRole('button', { name: 'Delete customer' }).tap();

  const sheet = page.getByRole('dialog', { name: 'This customer has jobs' });
  await expect(sheet.getByRole('button', { name: /repair/ })).toContainText([
    'Water heater repair',
    'Toilet repair',
  ]);
  expect(String(await app.readDataFile('customers.json'))).toContain('Ana Ruiz');
});
