import { tz } from '@date-fns/tz';
import { format, isValid, parse } from 'date-fns';

import type { DateTimeFieldProps } from '../../src/services/datePicker';

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function formatFieldText({ mode, value, timeZone }: DateTimeFieldProps): string {
  return format(value, patterns[mode], { in: tz(timeZone) });
}

/** Calls `onChange` with the part of `value` that `mode` edits replaced by `text`, if valid. */
export function applyFieldText(field: DateTimeFieldProps, text: string) {
  const date = field.mode === 'date' ? text : formatFieldText({ ...field, mode: 'date' });
  const time = field.mode === 'time' ? text : formatFieldText({ ...field, mode: 'time' });
  const value = parse(`${date} ${time}`, `${patterns.date} ${patterns.time}`, field.value, {
    in: tz(field.timeZone),
  });
  if (isValid(value)) {
    field.onChange(new Date(value.getTime()));
  }
}
