import { View } from 'react-native';

import type { RouteOption, RouteStep } from '../../../api/generated';
import { getModeIcon, Icon, RouteBadge, Text } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { listSummarySteps } from './optionText';

function Leg({ step: { mode, transit, durationMin } }: { step: RouteStep }) {
  const styles = useStyles();
  if (transit) {
    const { routeName, routeColor } = transit;
    return <RouteBadge routeName={routeName} routeColor={routeColor} icon={getModeIcon(mode)} />;
  }
  if (mode === 'park') {
    return (
      <View style={styles.parkBadge}>
        <Text variant="caption" weight="extraBold" color="onPrimary">
          P
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.streetLeg}>
      <Icon name={getModeIcon(mode)} size={18} />
      <Text variant="caption" weight="semiBold" isTabular>
        {durationMin}
      </Text>
    </View>
  );
}

/** The modes and routes of `option`, in order. */
export function LegStrip({ option }: { option: RouteOption }) {
  const styles = useStyles();
  const steps = listSummarySteps(option);
  return (
    <View style={styles.strip}>
      {steps.map((step, index) => (
        <View key={index} style={styles.leg}>
          <Leg step={step} />
          {index < steps.length - 1 && <Icon name="chevron-right" size={16} color="textMuted" />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  leg: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  streetLeg: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  parkBadge: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: colors.primary,
  },
}));
