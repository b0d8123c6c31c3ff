import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from '../types';

type Mode = DatePickerProps['mode'];

// The picker runs in UTC, which has every wall-clock time. The phone's zone skips an hour in spring.
const PICKER_ZONE = 'UTC';

const parseValue = (mode: Mode, value: string) =>
  new Date(mode === 'date' ? `${value}T12:00Z` : `${value}Z`);

const formatValue = (mode: Mode, date: Date) =>
  date.toISOString().slice(0, (mode === 'date' ? 'yyyy-MM-dd' : 'yyyy-MM-ddTHH:mm').length);

function PickerView({ mode, label, value, themeName, onChange }: Readonly<DatePickerProps>) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="spinner"
      themeVariant={themeName}
      timeZoneName={PICKER_ZONE}
      value={parseValue(mode, value)}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
    />
  );
}

function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      timeZoneName: PICKER_ZONE,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so it asks for the date and then for the time. */
async function pickValue(mode: Mode, value: string): Promise<string | null> {
  let date = await openAndroidDialog('date', parseValue(mode, value));
  if (date && mode === 'datetime') date = await openAndroidDialog('time', date);
  return date && formatValue(mode, date);
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', pickValue }
    : { presentation: 'inline', PickerView };
