import { saveProfile } from '~/services/businessProfileService';
import { createFakeServices } from '~/test/fakes/fakeServices';
import { buildProfile } from '~/test/support/builders';
import { joinUri } from '~/utils/uri';

const INPUT = { ...buildProfile(), logoUri: null };

async function writeLogo({ fileSystem }, text: string) {
  const uri = joinUri(fileSystem.cacheDirectoryUri, `${text}.png`);
  await fileSystem.writeText(uri, text);
  return uri;
}

test('onboarding creates the starter templates in the chosen language', async () => {
  const services = createFakeServices();

  await saveProfile(services, INPUT, 'es');

  expect(services.repository.getRecords().templates[0].name).toBe('Cambio de calentador de agua');
});

test.each([
  ['MX', 'letter'],
  ['ES', 'a4'],
])('region %s defaults to %s paper', async (regionCode, paperSize) => {
  const services = createFakeServices({
    deviceLocale: { languageCode: 'es', regionCode, regionTag: 'es', currencyCode: null },
  });

  await saveProfile(services, INPUT, 'es');

  expect(services.repository.getRecords().profile.paperSize).toBe(paperSize);
});

test('a stale form cannot lower a document counter', async () => {
  const services = createFakeServices({ seed: { profile: buildProfile({ nextInvoiceNo: 13 }) } });

  await saveProfile(services, { ...INPUT, nextInvoiceNo: 12 }, 'en');

  expect(services.repository.getRecords().profile.nextInvoiceNo).toBe(13);
});

test('replacing the logo leaves only the new file', async () => {
  const services = createFakeServices();
  await saveProfile(services, { ...INPUT, logoUri: await writeLogo(services, 'old') }, 'en');

  await saveProfile(services, { ...INPUT, logoUri: await writeLogo(services, 'new') }, 'en');

  const { repository, fileSystem } = services;
  expect(
    await fileSystem.readText(repository.getFileUri(repository.getRecords().profile.logoPath))
  ).toBe('new');
  expect(await fileSystem.listDirectory(repository.getFileUri('logo'))).toHaveLength(1);
});
