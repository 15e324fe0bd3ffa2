import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { spacing } from '../theme';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import type { LabeledAction } from './Notice';
import { Text } from './Text';

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message?: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

/** Takes the place of content that is empty or failed to load. The title is announced. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  style,
}: EmptyStateProps) {
  // Large text needs the illustration's room to keep the buttons in view.
  const hasLargeText = useHasLargeText();
  useAnnouncement(title);
  return (
    <FadeInView style={[styles.container, style]}>
      {illustration && !hasLargeText && <Illustration name={illustration} />}
      <View style={styles.labels}>
        <Text role="heading" variant="sheetTitle" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </View>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  labels: { alignSelf: 'stretch', gap: spacing.xs },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
});
