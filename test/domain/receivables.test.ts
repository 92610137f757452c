/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  calculatePeriodTotals,
  countDaysUntilDue,
  findReceivables,
  isOverdue,
  sortByDueDate,
  sumAmountsDue,
} from '~/domain/receivables';
import { buildJob } from '~/test/support/builders';
import type { Job } from '~/types/job';
import { addCalendarDays, toCalendarDate } from '~/utils/calendarDate';

declare function setTimeZone(timeZone: string): void;

function buildInvoicedJob(invoice: Partial<Job['invoice']>, overrides: Partial<Job> = {}) {
  const defaults = { number: 'INV-0001', total: '100.00', issueDate: '2027-01-08', dueDate: null };
  return buildJob({ invoice: { ...defaults, ...invoice }, ...overrides });
}

function buildReceivable(dueDate: string | null) {
  return findReceivables([buildInvoicedJob({ dueDate })])[0];
}

describe('amounts owed', () => {
  test('a job without a saved invoice owes nothing', () => {
    expect(findReceivables([buildJob({ total: '450.00' })])).toEqual([]);
  });

  test.each(['100.00', '120.00'])('an invoice of 100.00 with %s paid is settled', (amountPaid) => {
    expect(findReceivables([buildInvoicedJob({}, { amountPaid })])).toEqual([]);
  });

  test('the amount due follows the saved invoice, not later edits to the job', () => {
    const job = buildInvoicedJob({ total: '175.37' }, { total: '300.00', amountPaid: '100.00' });

    expect(findReceivables([job])[0].amountDue).toBe('75.37');
  });

  test('amounts in different currencies are not added', () => {
    const receivables = findReceivables([
      buildInvoicedJob({ total: '100.10' }),
      buildInvoicedJob({ total: '900.00' }, { currency: 'MXN' }),
      buildInvoicedJob({ total: '200.20' }),
    ]);

    expect(sumAmountsDue(receivables)).toEqual([
      { currency: 'MXN', amount: '900.00' },
      { currency: 'USD', amount: '300.30' },
    ]);
  });

  test('the most overdue invoice comes first, and those without a due date last', () => {
    const receivables = findReceivables([
      buildInvoicedJob({ number: 'undated, newer', issueDate: '2027-01-05' }),
      buildInvoicedJob({ number: 'February', dueDate: '2027-02-01' }),
      buildInvoicedJob({ number: 'undated, older', issueDate: '2026-10-05' }),
      buildInvoicedJob({ number: 'December', dueDate: '2026-12-01' }),
    ]);

    const numbers = sortByDueDate(receivables).map(({ invoice }) => invoice.number);

    expect(numbers).toEqual(['December', 'February', 'undated, older', 'undated, newer']);
  });
});

describe('period totals', () => {
  const jobs = [
    buildInvoicedJob(
      { total: '500.00', issueDate: '2026-12-31' },
      { paidByMonth: { '2026-12': '200.00', '2027-01': '300.00' } }
    ),
    buildInvoicedJob({ total: '80.00', issueDate: '2027-01-31' }),
    buildInvoicedJob({ total: '40.00', issueDate: '2027-02-01' }),
    buildJob({ paidByMonth: { '2027-02': '25.00' } }),
  ];

  test.each([
    ['2027-01', '80.00', '300.00'],
    ['2027', '120.00', '325.00'],
  ])('%s has %s invoiced and %s collected', (period, invoiced, collected) => {
    expect(calculatePeriodTotals(jobs, period)).toEqual({
      invoiced: [{ currency: 'USD', amount: invoiced }],
      collected: [{ currency: 'USD', amount: collected }],
    });
  });
});

describe('due dates', () => {
  test('an invoice without a due date is never overdue', () => {
    expect(isOverdue(buildReceivable(null), '2030-01-01')).toBe(false);
  });

  test('at 23:30 in Los Angeles an invoice due that day is not overdue', () => {
    setTimeZone('America/Los_Angeles');
    const today = toCalendarDate(new Date('2027-01-01T07:30:00Z'));

    expect(isOverdue(buildReceivable('2026-12-31'), today)).toBe(false);
  });

  test('at 00:30 in Madrid an invoice due the day before is overdue', () => {
    setTimeZone('Europe/Madrid');
    const today = toCalendarDate(new Date('2026-12-31T23:30:00Z'));

    expect(isOverdue(buildReceivable('2026-12-31'), today)).toBe(true);
  });

  // Santiago changes its clocks at midnight, so 5 September 2027 has no 00:00.
  describe.each([
    ['America/Los_Angeles', '2027-03-01', '2027-03-31'],
    ['America/Los_Angeles', '2027-10-31', '2027-11-30'],
    ['Europe/Madrid', '2027-03-15', '2027-04-14'],
    ['Europe/Madrid', '2027-10-15', '2027-11-14'],
    ['America/Santiago', '2027-08-06', '2027-09-05'],
  ])('across the daylight saving change in %s from %s to %s', (timeZone, startDate, endDate) => {
    beforeEach(() => setTimeZone(timeZone));

    test('a 30-day term ends on the right date', () => {
      expect(addCalendarDays(startDate, 30)).toBe(endDate);
    });

    test('an invoice is overdue by whole days', () => {
      expect(countDaysUntilDue(buildReceivable(startDate), endDate)).toBe(-30);
    });
  });
});
