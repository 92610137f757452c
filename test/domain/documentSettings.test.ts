import {
  applyDocumentSettings,
  createDocumentSettingsSchema,
  listRaisedNumbers,
  toDocumentSettingsInput,
  type DocumentSettingsInput,
} from '~/domain/documentSettings';
import { parseInput } from '~/domain/fieldSchemas';
import { buildProfile } from '~/test/support/builders';

const profile = buildProfile({ nextInvoiceNo: 8, paymentTermDays: 15 });

function parseSettings(changes: Partial<DocumentSettingsInput>) {
  const input = { ...toDocumentSettingsInput(profile), ...changes };
  return parseInput(createDocumentSettingsSchema(profile), input);
}

test('unedited settings leave the profile as it is', () => {
  expect(applyDocumentSettings(profile, parseSettings({}))).toEqual(profile);
});

test.each([
  [{ nextInvoiceNo: ' 0120 ' }, { nextInvoiceNo: 120 }],
  [{ paymentTermDays: '' }, { paymentTermDays: null }],
  [{ paymentTermDays: '0' }, { paymentTermDays: 0 }],
  [{ invoicePrefix: ' F/27/ ' }, { invoicePrefix: 'F/27/' }],
])('reads %j as %j', (changes, expected) => {
  expect(applyDocumentSettings(profile, parseSettings(changes))).toMatchObject(expected);
});

test.each([
  [{ nextInvoiceNo: '7' }, 'numberLowered'],
  [{ nextInvoiceNo: '' }, 'invalidNumber'],
  [{ nextInvoiceNo: '1,000' }, 'invalidNumber'],
  [{ nextEstimateNo: '1000000000' }, 'invalidNumber'],
  [{ paymentTermDays: '-1' }, 'invalidDayCount'],
  [{ estimateValidityDays: '366' }, 'invalidDayCount'],
])('refuses %j as %s', (changes, errorName) => {
  expect(() => parseSettings(changes)).toThrow(errorName);
});

test('refuses a legal notice that cannot fit on page one', () => {
  expect(() => parseSettings({ legalNotice: 'x'.repeat(1_001) })).toThrow('tooLong');
});

test('lists only the numbers that are raised', () => {
  const input = parseSettings({ nextInvoiceNo: '120', estimatePrefix: 'Q-' });

  expect(listRaisedNumbers(profile, input)).toEqual(['INV-0120']);
});
