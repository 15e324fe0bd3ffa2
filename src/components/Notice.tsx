import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, toneColors } from './tones';
import { Touchable } from './Touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

/** An inline banner. Screen readers announce `message` when it appears or changes. */
export function Notice({ message, icon, tone = 'warning', action, style }: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.content}>
        <Text variant="caption" weight="semiBold" color={foreground} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable accessibilityLabel={action.label} hitSlop={13} onPress={action.onPress}>
            <Text variant="caption" weight="extraBold" color={foreground} style={styles.action}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
    borderRadius: radius.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  message: { flexShrink: 1 },
  action: { textDecorationLine: 'underline' },
});
