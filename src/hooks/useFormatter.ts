import { useContext } from 'react';

import type { Formatter } from '../i18n/formatter';
import { FormatterContext } from '../i18n/FormatterProvider';

/** Returns the date and time functions for the program's time zone. */
export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires a FormatterProvider ancestor');
  }
  return formatter;
}
