import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import type { AirCategory } from '../../api/generated';
import { Text } from '../../components';
import { radius, spacing } from '../../theme';
import { aqiColors } from '../../theme/aqiColors';

interface AqiBadgeProps {
  category: AirCategory;
  label: string;
  style?: StyleProp<TextStyle>;
}

export function AqiBadge({ category, label, style }: AqiBadgeProps) {
  const { background, foreground } = aqiColors[category];
  return (
    <Text
      variant="label"
      weight="extraBold"
      isCentered
      style={[styles.badge, { backgroundColor: background, color: foreground }, style]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 46,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
    overflow: 'hidden',
  },
});
