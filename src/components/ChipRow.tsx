import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
// Unlike React Native's own, this one scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '../theme';

/** One line of chips that scrolls sideways from edge to edge. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
