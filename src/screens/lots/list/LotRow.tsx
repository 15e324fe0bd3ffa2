import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { LotRoute } from '../../../api/generated';
import { Icon, IconTile, RouteBadge, Tag, Text, Touchable } from '../../../components';
import { formatDistance, formatSpokenDistance } from '../../../i18n/formatter';
import { hasBikeParking, type RankedLot } from '../../../lib/lots';
import { createThemedStyles, spacing } from '../../../theme';
import { useClosure } from '../useClosure';

const MAX_BADGE_COUNT = 3;
/** When the name would get less than this, the distance moves to a line of its own. */
const MIN_NAME_WIDTH = 120;

function formatSpaces(spaces: number | null, t: TFunction): string {
  return spaces === null ? t('lots.spacesNotListed') : t('lots.spaces', { count: spaces });
}

function describeLot(
  { lot, distanceMeters }: RankedLot,
  closure: string | undefined,
  t: TFunction,
) {
  const names = lot.routes.map((route) => route.name).join(', ');
  const phrases = [
    lot.name,
    closure,
    lot.intersection,
    distanceMeters !== undefined &&
      t('lots.spoken.distance', { distance: formatSpokenDistance(distanceMeters) }),
    formatSpaces(lot.spaces, t),
    lot.lighted && t('lots.spoken.lighted'),
    hasBikeParking(lot) && t('lots.spoken.bikeParking'),
    names ? t('lots.spoken.routes', { count: lot.routes.length, names }) : t('lots.carpoolOnly'),
  ];
  return phrases.filter(Boolean).join(', ');
}

function RouteSummary({ routes }: { routes: LotRoute[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hiddenCount = routes.length - MAX_BADGE_COUNT;

  return (
    <View style={styles.group}>
      {routes.slice(0, MAX_BADGE_COUNT).map(({ name, color }, index) => (
        <RouteBadge key={index} routeName={name} routeColor={color} />
      ))}
      {(routes.length === 0 || hiddenCount > 0) && (
        <Text variant="caption" color="textMuted">
          {routes.length === 0 ? t('lots.carpoolOnly') : `+${hiddenCount}`}
        </Text>
      )}
    </View>
  );
}

interface LotRowProps {
  rankedLot: RankedLot;
  onPress: (lotId: string) => void;
}

export const LotRow = memo(function LotRowContent({ rankedLot, onPress }: LotRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { lot, distanceMeters } = rankedLot;
  const { fontScale } = useWindowDimensions();
  const closure = useClosure(lot);

  return (
    <Touchable
      testID="lot-row"
      accessibilityLabel={describeLot(rankedLot, closure?.period, t)}
      onPress={() => onPress(lot.id)}
      style={styles.row}
    >
      <IconTile icon="parking" tone={closure?.isClosed ? 'neutral' : 'accent'} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            {lot.name}
          </Text>
          {distanceMeters !== undefined && (
            <Text weight="bold" isTabular>
              {formatDistance(distanceMeters)}
            </Text>
          )}
        </View>
        {lot.intersection ? (
          <Text variant="caption" color="textMuted">
            {lot.intersection}
          </Text>
        ) : null}
        <View style={styles.detailLine}>
          <View style={styles.group}>
            <Text variant="caption" color="textMuted">
              {formatSpaces(lot.spaces, t)}
            </Text>
            {lot.lighted && <Icon name="lightbulb-on-outline" size={17} color="textMuted" />}
            {hasBikeParking(lot) && <Icon name="bike" size={17} color="textMuted" />}
          </View>
          <RouteSummary routes={lot.routes} />
        </View>
        {closure && (
          <View style={styles.detailLine}>
            <Tag icon="boom-gate-outline" tone="warning" label={closure.period} />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    marginTop: 5,
  },
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
}));
