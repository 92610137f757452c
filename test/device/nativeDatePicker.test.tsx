import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '~/services/device/datePicker';
import { createNativeDatePicker } from '~/services/device/nativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Component, presentation } = createNativeDatePicker();
const isAndroid = Platform.OS === 'android';

function buildProps(): DatePickerProps {
  return {
    value: '2027-01-10',
    minimumDate: '2027-01-08',
    language: 'es',
    colorScheme: 'light',
    accentColor: 'orange',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}

function getNativeProps() {
  return jest.mocked(isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('is a dialog on Android and an inline calendar on iOS', () => {
  expect(presentation).toBe(isAndroid ? 'dialog' : 'inline');
});

test('passes calendar dates as local midnight', () => {
  render(<Component {...buildProps()} />);

  expect(getNativeProps()).toMatchObject({
    value: new Date(2027, 0, 10),
    minimumDate: new Date(2027, 0, 8),
  });
});

test('reports the local calendar date of the picked instant', () => {
  const props = buildProps();
  render(<Component {...props} />);

  getNativeProps().onValueChange({}, new Date(2027, 0, 31, 23, 59));

  expect(props.onChange).toHaveBeenCalledWith('2027-01-31');
});

test('does not reopen the Android dialog when its callbacks change', () => {
  const { rerender } = render(<Component {...buildProps()} />);

  rerender(<Component {...buildProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('closes the Android dialog on unmount', () => {
  render(<Component {...buildProps()} />).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
