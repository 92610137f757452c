import * as fc from 'fast-check';

import { findCandidates } from '~/domain/spelling/candidateSearch';
import { decodeDawg, getFrequencyClass } from '~/domain/spelling/dawg';
import { encodeDawg } from '~/scripts/spelling/dawgEncoder';

// A small alphabet makes words that are within two edits of each other common.
const queryArbitrary = fc.stringMatching(/^[abñé]{1,7}$/);
const wordListArbitrary = fc
  .array(fc.tuple(fc.stringMatching(/^[abñéAÉ][abñé]{0,6}$/), fc.integer({ min: 1, max: 15 })), {
    maxLength: 80,
    size: 'max',
  })
  .map((entries) => new Map(entries));

/** The definition of the distance, with no band, pruning or table. */
function isWithinDistance(first: string, second: string, limit: number): boolean {
  if (limit < 0) return false;
  if (first === '' || second === '') return first.length + second.length <= limit;
  const isTransposed = first[0] === second[1] && first[1] === second[0];
  return (
    isWithinDistance(first.slice(1), second.slice(1), first[0] === second[0] ? limit : limit - 1) ||
    isWithinDistance(first.slice(1), second, limit - 1) ||
    isWithinDistance(first, second.slice(1), limit - 1) ||
    (isTransposed && isWithinDistance(first.slice(2), second.slice(2), limit - 1))
  );
}

test('finds exactly the words that a brute-force distance search finds', () => {
  fc.assert(
    fc.property(wordListArbitrary, queryArbitrary, (wordList, query) => {
      const expectedEntries = [...wordList].filter(([word]) =>
        isWithinDistance(word.toLowerCase(), query, 2)
      );

      const candidates = findCandidates(decodeDawg(encodeDawg(wordList)), query);

      const entries = candidates.map(({ word, frequencyClass }) => [word, frequencyClass]);
      expect(entries.sort()).toEqual(expectedEntries.sort());
    }),
    { numRuns: 500 }
  );
});

test('counts a transposition as one edit', () => {
  const dawg = decodeDawg(encodeDawg(new Map([['bomba', 3]])));

  expect(findCandidates(dawg, 'obmab')).toEqual([{ word: 'bomba', frequencyClass: 3 }]);
});

test('returns the frequency class of each encoded word, and 0 for any other', () => {
  fc.assert(
    fc.property(wordListArbitrary, queryArbitrary, (wordList, query) => {
      const dawg = decodeDawg(encodeDawg(wordList));

      for (const word of [...wordList.keys(), query]) {
        expect(getFrequencyClass(dawg, word)).toBe(wordList.get(word) ?? 0);
      }
    })
  );
});

test('decodes bytes at an unaligned offset of their buffer', () => {
  const bytes = Uint8Array.from([0, ...encodeDawg(new Map([['tubo', 7]]))]).subarray(1);

  expect(getFrequencyClass(decodeDawg(bytes), 'tubo')).toBe(7);
});

test('rejects a truncated dictionary', () => {
  const bytes = encodeDawg(new Map([['tubo', 7]])).slice(0, -1);

  expect(() => decodeDawg(bytes)).toThrow('27 bytes; expected 28');
});

test('rejects a file of another format', () => {
  expect(() => decodeDawg(Buffer.from('<!doctype html>'))).toThrow('not "FDW1"');
});
