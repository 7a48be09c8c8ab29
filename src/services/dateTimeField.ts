import type { ReactElement } from 'react';

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  locale: string;
  accessibilityLabel: string;
  onChange(value: Date): void;
  /** Draws the control on a platform whose picker is a dialog. */
  renderButton(openPicker: () => void): ReactElement;
}
