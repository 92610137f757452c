import { dateRangeSchema, findPeriod, getPeriodRange } from '~/domain/dateRange';

const MARCH_31 = new Date(2028, 2, 31, 23, 30);

test.each([
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['lastQuarter', '2027-10-01', '2027-12-31'],
  ['thisYear', '2028-01-01', '2028-12-31'],
  ['lastYear', '2027-01-01', '2027-12-31'],
] as const)('%s runs from %s to %s', (period, startDate, endDate) => {
  expect(getPeriodRange(period, MARCH_31)).toEqual({ startDate, endDate });
});

test('finds the period that a range equals', () => {
  expect(findPeriod({ startDate: '2027-01-01', endDate: '2027-12-31' }, MARCH_31)).toBe('lastYear');
});

test('refuses a range that ends before it starts', () => {
  expect(
    dateRangeSchema.safeParse({ startDate: '2027-01-02', endDate: '2027-01-01' }).success
  ).toBe(false);
});
