import {
  advanceDocumentCounter,
  formatDocumentNumber,
  raiseDocumentCounters,
} from '~/domain/documentNumber';
import { buildProfile } from '~/test/support/builders';

test.each([
  ['INV-', 7, 'INV-0007'],
  ['F/27/', 9, 'F/27/0009'],
  ['', 12, '0012'],
  ['INV-', 10_000, 'INV-10000'],
])('formats prefix "%s" and number %i as %s', (prefix, sequenceNumber, expected) => {
  expect(formatDocumentNumber(prefix, sequenceNumber)).toBe(expected);
});

test('advances only the counter of the given kind', () => {
  const profile = buildProfile({ nextEstimateNo: 3, nextInvoiceNo: 8 });

  expect(advanceDocumentCounter(profile, 'invoice')).toMatchObject({
    nextEstimateNo: 3,
    nextInvoiceNo: 9,
  });
});

test('keeps the higher value of each counter', () => {
  const profile = buildProfile({ nextEstimateNo: 3, nextInvoiceNo: 8 });

  expect(raiseDocumentCounters(profile, { nextEstimateNo: 5, nextInvoiceNo: 2 })).toMatchObject({
    nextEstimateNo: 5,
    nextInvoiceNo: 8,
  });
});
