import type { DatePicker, DatePickerProps } from '~/services/device/datePicker';

export type FakeDatePicker = DatePicker & {
  /** Picks a `YYYY-MM-DD` date in the picker that was rendered last. Call it inside `act`. */
  pickDate(value: string): void;
};

export function createFakeDatePicker(): FakeDatePicker {
  let renderedProps: DatePickerProps | undefined;
  return {
    presentation: 'dialog',
    Component(props: DatePickerProps) {
      renderedProps = props;
      return null;
    },
    pickDate(value) {
      if (!renderedProps) throw new Error(`Cannot pick ${value}: no date picker was rendered`);
      renderedProps.onChange(value);
    },
  };
}
