import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimeFieldProps } from '../services/dateTimeField';

export function NativeDateTimeField({
  mode,
  value,
  minimumDate,
  locale,
  accessibilityLabel,
  onChange,
  renderButton,
}: DateTimeFieldProps): ReactElement {
  const pickerProps = {
    mode,
    value,
    minimumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  if (Platform.OS === 'android') return renderButton(() => DateTimePickerAndroid.open(pickerProps));
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale={locale}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
