import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radius, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

const variantColors = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  destructive: { background: 'error', foreground: 'onPrimary' },
  plain: { foreground: 'accent' },
} satisfies Record<string, ButtonColors>;

const disabledColors: ButtonColors = { background: 'fill', foreground: 'textMuted' };

export interface ButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  icon?: IconName;
  /** A 36 pt pill instead of the 50 pt block. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground }: ButtonColors = isDisabled
    ? disabledColors
    : variantColors[variant];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? spacing.xs : undefined}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        weight="bold"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: 36, paddingHorizontal: 20, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
