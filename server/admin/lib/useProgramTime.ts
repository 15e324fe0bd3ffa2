import { Temporal } from 'temporal-polyfill';

import { useSession } from '../shell/session.tsx';

/** The server's clock and the program's time zone, whatever this computer's are. */
export function useProgramTime() {
  const { timeZone, clockOffsetMs } = useSession();
  const now = Temporal.Now.zonedDateTimeISO(timeZone).add({ milliseconds: clockOffsetMs });
  const date = now.toPlainDate();

  return {
    timeZone,
    now,
    today: date.toString(),
    tomorrow: date.add({ days: 1 }).toString(),
    formatInstant: (instant: string) =>
      new Date(instant).toLocaleString('en-US', {
        timeZone,
        dateStyle: 'medium',
        timeStyle: 'short',
      }),
  };
}
