import { loadSpellChecker, removePersonalWord, savePersonalWord } from '~/services/spellingService';
import {
  createFakeServices,
  createPersistentServices,
  restartServices,
} from '~/test/fakes/fakeServices';
import { DICTIONARY_BYTES } from '~/test/support/spellingDictionary';

test('reads the dictionary asset once', async () => {
  const services = createFakeServices();
  const readBytes = jest
    .spyOn(services.assetReader, 'readBytes')
    .mockResolvedValue(DICTIONARY_BYTES);

  await loadSpellChecker(services);
  await loadSpellChecker(services);

  expect(readBytes).toHaveBeenCalledTimes(1);
});

test('keeps a personal word after a restart', async () => {
  const services = await createPersistentServices();

  await savePersonalWord(services, 'sinke');

  const { repository } = await restartServices(services);
  expect(repository.getRecords().personalDictionary).toEqual(['sinke']);
});

test('stores a word trimmed and with composed accents', async () => {
  const services = createFakeServices();

  await savePersonalWord(services, ' Barraga\u0301n ');

  expect(services.repository.getRecords().personalDictionary).toEqual(['Barragán']);
});

test('stores a word once, in its latest capitalization', async () => {
  const services = createFakeServices({ seed: { personalDictionary: ['okafor'] } });

  await savePersonalWord(services, 'Okafor');

  expect(services.repository.getRecords().personalDictionary).toEqual(['Okafor']);
});

test('replaces the edited word', async () => {
  const services = createFakeServices({ seed: { personalDictionary: ['flaper', 'sinke'] } });

  await savePersonalWord(services, 'flapper', 'flaper');

  expect(services.repository.getRecords().personalDictionary).toEqual(['sinke', 'flapper']);
});

test('removes only the given word', async () => {
  const services = createFakeServices({ seed: { personalDictionary: ['flaper', 'sinke'] } });

  await removePersonalWord(services, 'Sinke');

  expect(services.repository.getRecords().personalDictionary).toEqual(['flaper']);
});

test.each([
  [' ', 'common.errors.required'],
  ['wax ring', 'spelling.dictionary.errors.notOneWord'],
  ['a'.repeat(41), 'common.errors.tooLong'],
])('refuses the word "%s"', async (input, translationKey) => {
  await expect(savePersonalWord(createFakeServices(), input)).rejects.toMatchObject({
    translationKey,
  });
});
