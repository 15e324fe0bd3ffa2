import type { ComponentType } from 'react';

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  value: Date;
  minimumDate?: Date;
  /** IANA zone in which `value` is shown and edited. */
  timeZone: string;
  onChange: (value: Date) => void;
}

export interface DatePickerService {
  /** A compact control that shows `value` and opens the platform's picker. */
  DateTimeField: ComponentType<DateTimeFieldProps>;
}
