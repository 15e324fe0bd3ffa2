import { TextInput, type TextInputProps } from 'react-admin';
import { Temporal } from 'temporal-polyfill';

import { useSession } from '../shell/session.tsx';

/** Formats a `YYYY-MM-DD` date, which belongs to no time zone. */
export function formatCalendarDate(date: string): string {
  return Temporal.PlainDate.from(date).toLocaleString('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  });
}

/** The server's clock and the program's time zone, whatever this computer's are. */
export function useProgramTime() {
  const { timeZone, clockOffsetMs } = useSession();
  const getNow = () =>
    Temporal.Instant.fromEpochMilliseconds(Date.now() + clockOffsetMs).toZonedDateTimeISO(timeZone);
  const formatInstant = (instant: string) =>
    new Date(instant).toLocaleString('en-US', {
      timeZone,
      dateStyle: 'medium',
      timeStyle: 'short',
    });
  return { timeZone, getNow, formatInstant };
}

export function InstantText({ instant }: { instant: string }) {
  const { formatInstant } = useProgramTime();
  return (
    <time dateTime={instant} style={{ whiteSpace: 'nowrap' }}>
      {formatInstant(instant)}
    </time>
  );
}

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
