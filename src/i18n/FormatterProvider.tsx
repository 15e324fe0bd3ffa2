import { createContext, type PropsWithChildren, useMemo } from 'react';

import { useNow } from '../hooks/useNow';
import { useProgram } from '../hooks/useProgram';
import { createFormatter, type Formatter, getCalendarDate } from './formatter';

/** The server's default, used until the program has loaded once. */
const DEFAULT_TIME_ZONE = 'America/New_York';

export const FormatterContext = createContext<Formatter | null>(null);

/** Replaces the formatter after midnight, so that every "Today" and "Tomorrow" renders again. */
export function FormatterProvider({ children }: PropsWithChildren) {
  const timeZone = useProgram()?.timeZone ?? DEFAULT_TIME_ZONE;
  const today = getCalendarDate(useNow(), timeZone);
  const formatter = useMemo(() => createFormatter(timeZone, today), [timeZone, today]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
