import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '../../components';
import { spacing } from '../../theme';

export function Footnote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={18} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
