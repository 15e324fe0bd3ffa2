import { View } from 'react-native';

import { createThemedStyles, fixedColors, radius, shadows, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const PIN_SIZE = 32;
const LARGE_PIN_SIZE = 42;

interface LotPinProps {
  isLarge?: boolean;
  isClosed?: boolean;
}

export function LotPin({ isLarge, isClosed }: LotPinProps) {
  const styles = useStyles();
  return (
    <View style={styles.shadowArea}>
      <View style={[styles.pin, isLarge && styles.largePin, isClosed && styles.closedPin]}>
        <Text
          variant={isLarge ? 'sheetTitle' : 'label'}
          weight="extraBold"
          color="onPrimary"
          allowFontScaling={false}
        >
          P
        </Text>
      </View>
    </View>
  );
}

export function ClusterPin({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View style={styles.shadowArea}>
      <View style={[styles.pin, styles.clusterPin]}>
        <Text variant="label" weight="extraBold" color="onPrimary" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </View>
  );
}

/** Marks the end of a trip, or with `icon="map-marker"` any chosen place. */
export function DestinationPin({
  icon = 'flag-checkered',
}: {
  icon?: 'flag-checkered' | 'map-marker';
}) {
  const styles = useStyles();
  return (
    <View style={styles.shadowArea}>
      <View style={[styles.pin, styles.destinationPin]}>
        <Icon name={icon} size={17} customColor={fixedColors.white} />
      </View>
    </View>
  );
}

/** Marks the device's location or the start of a trip. */
export function LocationDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The native map clips a marker to its bounds. The padding also makes a 44 pt touch target.
  shadowArea: { padding: 6 },
  pin: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: fixedColors.white,
    backgroundColor: colors.primary,
    boxShadow: shadows.marker,
  },
  largePin: { minWidth: LARGE_PIN_SIZE, height: LARGE_PIN_SIZE },
  closedPin: { backgroundColor: colors.textMuted },
  clusterPin: {
    minWidth: 38,
    height: 38,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.accent,
  },
  destinationPin: { backgroundColor: fixedColors.destination },
  halo: { padding: 10, borderRadius: radius.pill, backgroundColor: fixedColors.deviceLocationHalo },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.deviceLocation,
  },
}));
