import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Formatter } from '../../../i18n/formatter';
import type { TripQuery } from '../../../store/trip/query';
import { getInstantDayOffset } from '../formatting';

const DAYS_PER_WEEK = 7;

/** "5:30 AM" today, "Sun 5:30 AM" in the coming week, and otherwise "Jan 24, 5:30 AM". */
function formatShortTime(timeMs: number, formatter: Formatter): string {
  const time = formatter.formatTime(timeMs);
  const dayOffset = getInstantDayOffset(timeMs, formatter);
  if (dayOffset === 0) {
    return time;
  }
  const dayPattern = dayOffset > 0 && dayOffset < DAYS_PER_WEEK ? 'EEE' : 'MMM d,';
  return `${formatter.formatInstant(timeMs, dayPattern)} ${time}`;
}

export function TimeChip({ time, onPress }: { time: TripQuery['time']; onPress: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const chipProps = { isFloating: true, onPress, style: styles.chip };

  if (time.mode === 'now') {
    return (
      <Chip
        {...chipProps}
        label={t('trip.time.now')}
        icon="clock-outline"
        trailingIcon="chevron-down"
      />
    );
  }
  const labelKey = `trip.time.${time.mode}` as const;
  return (
    <Chip
      {...chipProps}
      label={t(labelKey, { time: formatShortTime(time.timeMs, formatter) })}
      accessibilityLabel={t(labelKey, { time: formatter.formatDayAndTime(time.timeMs) })}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
