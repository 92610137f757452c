import Big from 'big.js';
import * as fc from 'fast-check';

import {
  DECIMAL_LIMITS,
  type DecimalFieldType,
  type DecimalSeparator,
  formatDecimalInput,
  parseDecimalInput,
} from '~/domain/decimalInput';
import { decimalSchema } from '~/types/scalars';

type Case = [text: string, DecimalFieldType, DecimalSeparator, expected: string];

const optionsArbitrary = fc.record({
  fieldType: fc.constantFrom<DecimalFieldType>('quantity', 'unitPrice', 'amount', 'percent'),
  decimalSeparator: fc.constantFrom<DecimalSeparator>('.', ','),
});

function createValueArbitrary(fieldType: DecimalFieldType) {
  const { maxFractionDigits, maxValue } = DECIMAL_LIMITS[fieldType];
  const scale = 10 ** maxFractionDigits;
  return fc
    .bigInt({ min: 1n, max: BigInt(maxValue) * BigInt(scale) })
    .map((units) => new Big(units.toString()).div(scale).toFixed());
}

test.each<Case>([
  ['2,5', 'quantity', ',', '2.5'],
  ['2,5', 'quantity', '.', '2.5'],
  ['38,40', 'unitPrice', ',', '38.40'],
  ['38,40', 'unitPrice', '.', '38.40'],
  ['38.40', 'unitPrice', '.', '38.40'],
  ['38.40', 'unitPrice', ',', '38.40'],
])('decimal-comma: reads %j as a %s in a %j region as %s', (text, fieldType, separator, value) => {
  const result = parseDecimalInput(text, { fieldType, decimalSeparator: separator });

  expect(result).toEqual({ ok: true, value });
});

test.each<Case>([
  [' 12 ', 'quantity', '.', '12'],
  ['.5', 'quantity', '.', '0.5'],
  ['5.', 'quantity', '.', '5'],
  ['007', 'quantity', '.', '7'],
  ['99999', 'quantity', '.', '99999'],
  ['0', 'unitPrice', '.', '0'],
  ['$1,234.50', 'amount', ',', '1234.50'],
  ['1.234,50\u00a0€', 'amount', '.', '1234.50'],
  ['1\u202f234,50', 'amount', '.', '1234.50'],
  ['US$ 80', 'amount', '.', '80'],
  ['USD 80', 'amount', '.', '80'],
  ['S/ 80', 'amount', '.', '80'],
  ['$.50', 'amount', '.', '0.50'],
  ['1.234.567', 'unitPrice', '.', '1234567'],
  ['8,875 %', 'percent', '.', '8.875'],
  ['1,250', 'unitPrice', '.', '1250'],
  ['1,250', 'unitPrice', ',', '1.250'],
  ['1.250', 'amount', ',', '1250'],
  ['1,250', 'quantity', ',', '1.250'],
  ['0,125', 'quantity', '.', '0.125'],
  ['1234,567', 'quantity', '.', '1234.567'],
])('reads %j as a %s in a %j region as %s', (text, fieldType, decimalSeparator, value) => {
  const result = parseDecimalInput(text, { fieldType, decimalSeparator });

  expect(result).toEqual({ ok: true, value });
});

test.each<Case>([
  ['  ', 'amount', '.', 'empty'],
  ['$', 'amount', '.', 'notANumber'],
  ['.', 'amount', '.', 'notANumber'],
  ['1e3', 'amount', '.', 'notANumber'],
  ['5K$', 'amount', '.', 'notANumber'],
  ['50¢', 'amount', '.', 'notANumber'],
  ['10%', 'amount', '.', 'notANumber'],
  ['$10', 'percent', '.', 'notANumber'],
  ['1/2', 'quantity', '.', 'notANumber'],
  ['-5', 'quantity', '.', 'negative'],
  ['-$5', 'amount', '.', 'negative'],
  ['$−5', 'amount', '.', 'negative'],
  ['(5.00)', 'amount', '.', 'negative'],
  ['1 5', 'quantity', '.', 'invalidGrouping'],
  ['1,2,3', 'amount', '.', 'invalidGrouping'],
  ['12,34.50', 'amount', '.', 'invalidGrouping'],
  ['1.234,567,890', 'amount', '.', 'invalidGrouping'],
  ['1. 5', 'amount', '.', 'invalidGrouping'],
  ['1,250', 'quantity', '.', 'ambiguous'],
  ['1.250', 'quantity', ',', 'ambiguous'],
  ['1.2345', 'quantity', '.', 'tooManyFractionDigits'],
  ['1.23456', 'unitPrice', '.', 'tooManyFractionDigits'],
  ['10.000', 'amount', '.', 'tooManyFractionDigits'],
  ['0.000', 'quantity', '.', 'zero'],
  ['99999.001', 'quantity', '.', 'tooLarge'],
  ['9999999.01', 'unitPrice', '.', 'tooLarge'],
  ['100.0001', 'percent', '.', 'tooLarge'],
])('refuses %j as a %s in a %j region: %s', (text, fieldType, decimalSeparator, errorCode) => {
  const result = parseDecimalInput(text, { fieldType, decimalSeparator });

  expect(result).toEqual({ ok: false, errorCode });
});

test.each<Case>([
  ['1250', 'amount', '.', '1250.00'],
  ['38.4', 'unitPrice', ',', '38,40'],
  ['0.1250', 'unitPrice', '.', '0.125'],
  ['2.000', 'quantity', '.', '2'],
])('formats %j as a %s in a %j region as %s', (value, fieldType, decimalSeparator, text) => {
  expect(formatDecimalInput(value, { fieldType, decimalSeparator })).toBe(text);
});

test('a formatted value parses back to the same number', () => {
  const caseArbitrary = optionsArbitrary.chain((options) =>
    fc.tuple(createValueArbitrary(options.fieldType), fc.constant(options))
  );

  fc.assert(
    fc.property(caseArbitrary, ([value, options]) => {
      const result = parseDecimalInput(formatDecimalInput(value, options), options);

      expect(result.ok && new Big(result.value).toFixed()).toBe(value);
    }),
    { numRuns: 1_000 }
  );
});

test('an amount pasted from any region has the same value in every region', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 999_999_999 }),
      fc.constantFrom('en-US', 'es-MX', 'es-ES', 'es-AR', 'es-CR', 'de-DE'),
      fc.constantFrom('USD', 'EUR'),
      fc.constantFrom<DecimalSeparator>('.', ','),
      (cents, locale, currency, decimalSeparator) => {
        const text = (cents / 100).toLocaleString(locale, { style: 'currency', currency });

        const result = parseDecimalInput(text, { fieldType: 'amount', decimalSeparator });

        expect(result).toEqual({ ok: true, value: (cents / 100).toFixed(2) });
      }
    ),
    { numRuns: 500 }
  );
});

test('accepted text gives a storable decimal with the digits that were typed', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0011259.,, $%-'), maxLength: 9 });
  const getDigits = (text: string) => text.replace(/\D/g, '').replace(/^0+/, '');

  fc.assert(
    fc.property(textArbitrary, optionsArbitrary, (text, options) => {
      const result = parseDecimalInput(text, options);
      fc.pre(result.ok);

      expect(getDigits(decimalSchema.parse(result.value))).toBe(getDigits(text));
    }),
    { numRuns: 1_000 }
  );
});
