import { useMemo } from 'react';

import { createFormatter, type Formatter } from '../i18n/formatter';
import { useServices } from '../services/ServicesContext';
import { programResource } from '../store/cache/resources';
import { useAppSelector } from '../store/hooks';

/** The server's default, used until the program has loaded once. */
const DEFAULT_TIME_ZONE = 'America/New_York';

/** Returns the date and time functions for the program's time zone. */
export function useFormatter(): Formatter {
  const { clock } = useServices();
  const timeZone = useAppSelector(
    (state) => programResource.selectState(state).entry?.data.timeZone ?? DEFAULT_TIME_ZONE,
  );
  return useMemo(() => createFormatter(timeZone, clock), [timeZone, clock]);
}
