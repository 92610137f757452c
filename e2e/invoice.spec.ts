import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';

test('from first launch to a shared invoice, with no request beyond the stand-ins', async ({
  app,
  page,
  baseURL,
}) => {
  const externalUrls: string[] = [];
  page.on('request', (request) => {
    const url = request.url();
    if (/^(http|ws)/.test(url) && !url.startsWith(baseURL)) externalUrls.push(url);
  });
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  const openTab = (name: string) => page.getByRole('tab', { name }).click();

  await test.step('set up the business', async () => {
    await app.open({ dataset: 'none', settings: { isOffline: true } });
    await getField('Business name').fill('Montoya Plumbing');
    await getButton('Continue').click();
  });

  await test.step('create and activate a job', async () => {
    await getButton('New Job').click();
    await getField('Name').fill('Ana Ruiz');
    await getField('Street').fill('18 Alder Court');
    await getField('City').fill('San Antonio');
    await getField('Phone').fill('(210) 555-0142');
    await page.getByRole('combobox', { name: 'Trade' }).selectOption({ label: 'Plumbing' });
    await getField('Service type').fill('Water heater repair');
    await getField('Work details').fill('No hot water. Replaced both heating elements.');
    await getButton('Go to Postal code').click();
    await page.keyboard.type('78209');
    await getButton('Activate').click();
    await expect(getButton('Mark Completed')).toBeVisible();
  });

  await test.step('write notes', async () => {
    await openTab('Notes');
    await getField('Notes').fill('Gate code 4471');
  });

  await test.step('price it and record a payment', async () => {
    await openTab('Pricing');
    for (const [description, quantity, unitPrice] of [
      ['Heating element', '2', '50.00'],
      ['Replace and test', '1', '80.00'],
    ]) {
      await getButton('Add item').click();
      await getField('Description').fill(description);
      await getField('Quantity').fill(quantity);
      await getField('Unit price').fill(unitPrice);
      await getButton('Save').click();
    }
    await getField('Discount').fill('10');
    await getField('Tax rate').fill('8.25');
    await getButton('Record payment').click();
    await getField('Amount received').fill('100');
    await getButton('Save payment').click();
  });

  const sharedFile = await test.step('share the invoice in two taps', async () => {
    await getButton('Invoice').click();
    await getButton('Share').click();
    const [file] = await app.readSharedFiles();
    const { text } = await readPdf(file.buffer);
    expect(file.name).toBe('Invoice INV-0001 Ana Ruiz.pdf');
    for (const expected of ['INV-0001', '$175.37', '$75.37', 'Montoya Plumbing', '78209'])
      expect(text).toContain(expected);
    expect(text).not.toContain('4471');
    return file;
  });

  await test.step('complete the job', async () => {
    await getButton('Back').click();
    await openTab('Info');
    await getButton('Mark Completed').click();
    await expect(getButton('Reopen')).toBeVisible();
  });

  await test.step('find everything after a restart', async () => {
    await app.restart();
    await page.getByRole('button', { name: /^Ana Ruiz.*\$175\.37.*Partial, Completed$/ }).click();
    await openTab('Notes');
    await expect(getField('Notes')).toHaveValue('Gate code 4471');
    await openTab('Documents');
    await page
      .getByRole('button', { name: /INV-0001/ })
      .last()
      .click();
    await getButton('Share').click();
    const [file] = await app.readSharedFiles();
    expect(file.buffer.equals(sharedFile.buffer)).toBe(true);
  });

  expect(externalUrls).toEqual([]);
});
