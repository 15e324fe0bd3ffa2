import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NewsPost } from '../../api/generated';
import { Button, FadeInView, InfoStrip, Text } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenLink } from '../../hooks/useOpenLink';
import { findWebLink } from '../../lib/links';
import { createThemedStyles, spacing } from '../../theme';
import { listParagraphs } from './postContent';
import { PostMeta } from './PostMeta';

export function Article({ post }: { post: NewsPost }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, getCalendarDate } = useFormatter();
  const openLink = useOpenLink();
  const link = findWebLink(post.link);

  return (
    <FadeInView style={styles.article}>
      <View style={styles.lead}>
        <PostMeta
          category={post.category}
          dateText={formatDate(getCalendarDate(post.publishedAt), 'withYear')}
        />
        <Text role="heading" variant="title">
          {post.title}
        </Text>
        <Text color="textMuted" style={styles.summary}>
          {post.summary}
        </Text>
        {post.eventDate ? (
          <InfoStrip
            icon="calendar-clock"
            iconColor="accent"
            text={formatDate(post.eventDate, 'long')}
          />
        ) : null}
      </View>
      {listParagraphs(post.body).map((paragraph, index) => (
        <Text key={index} selectable weight="regular" style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
      {link && (
        <View style={styles.link}>
          <Button
            icon="open-in-new"
            label={t('news.detail.openLink')}
            onPress={() => openLink((links) => links.openUrl(link.url))}
          />
          <Text variant="caption" color="textMuted" isCentered>
            {t('news.detail.linkHost', { host: link.host })}
          </Text>
        </View>
      )}
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  article: { gap: spacing.lg },
  lead: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  summary: { fontSize: 17, lineHeight: 24 },
  paragraph: { fontSize: 17, lineHeight: 26 },
  link: { gap: spacing.sm, marginTop: spacing.sm },
}));
