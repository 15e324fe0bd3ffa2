import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CachedResource } from '../hooks/useCachedResource';
import { spacing } from '../theme';
import { EmptyState } from './EmptyState';
import { FailureState } from './FailureState';

interface ContentPlaceholderProps {
  request: Pick<CachedResource<unknown>, 'failure' | 'refresh'>;
  /** Whether the server has answered, with nothing to show. */
  isEmpty: boolean;
  emptyState: ComponentProps<typeof EmptyState>;
  offlineTitle: string;
  skeleton: ReactElement;
}

/** The body of a screen that has no content: its empty, failed or loading state. */
export function ContentPlaceholder({
  request: { failure, refresh },
  isEmpty,
  emptyState,
  offlineTitle,
  skeleton,
}: ContentPlaceholderProps) {
  if (isEmpty) {
    return <EmptyState {...emptyState} style={styles.state} />;
  }
  if (failure) {
    return (
      <FailureState
        failure={failure}
        offlineTitle={offlineTitle}
        onRetry={refresh}
        style={styles.state}
      />
    );
  }
  return skeleton;
}

const styles = StyleSheet.create({
  state: { marginTop: spacing.xxl },
});
