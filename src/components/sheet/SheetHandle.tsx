import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Touchable } from '../Touchable';

interface SheetHandleProps {
  accessibilityLabel: string;
  onPress: () => void;
}

/** The drag handle, which is also the button alternative to dragging. */
export function SheetHandle({ accessibilityLabel, onPress }: SheetHandleProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      hitSlop={spacing.md}
      onPress={onPress}
      style={styles.handle}
    >
      <View style={styles.indicator} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: { alignSelf: 'center', paddingHorizontal: spacing.xxl, paddingVertical: spacing.sm },
  indicator: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
}));
