import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from './datePicker';

import { toCalendarDate } from '~/utils/calendarDate';

// The library's Android component reopens the dialog whenever a callback prop changes, which
// discards the user's selection. The imperative API opens it once.
function AndroidDateDialog({ value, minimumDate, onChange, onDismiss }: DatePickerProps): null {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
      onValueChange: (_event, date) => handleChange(toCalendarDate(date)),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, minimumDate]);

  return null;
}

function IosCalendar(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseISO(props.value)}
      minimumDate={props.minimumDate ? parseISO(props.minimumDate) : undefined}
      locale={props.language}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
    />
  );
}

export function createNativeDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidDateDialog }
    : { presentation: 'inline', Component: IosCalendar };
}
