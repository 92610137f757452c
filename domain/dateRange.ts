import { addMonths } from 'date-fns/addMonths';
import { addQuarters } from 'date-fns/addQuarters';
import { addYears } from 'date-fns/addYears';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { z } from 'zod';

import type { Job } from '~/types/job';
import { calendarDateSchema } from '~/types/scalars';
import { toCalendarDate } from '~/utils/calendarDate';
import { encodeMessage } from '~/utils/validationMessage';

/** Both dates are included. */
export const dateRangeSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: encodeMessage('backup.export.endBeforeStart'),
  });
export type DateRange = z.infer<typeof dateRangeSchema>;

export const PERIODS = ['thisMonth', 'lastMonth', 'lastQuarter', 'thisYear', 'lastYear'] as const;
export type Period = (typeof PERIODS)[number];

const PERIOD_RULES = {
  thisMonth: { add: addMonths, offset: 0, getStart: startOfMonth, getEnd: endOfMonth },
  lastMonth: { add: addMonths, offset: -1, getStart: startOfMonth, getEnd: endOfMonth },
  lastQuarter: { add: addQuarters, offset: -1, getStart: startOfQuarter, getEnd: endOfQuarter },
  thisYear: { add: addYears, offset: 0, getStart: startOfYear, getEnd: endOfYear },
  lastYear: { add: addYears, offset: -1, getStart: startOfYear, getEnd: endOfYear },
};

export function getPeriodRange(period: Period, currentTime: Date): DateRange {
  const { add, offset, getStart, getEnd } = PERIOD_RULES[period];
  const date = add(currentTime, offset);
  return { startDate: toCalendarDate(getStart(date)), endDate: toCalendarDate(getEnd(date)) };
}

export function findPeriod(range: DateRange, currentTime: Date): Period | undefined {
  return PERIODS.find((period) => {
    const { startDate, endDate } = getPeriodRange(period, currentTime);
    return startDate === range.startDate && endDate === range.endDate;
  });
}

export function isInRange(calendarDate: string, { startDate, endDate }: DateRange): boolean {
  return calendarDate >= startDate && calendarDate <= endDate;
}

export function hasInvoiceInRange({ invoice }: Job, range: DateRange): boolean {
  return invoice !== null && isInRange(invoice.issueDate, range);
}

/** A job's summary knows its payments by month only, so the days must still be checked. */
export function mayHavePaymentsInRange({ paidByMonth }: Job, range: DateRange): boolean {
  return Object.keys(paidByMonth).some(
    (month) => `${month}-31` >= range.startDate && `${month}-01` <= range.endDate
  );
}
