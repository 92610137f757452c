import * as fc from 'fast-check';

import {
  getPendingIndexes,
  getReviewedText,
  getSpans,
  splitIntoBlocks,
  type Decision,
} from '~/domain/spelling/review';
import { tokenizeText } from '~/domain/spelling/tokenizer';

/** A review in which every word of the text is unknown. */
function buildReview(sourceText: string, decisions: Decision[] = []) {
  return { sourceText, unknownWords: tokenizeText(sourceText), decisions };
}

function listBlockTexts(sourceText: string) {
  return splitIntoBlocks(sourceText, []).map(({ start, end }) => sourceText.slice(start, end));
}

test('keeps all text around the replaced words', () => {
  const review = buildReview('  ¿yave 3/4"?\r\n👍 tuberi\u0301a,\tbalvula $& ', [
    { type: 'replace', wordIndex: 2, replacement: 'válvula' },
    { type: 'replace', wordIndex: 0, replacement: 'llave' },
  ]);

  expect(getReviewedText(review)).toBe('  ¿llave 3/4"?\r\n👍 tuberi\u0301a,\tválvula $& ');
});

test('leaves the repetitions of a replaced word pending', () => {
  const review = buildReview('yave yave', [
    { type: 'replace', wordIndex: 0, replacement: 'llave' },
  ]);

  expect(getPendingIndexes(review)).toEqual([1]);
});

test.each(['ignore', 'add'] as const)('applies "%s" to every repetition of the word', (type) => {
  const review = buildReview('Sinke flaper sinke', [{ type, wordIndex: 2 }]);

  expect(getPendingIndexes(review)).toEqual([1]);
});

test('makes one block of each line, blank ones included', () => {
  expect(listBlockTexts('uno\r\ndos\r\n\r\ntres\n\ncuatro')).toEqual([
    'uno',
    'dos',
    '',
    'tres',
    '',
    'cuatro',
  ]);
});

test('splits a long line after a sentence', () => {
  const sentence = `${'tubo '.repeat(80)}listo. `;

  expect(listBlockTexts(sentence + sentence)).toEqual([sentence, sentence]);
});

test('shows every character other than line breaks in exactly one block', () => {
  const fragment = fc.constantFrom(
    'tubo',
    ' ',
    '. ',
    '\n',
    '\r\n',
    'yave '.repeat(70),
    'x'.repeat(650)
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 20 }), (sourceText) => {
      const review = buildReview(sourceText);

      const spans = splitIntoBlocks(sourceText, review.unknownWords).flatMap((block) =>
        getSpans(review, block)
      );

      expect(spans.map(({ text }) => text).join('')).toBe(sourceText.replace(/[\r\n]/g, ''));
    })
  );
});
