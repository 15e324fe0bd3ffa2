import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles, radius, shadows, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` is for buttons above the map. */
  variant?: 'plain' | 'filled' | 'floating';
  color?: ColorName;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color,
  iconSize = 24,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.fill },
  floating: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    boxShadow: shadows.floating,
  },
}));
