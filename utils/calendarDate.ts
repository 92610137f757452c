import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local `YYYY-MM-DD` date of an instant. */
export function toCalendarDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countCalendarDays(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
