import { assert, property, string } from 'fast-check';

import { createSafeFileName } from '~/domain/fileName';

test.each([
  ['Invoice INV-0007 Ana Ruiz', 'Invoice INV-0007 Ana Ruiz.pdf'],
  ['Factura F/27/0009 Íñigo Peña', 'Factura F-27-0009 Íñigo Peña.pdf'],
  ['Report  Rivas\nand Sons Inc.', 'Report Rivas and Sons Inc.pdf'],
  ['../secret', '-secret.pdf'],
  ['...', '-.pdf'],
])('turns %j into %j', (baseName, expected) => {
  expect(createSafeFileName(baseName, 'pdf')).toBe(expected);
});

const anyText = string({ unit: 'binary', maxLength: 300, size: 'max' });

test('any text becomes one visible path segment that a URI can hold', () => {
  assert(
    property(anyText, (text) => {
      const fileName = createSafeFileName(text, 'pdf');

      expect(decodeURIComponent(encodeURIComponent(fileName))).toMatch(/^[^.][^/\\:#?%]*\.pdf$/);
    })
  );
});

test('any text fits the 255 bytes of a file name', () => {
  assert(
    property(anyText, (text) => {
      expect(Buffer.byteLength(createSafeFileName(text, 'pdf'))).toBeLessThanOrEqual(255);
    })
  );
});
