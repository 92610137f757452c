import { parseISO } from 'date-fns/parseISO';

import { useLocalizer } from './useLocalizer';
import { useToday } from './useToday';

import { countCalendarDays, toCalendarDate } from '~/utils/calendarDate';

/** Returns a function that shows a date as "Today", "Yesterday", "Jan 6" or "Jan 6, 2025". */
export function useRelativeDate(): (dateOrTimestamp: string) => string {
  const { t, formatDate, formatMonthDay } = useLocalizer();
  const today = useToday();
  return (dateOrTimestamp) => {
    const date = toCalendarDate(parseISO(dateOrTimestamp));
    const dayCount = countCalendarDays(date, today);
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.yesterday');
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return isThisYear ? formatMonthDay(date) : formatDate(date);
  };
}
