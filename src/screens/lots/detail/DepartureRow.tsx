import { differenceInMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { LotDeparture } from '../../../api/generated';
import { getModeIcon, RouteBadge, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDuration, formatSpokenDuration } from '../../../i18n/formatter';
import { createThemedStyles, spacing } from '../../../theme';

/** A later departure leads with its time instead of a countdown. */
const MAX_COUNTDOWN_MINUTES = 59;
const MIN_HEADSIGN_WIDTH = 96;

interface DepartureRowProps {
  departure: LotDeparture;
  nowMs: number;
}

export function DepartureRow({
  departure: { route, headsign, departAt },
  nowMs,
}: DepartureRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { formatDayAndTime, formatRelativeDate, formatTime, getCalendarDate } = useFormatter();

  const waitMinutes = differenceInMinutes(departAt, nowMs, { roundingMethod: 'round' });
  const isSoon = waitMinutes <= MAX_COUNTDOWN_MINUTES;
  const countdown = waitMinutes <= 0 ? t('lots.departures.now') : formatDuration(waitMinutes);
  const day = formatRelativeDate(getCalendarDate(departAt), 'weekday');

  const departure = t('lots.departures.spoken', {
    route: route.name,
    headsign,
    time: formatDayAndTime(departAt),
  });
  const label =
    isSoon && waitMinutes > 0
      ? t('lots.departures.spokenWait', { departure, duration: formatSpokenDuration(waitMinutes) })
      : departure;

  return (
    <View accessible role="group" accessibilityLabel={label} style={styles.row}>
      <View style={styles.badge}>
        <RouteBadge
          routeName={route.name}
          routeColor={route.color}
          icon={getModeIcon(route.mode)}
        />
      </View>
      <Text style={[styles.headsign, { flexBasis: MIN_HEADSIGN_WIDTH * fontScale }]}>
        {headsign}
      </Text>
      <View style={styles.times}>
        <Text weight="bold" isTabular>
          {isSoon ? countdown : formatTime(departAt)}
        </Text>
        <Text variant="badge" weight="medium" color="textMuted" isTabular>
          {isSoon ? formatTime(departAt) : day}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  badge: { minWidth: 70, maxWidth: '100%', alignItems: 'flex-start' },
  headsign: { flexGrow: 1, flexShrink: 1 },
  times: { alignItems: 'flex-end' },
}));
