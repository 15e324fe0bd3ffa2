import { StyleSheet, View } from 'react-native';

import { getContrastingTextColor, getRouteColor, radius, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface RouteBadgeProps {
  routeName: string;
  /** The color from the feed. `getRouteColor` replaces one that is missing or invisible. */
  routeColor: string | null | undefined;
  /** With an icon, the badge is one size larger. */
  icon?: IconName;
}

export function RouteBadge({ routeName, routeColor, icon }: RouteBadgeProps) {
  const backgroundColor = getRouteColor(routeName, routeColor);
  const color = getContrastingTextColor(backgroundColor);
  return (
    <View style={[styles.badge, icon && styles.large, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} customColor={color} />}
      <Text
        variant={icon ? 'caption' : 'badge'}
        weight="extraBold"
        numberOfLines={1}
        style={[styles.name, { color }]}
      >
        {routeName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
  },
  large: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: radius.badge },
  name: { flexShrink: 1 },
});
