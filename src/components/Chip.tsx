import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { createThemedStyles, radius, shadows, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  /** Drawn before the label, for content other than an icon. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** When defined, the chip is a checkbox. Otherwise it is a button. */
  isSelected?: boolean;
  /** Adds the shadow of a view above the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  leading,
  trailingIcon,
  isSelected,
  isFloating,
  style,
}: ChipProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const isCheckbox = isSelected !== undefined;
  const color = isSelected ? 'onPrimary' : 'text';

  function handlePress() {
    if (isCheckbox) {
      haptics.playSelection();
    }
    onPress();
  }

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      onPress={handlePress}
      style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected, style]}
    >
      {leading}
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  floating: { borderColor: colors.floatingBorder, boxShadow: shadows.floating },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
