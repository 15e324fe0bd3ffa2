import { TextInput, type TextInputProps } from 'react-admin';
import { Temporal } from 'temporal-polyfill';

import { useProgramTime } from '../lib/useProgramTime.ts';

/** Edits an ISO instant as a date and time in the program's time zone. */
export function InstantInput(props: TextInputProps) {
  const { timeZone } = useProgramTime();

  function toLocalText(instant: string | null | undefined): string {
    if (!instant) {
      return '';
    }
    const dateTime = Temporal.Instant.from(instant).toZonedDateTimeISO(timeZone).toPlainDateTime();
    return dateTime.toString({ smallestUnit: 'minute' });
  }

  function toInstant(localText: string): string | null {
    if (!localText) {
      return null;
    }
    return Temporal.PlainDateTime.from(localText).toZonedDateTime(timeZone).toInstant().toString();
  }

  return (
    <TextInput
      type="datetime-local"
      helperText={`Time zone: ${timeZone.replaceAll('_', ' ')}`}
      slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: '9999-12-31T23:59' } }}
      {...props}
      format={toLocalText}
      parse={toInstant}
    />
  );
}
