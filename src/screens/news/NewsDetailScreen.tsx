import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NewsPost } from '../../api/generated';
import {
  ContentPlaceholder,
  DetailHeader,
  DetailScrollView,
  IconButton,
  LastUpdatedNotice,
  Screen,
} from '../../components';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { Article } from './Article';
import { formatShareMessage } from './postContent';
import { ArticleSkeleton } from './skeletons';
import { useNewsPost } from './useNewsPost';

function ShareButton({ post }: { post: NewsPost }) {
  const { t } = useTranslation();
  const { platform } = useServices().configuration;
  const openLink = useOpenLink();
  return (
    <IconButton
      icon={platform === 'ios' ? 'export-variant' : 'share-variant-outline'}
      accessibilityLabel={t('news.detail.share')}
      onPress={() =>
        openLink((links) => links.share({ title: post.title, message: formatShareMessage(post) }))
      }
    />
  );
}

export function NewsDetailScreen({ navigation, route }: RootScreenProps<'NewsDetail'>) {
  const { t } = useTranslation();
  const { post, isRemoved, ...request } = useNewsPost(route.params.postId, route.params.listedPost);

  return (
    <Screen>
      <DetailHeader title={t('news.title')} trailing={post && <ShareButton post={post} />} />
      <DetailScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {post ? (
          <>
            <LastUpdatedNotice resource={request} />
            <Article post={post} />
          </>
        ) : (
          <ContentPlaceholder
            request={request}
            isEmpty={isRemoved}
            emptyState={{
              illustration: 'news',
              title: t('news.detail.removed.title'),
              message: t('news.detail.removed.message'),
              action: {
                label: t('news.detail.removed.action'),
                onPress: () => navigation.goBack(),
              },
            }}
            offlineTitle={t('news.detail.offlineTitle')}
            skeleton={<ArticleSkeleton />}
          />
        )}
      </DetailScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
