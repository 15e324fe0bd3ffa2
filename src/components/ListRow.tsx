import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Applies with `onPress`. Defaults to the title and subtitle. */
  accessibilityLabel?: string;
  role?: 'button' | 'link';
  hasDivider?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  onPress,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  role,
  hasDivider = true,
}: ListRowProps) {
  const styles = useStyles();
  const rowStyle = [styles.row, hasDivider && styles.divider];
  const content = (
    <>
      {icon && <IconTile icon={icon} />}
      <View accessible={!onPress} style={styles.labels}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" size={22} color="textMuted" />)}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  labels: { flex: 1 },
}));
