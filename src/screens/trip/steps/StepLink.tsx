import { StyleSheet } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';

interface StepLinkProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon: IconName;
  'aria-expanded'?: boolean;
  onPress: () => void;
}

/** A text button under a row of the timeline. */
export function StepLink({
  label,
  accessibilityLabel = label,
  icon,
  ...touchableProps
}: StepLinkProps) {
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={accessibilityLabel}
      hitSlop={13}
      style={styles.link}
    >
      <Text variant="caption" weight="semiBold" color="accent" style={styles.label}>
        {label}
      </Text>
      <Icon name={icon} size={15} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
