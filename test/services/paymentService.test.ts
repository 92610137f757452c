import { deletePayment, recordPayment, updatePayment } from '~/services/paymentService';
import { buildJob, buildPayment } from '~/test/support/builders';
import { createServicesWithJob } from '~/test/support/pricingServices';

test('a payment on a completed job adds to the amount paid', async () => {
  const services = createServicesWithJob({
    job: buildJob({ status: 'completed' }),
    payments: [buildPayment({ amount: '100.10' })],
  });

  await recordPayment(services, 'job-1', buildPayment({ amount: '200.2' }));

  expect(services.repository.getRecords().jobs[0].amountPaid).toBe('300.30');
});

test('a payment of zero is refused', async () => {
  const result = recordPayment(createServicesWithJob(), 'job-1', buildPayment({ amount: '0.00' }));

  await expect(result).rejects.toMatchObject({ translationKey: 'pricing.errors.zero' });
});

test('a backdated payment is listed before later ones', async () => {
  const services = createServicesWithJob({ payments: [buildPayment({ paidOn: '2027-01-08' })] });

  await recordPayment(services, 'job-1', buildPayment({ paidOn: '2026-12-30' }));

  const { payments } = await services.repository.readJobDetails('job-1');
  expect(payments.map((payment) => payment.paidOn)).toEqual(['2026-12-30', '2027-01-08']);
});

test('correcting a payment’s date moves its amount to that month', async () => {
  const services = createServicesWithJob({ payments: [buildPayment({ paidOn: '2027-01-08' })] });

  await updatePayment(services, 'job-1', 'payment-1', buildPayment({ paidOn: '2026-12-30' }));

  expect(services.repository.getRecords().jobs[0].paidByMonth).toEqual({ '2026-12': '100.00' });
});

test('deleting a payment leaves the others', async () => {
  const services = createServicesWithJob({
    payments: [
      buildPayment({ id: 'a', amount: '10.00' }),
      buildPayment({ id: 'b', amount: '5.00' }),
    ],
  });

  await deletePayment(services, 'job-1', 'a');

  expect(services.repository.getRecords().jobs[0].amountPaid).toBe('5.00');
});
