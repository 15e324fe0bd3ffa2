import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, shadows, spacing } from '../theme';
import { Touchable } from './Touchable';

type CardAction =
  | { onPress: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: string };

type CardProps = PropsWithChildren<CardAction> & {
  isSelected?: boolean;
  /** Adds the shadow of a view above the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** With `accessibilityLabel`, the card is one accessibility element. */
export function Card({
  onPress,
  accessibilityLabel,
  isSelected,
  isFloating,
  style,
  children,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isFloating && styles.floating,
    isSelected && styles.selected,
    style,
  ];

  if (onPress) {
    return (
      <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  if (accessibilityLabel) {
    return (
      <View accessible role="group" accessibilityLabel={accessibilityLabel} style={cardStyle}>
        {children}
      </View>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  floating: { borderColor: colors.floatingBorder, boxShadow: shadows.floating },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
    // An inset shadow thickens the border without moving the content.
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
}));
