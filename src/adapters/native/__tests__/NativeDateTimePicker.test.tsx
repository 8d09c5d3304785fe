import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickDateTime = Platform.select({
  ios: (date) => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, date),
  android(date) {
    for (const expectedMode of ['date', 'time']) {
      const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
      expect(dialog.mode).toBe(expectedMode);
      dialog.onValueChange({}, date);
    }
  },
});

test('choosing a date and time reports it once', () => {
  const onChange = jest.fn();
  render(
    <NativeDateTimePicker
      value={0}
      minimum={0}
      maximum={9000}
      onChange={onChange}
      onClose={() => {}}
    />,
  );

  pickDateTime(new Date(5000));

  expect(onChange.mock.calls).toEqual([[5000]]);
});
