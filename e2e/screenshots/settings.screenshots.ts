import { test } from '~/e2e/support/scenes';

test('onboarding', async ({ app, page, t, capture }) => {
  await app.open({ dataset: 'none' });
  await page.getByText(t('profile.onboarding.title')).waitFor();
  await capture('onboarding');

  await page.getByRole('button', { name: t('profile.onboarding.continue') }).click();
  await capture('onboarding-required');
});

test('settings', async ({ app, page, t, capture }) => {
  await app.open({ dataset: 'sample', path: '/settings' });
  await page.getByText(t('settings.phone')).waitFor();
  await capture('settings');

  for (const [name, label] of [
    ['profile', t('profile.title')],
    ['language', t('settings.language')],
    ['theme', t('settings.theme')],
  ]) {
    await page.getByRole('button', { name: label }).click();
    await capture(`settings-${name}`);
    await page.getByRole('button', { name: t('common.actions.back') }).click();
  }
});

test('unknown route', async ({ app, page, t, capture }) => {
  await app.open({ path: '/unknown' });
  await page.getByText(t('common.notFound.title')).waitFor();
  await capture('not-found');
});

test('unreadable data', async ({ app, page, t, capture }) => {
  await app.open();
  await app.setSettings({ fileReadMode: 'fail' });
  await app.restart();
  await page.getByText(t('common.startup.failedTitle')).waitFor();
  await capture('startup-failed');
});

test('a damaged file', async ({ app, page, t, capture }) => {
  await app.open({ changes: [{ personalDictionary: ['cespol'] }] });
  await page.evaluate(() => {
    const { fileSystem } = window.devTools;
    return fileSystem.writeText(
      `${fileSystem.documentDirectoryUri}data/personalDictionary.json`,
      '{'
    );
  });
  await app.restart();
  await page.getByText(t('common.startup.recoveredTitle')).waitFor();
  await capture('startup-recovered');
});
