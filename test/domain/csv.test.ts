import * as fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsv } from '~/domain/csv';

function readBack(text: string, decimalSeparator: '.' | ',' = '.') {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return Papa.parse<string[]>(formatCsv([['first', text]], decimalSeparator), {
    delimiter,
    newline: '\r\n',
  }).data[0]?.[1];
}

test('starts with a byte order mark, so that Excel reads accents', () => {
  expect(formatCsv([['Peña']], '.')).toBe('\uFEFFPeña\r\n');
});

test('separates with semicolons where the decimal separator is a comma', () => {
  expect(formatCsv([['v1.5', { decimal: '1234.50' }]], ',')).toBe('\uFEFFv1.5;1234,50\r\n');
});

test.each([
  '=1+1',
  '+52 55 5555 0100',
  '-5 fittings',
  '@home',
  '=1+1\nsecond line',
  '02134',
  '5215555550100',
  '1/2',
  '3-4-27',
])('marks %j as text', (text) => {
  expect(readBack(text)).toBe(`'${text}`);
});

test.each(['78209', '210-555-0142', '2027-01-08', '1/2" valve', 'a = b'])(
  'leaves %j as it is',
  (text) => {
    expect(readBack(text)).toBe(text);
  }
);

test('any text reads back unchanged, apart from that mark', () => {
  const unit = fc.constantFrom(...'a1ñ ,;"\'=\n\r\t');
  fc.assert(
    fc.property(fc.string({ unit }), fc.constantFrom('.', ','), (text, decimalSeparator) => {
      expect([text, `'${text}`]).toContain(readBack(text, decimalSeparator));
    })
  );
});
