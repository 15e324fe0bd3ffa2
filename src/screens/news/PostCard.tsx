import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NewsPost } from '../../api/generated';
import { Card, InfoStrip, Text } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import { PostMeta } from './PostMeta';

export const PostCard = memo(function PostCardContent({ post }: { post: NewsPost }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatRelativeDate, getCalendarDate } = useFormatter();
  const { title, summary, category } = post;
  const dateText = formatRelativeDate(getCalendarDate(post.publishedAt));
  const eventText = post.eventDate && formatDate(post.eventDate, 'long');
  const spokenPost = t('news.spokenPost', {
    title,
    summary,
    category: t(`news.categories.${category}`),
    date: dateText,
  });

  return (
    <Card
      accessibilityLabel={
        eventText ? t('news.spokenEvent', { post: spokenPost, date: eventText }) : spokenPost
      }
      onPress={() => navigation.navigate('NewsDetail', { postId: post.id, listedPost: post })}
      style={styles.card}
    >
      <PostMeta category={category} dateText={dateText} />
      <Text variant="header" style={styles.title}>
        {title}
      </Text>
      <Text variant="label" weight="medium" color="textMuted" style={styles.summary}>
        {summary}
      </Text>
      {eventText ? (
        <InfoStrip icon="calendar-clock" iconColor="accent" text={eventText} style={styles.event} />
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  title: { marginTop: spacing.sm, fontSize: 17, lineHeight: 22 },
  summary: { marginTop: spacing.xs, lineHeight: 20 },
  event: { marginTop: spacing.md },
});
