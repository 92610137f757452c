import { test } from '~/e2e/support/scenes';
import { createStarterTemplates } from '~/services/templateService';
import { buildCustomer } from '~/test/support/builders';

const longNameCustomer = buildCustomer({
  id: 'long-name',
  name: 'Asociación de Propietarios Jardines de San Cristóbal del Sur',
  street: '14250 Northwest Military Highway, Building C',
  phone: '',
  email: 'administracion.jardinesdesancristobal@propietarios.example',
  taxId: 'APJ980415K72',
});

test('customers', async ({ app, page, t, capture }) => {
  const getButton = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });

  await app.open({ path: '/customers' });
  await capture('customers-empty');
  await getButton(t('customers.add')).click();
  await page.getByLabel(t('common.customerFields.phone'), { exact: true }).fill('555');
  await getButton(t('customers.form.save')).click();
  await capture('customer-form-errors');
  await getButton(t('common.actions.back')).click();
  await capture('customer-form-discard');

  const changes = [{ customers: [longNameCustomer] }];
  await app.open({ path: '/customers/long-name', changes });
  await capture('customer-detail-no-jobs');
  await getButton(t('customers.delete.action')).click();
  await capture('customer-delete');

  await app.open({ path: '/customers', dataset: 'sample' });
  await capture('customers');
  await page.getByRole('searchbox').fill('zzz');
  await capture('customers-no-results');
  await page.getByRole('searchbox').fill('');
  await getButton(/^Ana Ruiz/).click();
  await capture('customer-detail');
  await getButton(t('customers.delete.action')).click();
  await capture('customer-delete-blocked');

  await app.restart('/customers/oak-hill/edit');
  await capture('customer-form');
  await page.getByLabel(t('common.customerFields.billingAddress')).scrollIntoViewIfNeeded();
  await capture('customer-form-billing');
});

test('saved customer in a job', async ({ app, page, t, capture }) => {
  await app.open({ generatedJobCount: 100 });
  await page.getByRole('button', { name: t('jobs.addJob') }).click();
  await page.getByRole('button', { name: t('jobs.blankJob') }).click();
  await page.getByLabel(t('common.customerFields.name'), { exact: true }).fill('gr');
  await capture('customer-suggestions');
  await page.getByRole('button', { name: t('jobs.info.savedCustomer'), exact: true }).click();
  await capture('customer-picker');
});

test('templates', async ({ app, page, t, language, capture }) => {
  const getButton = (name) => page.getByRole('button', { name });
  let idCount = 0;
  const templates = createStarterTemplates(language, () => `template-${++idCount}`);
  templates[0].lineItems[0].unitPrice = '780';

  await app.open({ path: '/templates' });
  await capture('templates-empty');
  await getButton(t('templates.add')).click();
  await getButton(t('templates.form.save')).click();
  await capture('template-form-errors');

  await app.open({ path: '/templates', dataset: 'sample', changes: [{ templates }] });
  await capture('templates');
  await getButton(templates[0].name).click();
  await capture('template-form');
  await page.getByLabel(t('templates.form.notes')).scrollIntoViewIfNeeded();
  await capture('template-form-work');
  await getButton(t('templates.delete.action')).click();
  await capture('template-delete');

  await app.restart('/jobs/active-with-media');
  await getButton(t('common.actions.more')).click();
  await getButton(t('jobs.menu.saveAsTemplate')).click();
  await capture('template-from-job');
});

test('storage and about', async ({ app, page, t, capture }) => {
  async function openStorage(settings) {
    await app.restart('/settings');
    await page.getByRole('button', { name: t('about.title') }).waitFor();
    await app.setSettings(settings);
    await page.getByRole('button', { name: t('about.storage.title') }).click();
  }

  await app.open({ path: '/settings/about', dataset: 'sample' });
  await capture('about');
  await page.getByRole('button', { name: t('about.licenses.title') }).click();
  await capture('licenses');
  await page.getByRole('button', { name: 'Spanish spelling dictionary' }).click();
  await capture('license');

  await openStorage({});
  await capture('storage');
  await openStorage({ isStorageLow: true });
  await capture('storage-low');
  await openStorage({ fileReadMode: 'hang' });
  await capture('storage-loading');
  await app.setSettings({ fileReadMode: 'fail' });
  await capture('storage-failed');
});
