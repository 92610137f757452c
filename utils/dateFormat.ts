import { parseISO } from 'date-fns/parseISO';

import type { Language } from '~/types/preferences';

/** Each function takes a calendar date or a timestamp, and shows it in local time. */
export type DateFormatter = {
  /** January 10, 2027 */
  formatLongDate(value: string): string;
  /** Jan 10, 2027 */
  formatDate(value: string): string;
  /** Jan 10 */
  formatMonthDay(value: string): string;
  /** Jan 10, 2027, 9:42 AM */
  formatDateTime(value: string): string;
  /** 9:42 AM */
  formatTime(value: string): string;
};

const MONTH_DAY = { month: 'short', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export function createDateFormatter(language: Language): DateFormatter {
  function createFormat(options: Intl.DateTimeFormatOptions): (value: string) => string {
    // An Intl format keeps the time zone of its creation, so it is fixed to UTC and receives the
    // local wall-clock time. Dates then stay right when the phone changes zone while running.
    const format = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    return (value) => {
      const date = parseISO(value);
      return format.format(date.getTime() - date.getTimezoneOffset() * 60_000);
    };
  }

  return {
    formatLongDate: createFormat({ year: 'numeric', month: 'long', day: 'numeric' }),
    formatDate: createFormat({ year: 'numeric', ...MONTH_DAY }),
    formatMonthDay: createFormat(MONTH_DAY),
    formatDateTime: createFormat({ year: 'numeric', ...MONTH_DAY, ...TIME }),
    formatTime: createFormat(TIME),
  };
}
