import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NewsPost } from '../../api/generated';
import {
  ContentPlaceholder,
  LastUpdatedNotice,
  Screen,
  TabHeader,
  ThemedRefreshControl,
} from '../../components';
import { useCachedResource } from '../../hooks/useCachedResource';
import { newsResource } from '../../store/cache/resources';
import { spacing } from '../../theme';
import { AlertsChip } from '../more/notifications/AlertsChip';
import { FeedFooter } from './FeedFooter';
import { PostCard } from './PostCard';
import { PostCardSkeletons } from './skeletons';
import { useNewsFeed } from './useNewsFeed';

const NO_POSTS: NewsPost[] = [];

function renderPost({ item }: { item: NewsPost }) {
  return <PostCard post={item} />;
}

export function NewsScreen() {
  const { t } = useTranslation();
  const news = useCachedResource(newsResource);
  const feed = useNewsFeed(news.data ?? NO_POSTS);
  const listRef = useRef<FlashListRef<NewsPost>>(null);
  useScrollToTop(listRef);

  async function refreshFeed() {
    await news.refresh();
    feed.discardOlderPages();
  }

  return (
    <Screen>
      <TabHeader title={t('news.title')} trailing={<AlertsChip />} />
      <FlashList
        ref={listRef}
        testID="news-list"
        data={feed.posts}
        keyExtractor={({ id }) => id}
        renderItem={renderPost}
        contentContainerStyle={styles.content}
        // Keeping the position would insert a new post out of sight, above the first one.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <ThemedRefreshControl refreshing={news.isRefreshing} onRefresh={refreshFeed} />
        }
        onEndReached={feed.loadNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={<LastUpdatedNotice resource={news} style={styles.notice} />}
        ListEmptyComponent={
          <ContentPlaceholder
            request={news}
            isEmpty={news.data !== undefined}
            emptyState={{
              illustration: 'news',
              title: t('news.empty.title'),
              message: t('news.empty.message'),
              action: { label: t('common.refresh'), onPress: news.refresh },
            }}
            offlineTitle={t('news.offlineTitle')}
            skeleton={<PostCardSkeletons count={4} accessibilityLabel={t('news.loading')} />}
          />
        }
        ListFooterComponent={
          feed.posts.length === 0 ? null : (
            <FeedFooter
              hasNextPage={feed.hasNextPage}
              failure={feed.pageFailure}
              onRetry={feed.loadNextPage}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  notice: { marginBottom: spacing.md },
});
