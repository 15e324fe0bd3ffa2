import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteStep, TransitDetails } from '../../../api/generated';
import { getModeIcon, RouteBadge, Tag, Text } from '../../../components';
import { spacing } from '../../../theme';
import { writtenNotation } from '../formatting';
import { findHeadsignLabel, findHeadwayLabel } from './stepText';

export function RideDetails({ step, transit }: { step: RouteStep; transit: TransitDetails }) {
  const { t } = useTranslation();
  const headway = findHeadwayLabel(transit, writtenNotation);

  return (
    <View style={styles.details}>
      {transit.isInSeatTransfer && (
        <Tag label={t('trip.steps.stayOnBoard')} icon="seat-passenger" tone="success" />
      )}
      <View style={styles.route}>
        <RouteBadge
          routeName={transit.routeName}
          routeColor={transit.routeColor}
          icon={getModeIcon(step.mode)}
        />
        <Text variant="label" weight="medium" style={styles.headsign}>
          {findHeadsignLabel(transit)}
        </Text>
      </View>
      {headway && (
        <Text variant="caption" color="textMuted">
          {headway}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'flex-start', gap: 6, paddingTop: 2 },
  route: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  headsign: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
});
