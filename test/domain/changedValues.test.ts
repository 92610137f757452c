import * as fc from 'fast-check';

import { findChangedValues } from '~/domain/changedValues';
import { notes } from '~/test/fixtures/fieldNotes.json';

const NO_CHANGES = { missing: [], added: [] };

test('lists lost and invented values as written, in text order', () => {
  const changes = findChangedValues(
    'puse Rheem XG40T06 de 40 gal, $1,285.00',
    'Installed a 40-gallon Rheem for $1,258.00, with a 6 year warranty.'
  );

  expect(changes).toEqual({ missing: ['XG40T06', '$1,285.00'], added: ['$1,258.00', '6'] });
});

test('lists a repeated value once', () => {
  expect(findChangedValues('$50 today, $50 later', '').missing).toEqual(['$50']);
});

test('does not count the numbers of a numbered list', () => {
  expect(findChangedValues('drained, flushed', '1. Drained\n2. Flushed')).toEqual(NO_CHANGES);
});

test('tells a price from a measurement with the same number', () => {
  expect(findChangedValues('20 A breaker, $20', 'A 20 A breaker').missing).toEqual(['$20']);
});

test.each([
  ['1.234,50', '1,234.50'],
  ['$1,285.00', '$1285'],
  ['186,40 €', '€186.40'],
  ['$165', '165 dólares'],
  ['12,000 BTU', '12.000 BTU'],
  ['12,000 BTU', '12 000 BTU'],
  ['$1,285.00', '1 285,00 $'],
  ['$12,500,000', '$12.500.000'],
  ['0,125 mm', '0.125 mm'],
  ['about .5 psi', 'about 0.5 PSI'],
  ['4500W', '4,500 W'],
  ['2,5mm2', '2.5 mm²'],
  ['35 \u00b5F', '35 uF'],
  ['120°F', '120 °F'],
  ['21%', '21 %'],
  ["47'", '47 feet'],
  ['40gal', '40 galones'],
  ['3 ton', 'a 3-ton unit'],
  ['1-1/2"', '1 1/2 pulgadas'],
  ['1-1/2"', '1½”'],
  ['10x12', '10 x 12'],
  ['8:30', '08:30'],
  ['$2,800-$3,400', 'between $2,800 and $3,400'],
  ['$2,800 -$3,400', '$2,800 to $3,400'],
  ['-2 flex lines', '2 flex lines'],
  ['r410a', 'R-410A'],
  ['cal.12', 'calibre 12'],
  ['WO#5583', 'work order 5583.'],
  ['512-555-0177', '(512) 555-0177'],
])('%s and %s are the same value', (sourceText, resultText) => {
  expect(findChangedValues(sourceText, resultText)).toEqual(NO_CHANGES);
});

test.each([
  ['$1,250', '$1.25'],
  ['0.8 µA', '8 µA'],
  ['30mA', '30 A'],
  ['25 ft', '25 m'],
  ['120°F', '120°C'],
  ['$50', '50%'],
  ['$165', '165 €'],
  ['3/4', '4/3'],
  ['1-1/2"', '1/2"'],
  ['8:30', '8:03'],
  ['-5°F', '5°F'],
  ['2B', '2D'],
  ['3ºB', '3ºD'],
  ['E003', 'E03'],
  ['XG40T06EC36U1', 'XG40T06EC36U0'],
  ['512-555-0177', '512-555-0717'],
])('%s and %s are different values', (sourceValue, resultValue) => {
  expect(findChangedValues(`it was ${sourceValue}.`, `It was ${resultValue}.`)).toEqual({
    missing: [sourceValue],
    added: [resultValue],
  });
});

describe.each(notes)('field note $id', ({ text, mustPreserve }) => {
  const labelledValues = mustPreserve.filter((value) => /\d/.test(value));

  test('a rewrite of its labelled values adds nothing', () => {
    expect(findChangedValues(text, labelledValues.join('; ')).added).toEqual([]);
  });

  test('a wrong digit in any labelled value is reported', () => {
    const unreportedValues = labelledValues.filter((value) => {
      const wrongValue = value.replace(/\d/, (digit) => `${digit}7`);
      const { added } = findChangedValues(
        text,
        text.replace(value, () => wrongValue)
      );
      return added.length !== 1;
    });

    expect(unreportedValues).toEqual([]);
  });

  test('the loss of any labelled value is reported', () => {
    const unreportedValues = labelledValues.filter(
      (value) => findChangedValues(text, text.replace(value, '')).missing.length === 0
    );

    expect(unreportedValues).toEqual([]);
  });
});

describe('properties', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0159 .,-/:$%"½AxmB\n') });
  const centsArbitrary = fc.integer({ min: 0, max: 999_999_999 });
  const localeArbitrary = fc.constantFrom('en-US', 'es-MX', 'es-ES', 'es-CO', 'es-CR');

  function formatPrice(cents: number, locale: string) {
    return `$${(cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 })}`;
  }

  test('a text does not differ from itself', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(findChangedValues(text, text)).toEqual(NO_CHANGES);
      })
    );
  });

  test('swapping the texts swaps missing and added', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (firstText, secondText) => {
        const { missing, added } = findChangedValues(firstText, secondText);

        expect(findChangedValues(secondText, firstText)).toEqual({
          missing: added,
          added: missing,
        });
      })
    );
  });

  test("a price is the same in every region's format", () => {
    fc.assert(
      fc.property(centsArbitrary, localeArbitrary, localeArbitrary, (cents, first, second) => {
        const changes = findChangedValues(formatPrice(cents, first), formatPrice(cents, second));

        expect(changes).toEqual(NO_CHANGES);
      })
    );
  });

  test("a different price is reported in every region's format", () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(centsArbitrary, { minLength: 2, maxLength: 2 }),
        localeArbitrary,
        localeArbitrary,
        ([sourceCents, resultCents], sourceLocale, resultLocale) => {
          const sourcePrice = formatPrice(sourceCents, sourceLocale);
          const resultPrice = formatPrice(resultCents, resultLocale);

          expect(findChangedValues(sourcePrice, resultPrice)).toEqual({
            missing: [sourcePrice],
            added: [resultPrice],
          });
        }
      )
    );
  });
});
