import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles, radius, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface InfoStripProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** One fact on a gray band, such as an event's date or a schedule. */
export function InfoStrip({ icon, iconColor, text, style }: InfoStripProps) {
  const styles = useStyles();
  return (
    <View style={[styles.strip, style]}>
      <Icon name={icon} size={18} color={iconColor} />
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  text: { flex: 1 },
}));
