import { useTranslation } from 'react-i18next';

import type { Lot } from '../../api/generated';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { getClosureStatus } from '../../lib/lots';

/** Describes the current or next closure of `lot`, if it has one. */
export function useClosure(lot: Lot) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const status = getClosureStatus(lot, useToday());
  if (!lot.closure || status === 'open') {
    return undefined;
  }

  const isClosed = status === 'closed';
  const startDate = formatDate(lot.closure.startDate);
  const endDate = formatDate(lot.closure.endDate);
  const upcomingKey = startDate === endDate ? 'upcomingDay' : 'upcoming';
  const period = isClosed
    ? t('lots.closure.current', { endDate })
    : t(`lots.closure.${upcomingKey}`, { startDate, endDate });

  return { isClosed, period, reason: lot.closure.reason };
}
