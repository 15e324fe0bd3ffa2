import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RequestFailure } from '../../api/errors';
import { Icon, Notice, Text } from '../../components';
import { spacing } from '../../theme';
import { PostCardSkeletons } from './skeletons';

interface FeedFooterProps {
  hasNextPage: boolean;
  failure: RequestFailure | undefined;
  onRetry: () => void;
}

export function FeedFooter({ hasNextPage, failure, onRetry }: FeedFooterProps) {
  const { t } = useTranslation();

  if (!hasNextPage) {
    return (
      <View style={styles.end}>
        <Icon name="check-circle-outline" size={24} color="textMuted" />
        <Text variant="label" color="textMuted" isCentered>
          {t('news.older.end')}
        </Text>
      </View>
    );
  }
  if (failure) {
    return (
      <Notice
        icon="cloud-alert-outline"
        message={t(`news.older.${failure}`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return <PostCardSkeletons count={1} accessibilityLabel={t('news.older.loading')} />;
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
