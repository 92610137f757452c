import type { ReactElement } from 'react';

import type { DatePicker, DatePickerProps } from '~/services/device/datePicker';

function DateInput({ value, minimumDate, colorScheme, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      className="dev-date-input"
      style={{ colorScheme }}
      defaultValue={value}
      min={minimumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Component: DateInput };
