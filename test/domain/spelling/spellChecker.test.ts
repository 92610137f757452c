import * as fc from 'fast-check';

import { createSpellChecker } from '~/domain/spelling/spellChecker';
import { DICTIONARY_BYTES } from '~/test/support/spellingDictionary';

const { isKnownWord, getSuggestions } = createSpellChecker(DICTIONARY_BYTES);

test.each(
  'plomería tablaroca ductos amperaje contactores minisplit boiler breakers Rheem'.split(' ')
)('knows the trade word %s', (word) => {
  expect(isKnownWord(word)).toBe(true);
});

test.each('apagarlo destaparlo decírselo desazolvándola ciérrela apáguelo envíelo'.split(' '))(
  'knows the enclitic form %s',
  (word) => {
    expect(isKnownWord(word)).toBe(true);
  }
);

test.each(['Tubería', 'TUBERÍA', 'MÉXICO'])('knows the capitalized word %s', (word) => {
  expect(isKnownWord(word)).toBe(true);
});

test('knows a word with a decomposed accent', () => {
  expect(isKnownWord('tuberi\u0301a')).toBe(true);
});

test.each(['orno', 'lampara', 'cambiábalo', 'apágarlo'])('does not know %s', (word) => {
  expect(isKnownWord(word)).toBe(false);
});

test.each([
  ['a missing accent', 'tuberia', 'tubería'],
  ['a missing tilde', 'danado', 'dañado'],
  ['a decomposed accent on the wrong letter', 'valvu\u0301la', 'válvula'],
  ['b for v', 'balvula', 'válvula'],
  ['s for c', 'cosina', 'cocina'],
  ['j for g', 'refrijerador', 'refrigerador'],
  ['y for ll', 'yave', 'llave'],
  ['k for qu', 'tanke', 'tanque'],
  ['a missing h', 'umedad', 'humedad'],
  ['a single r', 'areglar', 'arreglar'],
  ['a transposition', 'calentadro', 'calentador'],
  ['a missing space', 'porfavor', 'por favor'],
  ['a lowercase proper noun', 'mexico', 'México'],
])('corrects %s first', (_cause, word, expectedWord) => {
  expect(getSuggestions(word)[0]).toBe(expectedWord);
});

test.each([
  ['Tuberia', 'Tubería'],
  ['TUBERIA', 'TUBERÍA'],
])('keeps the capitalization of %s', (word, expectedWord) => {
  expect(getSuggestions(word)[0]).toBe(expectedWord);
});

test('has no suggestion for a 5,000-letter token', () => {
  expect(getSuggestions('a'.repeat(5_000))).toEqual([]);
});

test('suggests at most five distinct words, all of them known', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zA-Zñáé]{2,7}$/), (word) => {
      const suggestions = getSuggestions(word);

      expect(suggestions).toEqual([...new Set(suggestions)].slice(0, 5));
      expect(suggestions.flatMap((text) => text.split(' ')).every(isKnownWord)).toBe(true);
    }),
    { numRuns: 50 }
  );
});
