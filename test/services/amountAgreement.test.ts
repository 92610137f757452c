import * as fc from 'fast-check';

import { getJobPaymentStatus } from '~/domain/jobSummary';
import { isPositive, ZERO_AMOUNT } from '~/domain/money';
import { calculateJobTotals, calculateTotals } from '~/domain/pricing';
import { formatTermsInput, parseValidTerms } from '~/domain/pricingTerms';
import { calculatePeriodTotals, findReceivables, sumAmountsDue } from '~/domain/receivables';
import { previewDocument, saveDocument } from '~/services/documentService';
import { deletePayment, recordPayment, updatePayment } from '~/services/paymentService';
import {
  addLineItem,
  deleteLineItem,
  moveLineItem,
  updateLineItem,
  updatePricingTerms,
} from '~/services/pricingService';
import {
  createPersistentServices,
  type FakeServices,
  restartServices,
} from '~/test/fakes/fakeServices';
import {
  buildJobDetails,
  buildLineItem,
  buildPayment,
  buildProfile,
} from '~/test/support/builders';
import {
  amountArbitrary,
  lineItemArbitrary,
  pricingTermsArbitrary,
} from '~/test/support/pricingArbitraries';
import { createNumberFormatter } from '~/utils/numberFormat';

const JOB_ID = 'job-1';
const { formatMoney } = createNumberFormatter('en-US');

const editArbitrary = fc.record({
  type: fc.constantFrom(
    ...(['addItem', 'updateItem', 'moveItem', 'deleteItem', 'setTerms', 'saveInvoice'] as const),
    ...(['addPayment', 'payInFull', 'updatePayment', 'deletePayment'] as const)
  ),
  index: fc.nat(),
  item: lineItemArbitrary,
  terms: pricingTermsArbitrary,
  payment: fc
    .record({ amount: amountArbitrary, paidOn: fc.constantFrom('2027-01-09', '2027-02-01') })
    .map(buildPayment),
});
type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function saveInvoice(services: FakeServices) {
  const preview = await previewDocument(services, JOB_ID, { kind: 'invoice', language: 'en' });
  return saveDocument(services, preview);
}

/** An edit that has nothing to apply to is skipped. One item is kept, which an invoice needs. */
async function applyEdit(services: FakeServices, { type, index, item, terms, payment }: Edit) {
  const details = await services.repository.readJobDetails(JOB_ID);
  const { lineItems, payments } = details;
  const itemId = lineItems[index % lineItems.length].id;
  const paymentId = payments[index % payments.length]?.id;
  const { amountDue } = calculateJobTotals(details);
  const edits = {
    addItem: () => addLineItem(services, JOB_ID, item),
    updateItem: () => updateLineItem(services, JOB_ID, itemId, item),
    moveItem: () => moveLineItem(services, JOB_ID, itemId, (index % 5) - 2),
    deleteItem: () => lineItems.length > 1 && deleteLineItem(services, JOB_ID, itemId),
    setTerms: () => updatePricingTerms(services, JOB_ID, { ...terms, depositAmount: '0' }),
    saveInvoice: () => saveInvoice(services),
    addPayment: () => recordPayment(services, JOB_ID, payment),
    payInFull: () =>
      isPositive(amountDue) && recordPayment(services, JOB_ID, { ...payment, amount: amountDue }),
    updatePayment: () => paymentId && updatePayment(services, JOB_ID, paymentId, payment),
    deletePayment: () => paymentId && deletePayment(services, JOB_ID, paymentId),
  };
  await edits[type]();
}

/** Returns the invoice's text with one space in place of each run of tags. */
async function readInvoiceText({ fileSystem, repository }: FakeServices, filePath: string) {
  const html = await fileSystem.readText(repository.getFileUri(filePath));
  return html.replace(/(\s*<[^>]*>\s*)+/g, ' ');
}

test('after any edits and a new invoice, the row, Pricing tab, invoice and summary agree', async () => {
  const property = fc.asyncProperty(
    fc.array(editArbitrary, { maxLength: 25, size: 'max' }),
    async (edits) => {
      const services = await createPersistentServices();
      await services.repository.commit(() => ({
        profile: buildProfile(),
        jobDetails: buildJobDetails({ lineItems: [buildLineItem()] }),
      }));
      for (const edit of edits) await applyEdit(services, edit);
      const invoice = await saveInvoice(services);

      const { repository } = await restartServices(services);
      const { jobs } = repository.getRecords();
      const details = await repository.readJobDetails(JOB_ID);
      const { total, amountPaid, amountDue, paymentStatus } = calculateJobTotals(details);
      const termsOnScreen = parseValidTerms(formatTermsInput(details.job, ','), ',');
      const pricingTab = calculateTotals({ ...details.job, ...details, ...termsOnScreen });
      const year = calculatePeriodTotals(jobs, '2027');
      const invoiceText = await readInvoiceText(services, invoice.filePath);

      expect(pricingTab).toMatchObject({ total, amountDue, paymentStatus });
      expect([jobs[0].total, getJobPaymentStatus(jobs[0])]).toEqual([total, paymentStatus]);
      expect(invoiceText).toContain(`Total ${formatMoney(total, 'USD')} `);
      expect(invoiceText).toContain(`Amount due ${formatMoney(amountDue, 'USD')} `);
      expect({
        owed: sumAmountsDue(findReceivables(jobs))[0]?.amount ?? ZERO_AMOUNT,
        invoiced: year.invoiced[0].amount,
        collected: year.collected[0]?.amount ?? ZERO_AMOUNT,
      }).toEqual({ owed: amountDue, invoiced: total, collected: amountPaid });
    }
  );

  await fc.assert(property, { numRuns: 60 });
});
