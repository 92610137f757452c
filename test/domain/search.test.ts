import * as fc from 'fast-check';

import { createSearchText, matchesQuery } from '~/domain/search';
import { getJobSearchFields } from '~/domain/searchFields';
import { createSearchIndex } from '~/domain/searchIndex';
import { buildJob } from '~/test/support/builders';

const isMatch = (fields, query) => matchesQuery(createSearchText(fields), query);

describe('matchesQuery', () => {
  test.each([
    ['Íñigo Peña', 'pena'],
    ['Inigo Pena', 'PEÑA'],
    ['Ana Ruiz', 'ruiz ana'],
    ['Ana Ruiz', 'Ruiz, Ana'],
    ['Ana Ruiz', '  ruiz\u00a0'],
    ["Sean O'Brien", 'o’brien'],
    ['Sean O’Brien', 'obrien'],
    ['3/4" ball valve', '3/4”'],
    ['(210) 555-0142', '2105550142'],
    ['(210) 555-0142', '210.555.0142'],
    ['2105550142', '(210) 555-0142'],
    ['2105550142', '(21'],
    ['+52 55 1234 5678', '+525512345678'],
    ['2105550142', '\u202a210\u2011555\u20110142\u202c'],
    ['INV-0007', 'inv-0007'],
    ['Ana Ruiz', ''],
  ])('finds %j with %j', (field, query) => {
    expect(isMatch([field], query)).toBe(true);
  });

  test.each([
    ['Ana Ruiz', 'ana lee'],
    ['Ana Ruiz', '.*'],
    ['Ana Ruiz', 'r[u]iz'],
    ['Ana Ruiz', '('],
    ['15 ft of pipe', '1.5'],
  ])('does not find %j with %j', (field, query) => {
    expect(isMatch([field], query)).toBe(false);
  });

  test('does not join the digits of adjacent fields', () => {
    expect(isMatch(['78209', '555-0142'], '78209555')).toBe(false);
  });
});

describe('search properties', () => {
  const wordArbitrary = fc.stringMatching(/^[a-zA-ZáéíóúüñÁÑ0-9().*+?[\]\\$^/-]{1,8}$/);
  const wordsArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 6 });

  test('any text finds itself', () => {
    fc.assert(fc.property(fc.string({ unit: 'grapheme' }), (text) => isMatch([text], text)));
  });

  test('every prefix of a text finds it', () => {
    fc.assert(
      fc.property(wordsArbitrary, fc.nat(40), (words, length) =>
        isMatch(words, words.join(' ').slice(0, length))
      )
    );
  });

  test('ignores word order, case and Unicode composition', () => {
    fc.assert(
      fc.property(wordsArbitrary, (words) =>
        isMatch(words, [...words].reverse().join(' ').toUpperCase().normalize('NFD'))
      )
    );
  });

  test('one absent word rejects the text', () => {
    fc.assert(fc.property(wordsArbitrary, (words) => !isMatch(words, `${words.join(' ')} ж`)));
  });

  test('any formatting of a phone number finds any other', () => {
    const formats = ['##########', '(###) ###-####', '###.###.####', '### ### ## ##'];
    const formatArbitrary = fc.constantFrom(...formats);
    const formatPhone = (digits, format) => [...digits].reduce((s, d) => s.replace('#', d), format);

    fc.assert(
      fc.property(
        fc.stringMatching(/^\d{10}$/),
        formatArbitrary,
        formatArbitrary,
        (digits, storedFormat, typedFormat) =>
          isMatch([formatPhone(digits, storedFormat)], formatPhone(digits, typedFormat))
      )
    );
  });
});

describe('job search index', () => {
  const job = buildJob({
    notes: 'Gate code 4471',
    estimateNumber: 'EST-0031',
    invoice: { number: 'INV-0007', total: '80.00', issueDate: '2027-01-08', dueDate: null },
  });

  test.each(['alder', '78209', 'heater', 'hot', 'gate', 'est-0031', 'inv-0007'])(
    'finds a job with %j',
    (query) => {
      expect(createSearchIndex(getJobSearchFields).findMatches([job], query)).toEqual([job]);
    }
  );

  test.each(['plumbing', 'plomeria'])('finds a trade in either language with %j', (query) => {
    expect(createSearchIndex(getJobSearchFields).findMatches([job], query)).toEqual([job]);
  });

  test('drops the previous text of an edited job', () => {
    const searchIndex = createSearchIndex(getJobSearchFields);
    searchIndex.findMatches([job], 'gate');

    expect(searchIndex.findMatches([{ ...job, notes: '' }], 'gate')).toEqual([]);
  });

  test('ends a slice once it has indexed its share of text', () => {
    const jobs = Array.from({ length: 5 }, () => buildJob({ notes: 'x'.repeat(50_000) }));

    expect(createSearchIndex(getJobSearchFields).indexSlice(jobs, 0)).toBe(2);
  });

  test('does not count indexed jobs toward a slice', () => {
    const jobs = Array.from({ length: 5 }, () => buildJob({ notes: 'x'.repeat(50_000) }));
    const searchIndex = createSearchIndex(getJobSearchFields);
    searchIndex.indexSlice(jobs, 0);

    expect(searchIndex.indexSlice(jobs, 0)).toBe(4);
  });
});
