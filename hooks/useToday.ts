import { useReducer } from 'react';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

import { toCalendarDate } from '~/utils/calendarDate';

/** The local calendar date. Returning to the app renders again, since the day may have changed. */
export function useToday(): string {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useAppStateChange(() => requestRender());
  return toCalendarDate(useServices().getCurrentTime());
}
