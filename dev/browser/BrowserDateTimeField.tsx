import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseLocalDate } from '../../src/domain/common/dates';
import { applyReminderTime } from '../../src/domain/settings/reminderDates';
import type { DateTimeFieldProps } from '../../src/services/dateTimeField';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Covers the app's own button with an invisible input, which opens the browser's picker. */
export function BrowserDateTimeField({
  mode,
  value,
  minimumDate,
  accessibilityLabel,
  onChange,
  renderButton,
}: DateTimeFieldProps): ReactElement {
  function handleChange(text: string): void {
    if (text !== '')
      onChange(mode === 'date' ? parseLocalDate(text) : applyReminderTime(value, text));
  }

  return (
    <View>
      <View aria-hidden>{renderButton(() => undefined)}</View>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={lightFormat(value, INPUT_FORMATS[mode])}
        min={minimumDate && lightFormat(minimumDate, INPUT_FORMATS[mode])}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => handleChange(event.target.value)}
        style={{ position: 'absolute', width: '100%', height: '100%', opacity: 0 }}
      />
    </View>
  );
}
