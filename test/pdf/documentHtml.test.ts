import { assert, asyncProperty, string } from 'fast-check';

import {
  buildCustomerFields,
  buildJob,
  buildWritingDraft,
  buildLineItem,
  buildPayment,
} from '~/test/support/builders';
import { createDocumentServices, printHtml, printText } from '~/test/support/documentServices';

const PRICED_JOB = {
  job: buildJob({ discountType: 'percent', discountValue: '10', taxRatePct: '8.25' }),
  lineItems: [
    buildLineItem({ quantity: '2' }),
    buildLineItem({ kind: 'labor', description: 'Replace and test', unitPrice: '80.00' }),
  ],
};

describe('invoice', () => {
  test('prints each line with its kind, quantity, unit price and amount', async () => {
    expect(await printText(createDocumentServices(PRICED_JOB))).toContain(
      'Heating element Part 2 $50.00 $100.00 Replace and test Labor 1 $80.00 $80.00'
    );
  });

  test('prints the totals', async () => {
    expect(await printText(createDocumentServices(PRICED_JOB))).toContain(
      'Subtotal $180.00 Discount (10%) −$18.00 Tax (8.25%) $13.37 Total $175.37 Amount due $175.37'
    );
  });

  test('lists the payments', async () => {
    const payments = [
      buildPayment({ amount: '100.00', method: 'cash', paidOn: '2027-01-08' }),
      buildPayment({ amount: '20.00', method: 'check', paidOn: '2027-01-09' }),
    ];

    expect(await printText(createDocumentServices({ ...PRICED_JOB, payments }))).toContain(
      'Paid Jan 8, 2027, cash −$100.00 Paid Jan 9, 2027, check −$20.00 Amount due $55.37'
    );
  });

  test.each([
    ['20.00', 'Amount due $30.00 Partially paid'],
    ['50.00', 'Amount due $0.00 Paid in full'],
    ['60.00', 'Amount due $0.00 Credit in your favor $10.00'],
  ])('with %s of 50.00 paid prints "%s"', async (amount, expected) => {
    const services = createDocumentServices({ payments: [buildPayment({ amount })] });

    expect(await printText(services)).toContain(expected);
  });

  test('marks an untaxed line and prints the taxable amount', async () => {
    const services = createDocumentServices({
      job: buildJob({ taxRatePct: '8.25' }),
      lineItems: [
        buildLineItem({ unitPrice: '400' }),
        buildLineItem({ kind: 'labor', unitPrice: '300', isTaxable: false }),
      ],
    });

    expect(await printText(services)).toContain(
      'Labor · Not taxed 1 $300.00 $300.00 Subtotal $700.00 Taxable amount $400.00 Tax (8.25%) $33.00'
    );
  });

  test('prints both addresses when the bill goes elsewhere', async () => {
    const customerSnapshot = buildCustomerFields({ billingAddress: 'PO Box 9', phone: '' });

    expect(
      await printText(createDocumentServices({ job: buildJob({ customerSnapshot }) }))
    ).toContain('Bill to Ana Ruiz PO Box 9 Service address 18 Alder Court San Antonio, TX 78209');
  });

  test.each([
    [{ licenseNumber: 'M-123' }, 'License M-123'],
    [{ taxId: '74-1234567' }, 'Tax ID 74-1234567'],
    [{ taxLabel: 'IVA' }, 'IVA (0%)'],
    [{ paymentInstructions: 'By check.' }, 'How to pay By check.'],
    [{ terms: '90-day warranty.' }, 'Terms 90-day warranty.'],
    [{ legalNotice: 'Regulated by the board.' }, 'Regulated by the board.'],
    [{ paymentTermDays: 15 }, 'Due January 25, 2027'],
  ])('prints the profile setting %j', async (profile, expected) => {
    expect(await printText(createDocumentServices({}, profile))).toContain(expected);
  });

  test('prints no label for a setting that is empty', async () => {
    expect(await printText(createDocumentServices())).not.toMatch(
      /License|Tax ID|How to pay|Terms|Due |Service date|Discount/
    );
  });

  test('prints Spanish words with the numbers of the region', async () => {
    expect(await printText(createDocumentServices(), { language: 'es' })).toContain(
      'Fecha de emisión 10 de enero de 2027 Saldo pendiente $50.00 Plomería'
    );
  });
});

test('an estimate prints its deposit and no payments', async () => {
  const services = createDocumentServices({
    job: buildJob({ depositAmount: '20' }),
    payments: [buildPayment()],
  });

  expect(await printText(services, { kind: 'estimate' })).toMatch(
    /Total \$50\.00 Deposit requested \$20\.00 $/
  );
});

describe('notes', () => {
  const notes = 'Gate code 4471';

  test.each([
    { kind: 'report', includeNotesInReport: true, isPrinted: true },
    { kind: 'report', includeNotesInReport: false, isPrinted: false },
    { kind: 'report', includeNotesInReport: null, isPrinted: false },
    { kind: 'estimate', includeNotesInReport: true, isPrinted: false },
    { kind: 'invoice', includeNotesInReport: true, isPrinted: false },
  ] as const)(
    'in a $kind with the answer $includeNotesInReport are printed: $isPrinted',
    async ({ kind, includeNotesInReport, isPrinted }) => {
      const services = createDocumentServices({ job: buildJob({ notes, includeNotesInReport }) });

      expect((await printHtml(services, { kind })).includes(notes)).toBe(isPrinted);
    }
  );

  test('the latest report draft replaces the notes and every other draft', async () => {
    const services = createDocumentServices({
      job: buildJob({ notes, includeNotesInReport: true }),
      writingDrafts: [
        buildWritingDraft({ body: 'Second report', createdAt: '2027-01-09T10:00:00.000Z' }),
        buildWritingDraft({ body: 'First report' }),
        buildWritingDraft({
          body: 'Message',
          kind: 'message',
          createdAt: '2027-01-09T11:00:00.000Z',
        }),
      ],
    });

    expect(await printText(services, { kind: 'report' })).toMatch(
      /No hot water\. Work summary Second report $/
    );
  });
});

test('html-in-text: no typed text adds or removes a tag', async () => {
  async function countTags(text: string) {
    const customerSnapshot = buildCustomerFields({ name: text, taxId: text, billingAddress: text });
    const services = createDocumentServices(
      {
        job: buildJob({ customerSnapshot, trade: text, serviceType: text, workDetails: text }),
        lineItems: [buildLineItem({ description: text })],
      },
      { name: text, invoicePrefix: text, taxLabel: text, terms: text, legalNotice: text }
    );
    return (await printHtml(services)).split('<').length;
  }
  const expected = await countTags('plain');

  await assert(
    asyncProperty(string(), async (text) => {
      expect(await countTags(`</style><b>${text}`)).toBe(expected);
    }),
    { numRuns: 30 }
  );
});

test('quotes the business name in the page footer rule', async () => {
  const services = createDocumentServices({}, { name: 'The "A\\C" Co' });

  expect(await printHtml(services)).toContain('content: "The \\22 A\\5c C\\22  Co · INV-0001"');
});
