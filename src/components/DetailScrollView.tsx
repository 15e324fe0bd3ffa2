import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** The body of a screen that covers the tab bar. Its content ends above the home indicator. */
export function DetailScrollView({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + spacing.xl },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
