import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '~/test/fakes/fakeServices';
import {
  buildCustomer,
  buildCustomerFields,
  buildJob,
  buildJobDetails,
  buildLineItem,
  buildPayment,
  buildProfile,
} from '~/test/support/builders';
import { buildInvoicedJobDetails } from '~/test/support/invoicedJob';
import { advanceTime, press, renderApp, typeText } from '~/test/support/renderApp';
import type { JobPayment } from '~/types/jobPayment';

async function renderPricingTab(total: string, payments: JobPayment[] = []) {
  const details = buildJobDetails({ lineItems: [buildLineItem({ unitPrice: total })], payments });
  const services = createFakeServices({ seed: { profile: buildProfile(), jobDetails: [details] } });
  await renderApp(services, '/jobs/job-1?tab=pricing');
  return services;
}

async function readPayments({ repository }: FakeServices) {
  return (await repository.readJobDetails('job-1')).payments;
}

async function recordPayment(amount: string) {
  await press('Record payment');
  await typeText('Amount received', amount);
  await press('Save payment');
}

describe('recording payments', () => {
  test('acceptance check 5: 100 and then 75.37 take 175.37 from Partial to Paid', async () => {
    await renderPricingTab('175.37');

    await recordPayment('100');
    expect(screen.getByLabelText('Amount due, $75.37, Partial')).toBeOnTheScreen();

    await recordPayment('75.37');
    expect(screen.getByLabelText('Amount due, $0.00, Paid')).toBeOnTheScreen();
  });

  test('double-submit: two taps on Save payment record one payment', async () => {
    await renderPricingTab('150.00');
    await press('Record payment');
    await typeText('Amount received', '60.00');

    const saveButton = screen.getByRole('button', { name: 'Save payment' });
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(screen.getByLabelText('Amount due, $90.00, Partial')).toBeOnTheScreen();
  });

  test('two taps record the rest as paid in full', async () => {
    const services = await renderPricingTab('175.37', [buildPayment({ amount: '100.00' })]);

    await press('Record payment');
    await press('Paid in full');

    expect((await readPayments(services))[1]).toMatchObject({
      amount: '75.37',
      paidOn: '2027-01-10',
    });
  });

  test('an overpayment is not recorded without confirmation', async () => {
    const services = await renderPricingTab('175.37');

    await recordPayment('200');
    await press('Cancel');

    expect(await readPayments(services)).toEqual([]);
  });

  test('a confirmed overpayment shows the credit', async () => {
    await renderPricingTab('175.37');

    await recordPayment('200');
    await press('Save anyway');

    expect(screen.getByText('Overpaid: the customer has a credit of $24.63.')).toBeOnTheScreen();
  });

  test('a payment’s amount, date and note can be corrected', async () => {
    const services = await renderPricingTab('175.37', [buildPayment({ amount: '10.00' })]);

    await press(/^Cash/);
    await typeText('Amount received', '175.37');
    await typeText('Note', 'Left with the tenant');
    await press(/^Date/);
    act(() => services.datePicker.pickDate('2027-01-05'));
    await press('Save payment');

    expect(await readPayments(services)).toMatchObject([
      { amount: '175.37', paidOn: '2027-01-05', note: 'Left with the tenant' },
    ]);
  });

  test('a payment is deleted after confirmation', async () => {
    await renderPricingTab('175.37', [buildPayment()]);

    await press(/^Cash/);
    await press('Delete payment');
    await press('Delete');

    expect(screen.getByLabelText('Amount due, $175.37, Unpaid')).toBeOnTheScreen();
  });
});

describe('who owes what', () => {
  const anaInvoice = buildInvoicedJobDetails(
    buildJob({ customerId: 'customer-1' }),
    { number: 'INV-0002', total: '175.37', issueDate: '2027-01-08', dueDate: '2027-01-23' },
    [buildPayment({ amount: '100.00' })]
  );
  const tomInvoice = buildInvoicedJobDetails(
    buildJob({ id: 'job-2', customerSnapshot: buildCustomerFields({ name: 'Tom Lee' }) }),
    { number: 'INV-0001', total: '450.00', issueDate: '2026-12-14', dueDate: '2026-12-29' }
  );

  async function renderInvoices(url: string, jobDetails = [anaInvoice, tomInvoice]) {
    const services = createFakeServices({
      seed: { profile: buildProfile(), customers: [buildCustomer()], jobDetails },
    });
    await renderApp(services, url);
    return services;
  }

  test('the summary card is hidden when nothing is owed', async () => {
    await renderInvoices('/', [buildJobDetails({ lineItems: [buildLineItem()] })]);

    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
    expect(screen.queryByText('Owed to you')).toBeNull();
  });

  test('the summary card opens the open invoices, most overdue first', async () => {
    await renderInvoices('/');

    await press('Owed to you, $525.37, 2 invoices, 1 overdue');

    const rows = screen.getAllByRole('button', { name: /\$.*INV-/ });
    expect(rows[0]).toHaveAccessibleName('Tom Lee, $450.00, INV-0001, 12 days overdue');
    expect(rows[1]).toHaveAccessibleName('Ana Ruiz, $75.37, INV-0002, Due in 13 days');
  });

  test('the tiles show what was invoiced and collected this month', async () => {
    await renderInvoices('/receivables');

    expect(screen.getByLabelText('This month, Invoiced, $175.37')).toBeOnTheScreen();
    expect(screen.getByLabelText('This month, Collected, $100.00')).toBeOnTheScreen();
  });

  test('an invoice that is paid from its row leaves the list', async () => {
    await renderInvoices('/receivables');

    await press('Record payment, Tom Lee, INV-0001');
    await press('Paid in full');

    expect(screen.getByLabelText('Owed to you, $75.37, 1 invoice')).toBeOnTheScreen();
    expect(screen.queryByText('Tom Lee')).toBeNull();
  });

  test('a reminder can be shared in the other language', async () => {
    const services = await renderInvoices('/receivables');

    await press('Remind, Tom Lee, INV-0001');
    await press('Español', 'radio');
    await press('Share');

    expect(services.shareSheet.sharedTexts).toEqual([
      'Hola, Tom Lee:\n\n' +
        'Le recordamos que la factura INV-0001 tiene un saldo pendiente de $450.00. ' +
        'Venció el 29 de diciembre de 2026. ' +
        'Si ya realizó el pago, por favor ignore este mensaje.\n\n' +
        'Gracias,\nMontoya Plumbing',
    ]);
  });

  test('an edited reminder survives switching the language', async () => {
    const services = await renderInvoices('/receivables');

    await press('Remind, Tom Lee, INV-0001');
    await typeText('Message', 'Tom, can I pick up the check on Friday?');
    await press('Español', 'radio');
    await press('English', 'radio');
    await press('Share');

    expect(services.shareSheet.sharedTexts).toEqual(['Tom, can I pick up the check on Friday?']);
  });

  test('a customer’s screen shows only their balance', async () => {
    await renderInvoices('/customers/customer-1');

    expect(screen.getByLabelText('Balance due, $75.37, 1 invoice')).toBeOnTheScreen();
  });
});
