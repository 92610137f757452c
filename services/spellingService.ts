import type { AppServices } from './appServices';
import type { AssetReader } from './device/assetReader';

import dictionaryAsset from '~/assets/spelling/es.bin';
import { parseInput } from '~/domain/fieldSchemas';
import { omitWords, personalWordSchema } from '~/domain/spelling/personalDictionary';
import { createSpellChecker, type SpellChecker } from '~/domain/spelling/spellChecker';

const spellCheckers = new WeakMap<AssetReader, SpellChecker>();

/** Reads the dictionary on the first call. A failed read is not cached, so it can be retried. */
export async function loadSpellChecker({
  assetReader,
}: Pick<AppServices, 'assetReader'>): Promise<SpellChecker> {
  const spellChecker =
    spellCheckers.get(assetReader) ??
    createSpellChecker(await assetReader.readBytes(dictionaryAsset));
  spellCheckers.set(assetReader, spellChecker);
  return spellChecker;
}

/** Stores `input` in place of `replacedWord` and of itself in another capitalization. */
export async function savePersonalWord(
  { repository }: Pick<AppServices, 'repository'>,
  input: string,
  replacedWord = input
): Promise<void> {
  const word = parseInput(personalWordSchema, input);
  await repository.commit(({ records }) => ({
    personalDictionary: [...omitWords(records.personalDictionary, [word, replacedWord]), word],
  }));
}

export async function removePersonalWord(
  { repository }: Pick<AppServices, 'repository'>,
  word: string
): Promise<void> {
  await repository.commit(({ records }) => ({
    personalDictionary: omitWords(records.personalDictionary, [word]),
  }));
}
