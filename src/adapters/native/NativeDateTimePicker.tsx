import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

function IosPicker({ value, minimum, maximum, onChange }: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="datetime"
      display="spinner"
      themeVariant="light"
      locale="en-AU"
      style={{ alignSelf: 'center' }}
      value={new Date(value)}
      minimumDate={new Date(minimum)}
      maximumDate={new Date(maximum)}
      onValueChange={(_, date) => onChange(date.getTime())}
    />
  );
}

/** Android has no combined mode, and its time dialog ignores the bounds, so callers validate. */
function AndroidPicker({
  value,
  minimum,
  maximum,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onValueChange: (_, dateTime) => {
        onChange(dateTime.getTime());
        onClose();
      },
      onDismiss: onClose,
    });
  }

  const openDateDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      minimumDate: new Date(minimum),
      maximumDate: new Date(maximum),
      onValueChange: (_, date) => openTimeDialog(date),
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDateDialog();
  }, []);
  return null;
}
