import * as fc from 'fast-check';

import { createSpellChecker } from '~/domain/spelling/spellChecker';
import { tokenizeText } from '~/domain/spelling/tokenizer';
import { findUnknownWords } from '~/domain/spelling/unknownWords';
import { DICTIONARY_BYTES } from '~/test/support/spellingDictionary';
import { EMPTY_CUSTOMER_FIELDS, type CustomerFields } from '~/types/customer';

const spellChecker = createSpellChecker(DICTIONARY_BYTES);

function listUnknownWords(
  text: string,
  options: { personalDictionary?: string[]; customer?: Partial<CustomerFields> } = {}
) {
  return findUnknownWords(text, spellChecker, {
    personalDictionary: options.personalDictionary ?? [],
    customer: { ...EMPTY_CUSTOMER_FIELDS, ...options.customer },
  }).map(({ word }) => word);
}

test('finds the misspellings of a field note', () => {
  const note =
    'minisplit Mirage EXF121F de 12,000 BTU no enfria. capasitor de 35 µF marcava 11 µF, ' +
    'gas R-410A 118 psi sin fuga. $850 pago en efectibo la sra, garantia 30 dias';

  expect(listUnknownWords(note)).toEqual(
    'enfria capasitor marcava efectibo garantia dias'.split(' ')
  );
});

test.each([
  ['model numbers', 'puse XG40T06 y Navpro-240A2 en el 3ºB'],
  ['short acronyms', 'puse tubo PEX y un contacto GFCI de la marca ZURN'],
  ['units', '40 gal, 25 ft, 3 kWh, 0,3 MΩ, 2,5 mm² y 35 µF'],
  ['abbreviations', 'con el ing. y la Sra. en el depto. nº 4'],
  ['email addresses', 'correo: ana.riuz@ejemplo.com'],
  ['URLs', 'ver https://ejemplo.test/guia?pag=dos, www.ejemplo.test o refaxiones.com.mx/valvulas'],
  ['emoji and other scripts', 'listo 👍🏽 修理'],
])('skips %s', (_kind, text) => {
  expect(listUnknownWords(text)).toEqual([]);
});

test('checks words that punctuation joins without a space', () => {
  expect(listUnknownWords('tuberia,valvula.cosina/bano-atico')).toEqual(
    'tuberia valvula cosina bano atico'.split(' ')
  );
});

test('checks short words in a note typed in capitals, but not its acronyms', () => {
  expect(listUnknownWords('EL ORNO DE LA COSINA LLEVA TUBO PEX Y CABLE THWN')).toEqual([
    'ORNO',
    'COSINA',
  ]);
});

test('checks a line typed in capitals within a lowercase note', () => {
  expect(listUnknownWords('se puso una llave ZURN nueva en el baño\nOJO CON EL ORNO')).toEqual([
    'ORNO',
  ]);
});

test('keeps a decomposed accent inside its word', () => {
  expect(listUnknownWords('tuberi\u0301a valvu\u0301la')).toEqual(['valvu\u0301la']);
});

test("skips the customer's name and address, with or without accents", () => {
  const customer = { name: "Íñigo O'Malley", street: '4127 Mesquite Hollow', city: 'Boerne' };

  expect(listUnknownWords('inigo O’Malley, mesquite HOLLOW, Boerne, Okafor', { customer })).toEqual(
    ['Okafor']
  );
});

test('skips the words of the personal dictionary in any capitalization', () => {
  expect(listUnknownWords('sinke SINKE flaper', { personalDictionary: ['Sinke'] })).toEqual([
    'flaper',
  ]);
});

test('returns tokens in order, each at its offsets in the text', () => {
  const fragment = fc.constantFrom('ab', 'ÑU', 'e\u0301', ' ', '\n', '-', '.', '3', '@', '👍');
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 60, size: 'max' }), (text) => {
      const tokens = tokenizeText(text);

      tokens.forEach(({ word, start, end }, index) => {
        expect(text.slice(start, end)).toBe(word);
        expect(start).toBeGreaterThan(tokens[index - 1]?.end ?? -1);
      });
    })
  );
});
