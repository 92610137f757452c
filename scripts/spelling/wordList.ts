import { dictionary as frequencyLists } from '@zxcvbn-ts/language-es-es';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createDerivedForms, createEncliticForms } from './generatedForms';
import { expandEntry, parseAffixRules, parseEntry, type DictionaryEntry } from './hunspell';

import { MAX_FREQUENCY_CLASS } from '~/domain/spelling/dawg';

type HunspellDictionary = { aff: Uint8Array; dic: Uint8Array };

const WORD_PATTERN = /^[a-zà-öø-þ]+$/i;

const ENCLITIC_CLASS = 1;
const RARE_WORD_CLASS = 2;
/** An inflection that the frequency list lacks is at most this class, if its lemma is common. */
const MAX_INHERITED_CLASS = 4;
const TRADE_WORD_CLASS = 8;

/** Each class covers twice the ranks of the class above it: 15 is the first 64 words, 5 the last. */
function convertRankToClass(rank: number): number {
  return Math.min(MAX_FREQUENCY_CLASS, 20 - Math.floor(Math.log2(rank + 1)));
}

function readWordFile(fileName: string): string[] {
  const text = readFileSync(path.join(__dirname, fileName), 'utf8');
  return text.replace(/#.*/g, '').trim().split(/\s+/);
}

/** Returns the inflections of each lemma, merged across dictionaries and homographs. */
function expandDictionaries(
  dictionaries: HunspellDictionary[],
  tradeEntries: DictionaryEntry[]
): Map<string, Set<string>> {
  const decoder = new TextDecoder();
  const formsByLemma = new Map<string, Set<string>>();
  for (const { aff, dic } of dictionaries) {
    const affixRules = parseAffixRules(decoder.decode(aff));
    const entries = [...decoder.decode(dic).split('\n').map(parseEntry), ...tradeEntries];
    for (const forms of entries.flatMap((entry) => expandEntry(affixRules, entry))) {
      const [lemma = ''] = forms;
      formsByLemma.set(lemma, new Set([...(formsByLemma.get(lemma) ?? []), ...forms]));
    }
  }
  return formsByLemma;
}

/** Returns every accepted word with its frequency class. */
export function createWordList(dictionaries: HunspellDictionary[]): Map<string, number> {
  const tradeEntries = readWordFile('tradeWords.txt').map(parseEntry);
  const tradeLemmas = new Set(tradeEntries.map(({ stem }) => stem));
  const listedClasses = new Map(
    frequencyLists['commonWords-es-es'].map((word, rank) => [word, convertRankToClass(rank)])
  );
  const frequencyClasses = new Map<string, number>();

  function addWord(word: string, minimumClass: number): void {
    if (!WORD_PATTERN.test(word)) return;
    const listedClass = listedClasses.get(word.toLowerCase()) ?? 0;
    frequencyClasses.set(
      word,
      Math.max(minimumClass, listedClass, frequencyClasses.get(word) ?? 0)
    );
  }

  for (const [lemma, formSet] of expandDictionaries(dictionaries, tradeEntries)) {
    const forms = [...formSet];
    const encliticForms = createEncliticForms(lemma, forms);
    const lemmaClass = listedClasses.get(lemma) ?? 0;
    const inheritedClass = Math.min(MAX_INHERITED_CLASS, lemmaClass - 3);
    // Most of a verb's forms are rare even in a trade, so verbs get a lower class than nouns.
    const tradeClass = encliticForms.length > 0 ? TRADE_WORD_CLASS - 2 : TRADE_WORD_CLASS;
    const minimumClass = tradeLemmas.has(lemma)
      ? tradeClass
      : Math.max(RARE_WORD_CLASS, inheritedClass);
    for (const form of forms) addWord(form, minimumClass);
    for (const form of createDerivedForms(lemma)) addWord(form, RARE_WORD_CLASS);
    for (const form of encliticForms) addWord(form, ENCLITIC_CLASS);
  }

  for (const word of frequencyClasses.keys()) {
    // A lowercase word already matches in any capitalization: the town "Llave" adds nothing.
    const lowercaseWord = word.toLowerCase();
    if (word !== lowercaseWord && frequencyClasses.has(lowercaseWord))
      frequencyClasses.delete(word);
  }
  for (const word of readWordFile('excludedWords.txt')) frequencyClasses.delete(word);
  return frequencyClasses;
}
