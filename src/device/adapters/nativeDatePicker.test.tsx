import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeDatePicker } from './nativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the platform's picker and returns the props that the library received. */
function openPicker(request) {
  if (nativeDatePicker.kind === 'dialog') {
    const result = nativeDatePicker.pickDate(request);
    return { result, props: jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0] };
  }
  const { Calendar } = nativeDatePicker;
  const result = new Promise((resolve) => render(<Calendar {...request} onChange={resolve} />));
  return { result, props: jest.mocked(DateTimePicker).mock.lastCall[0] };
}

it('is a dialog on Android and a view on iOS', () => {
  expect(nativeDatePicker.kind).toBe(Platform.select({ android: 'dialog', ios: 'inline' }));
});

it('reports the local date of a late-evening value', async () => {
  const { result, props } = openPicker({ value: '2026-06-15' });

  props.onValueChange({}, new Date(2026, 5, 10, 23, 30));

  expect(await result).toBe('2026-06-10');
});

it('keeps the value inside bounds that fall on the same date', () => {
  const { props } = openPicker({
    value: '2026-06-15',
    minimumDate: '2026-06-15',
    maximumDate: '2026-06-15',
  });

  expect(props.minimumDate.getTime()).toBeLessThan(props.value.getTime());
  expect(props.maximumDate.getTime()).toBeGreaterThan(props.value.getTime());
});
