import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Tag, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import type { FeedbackItem } from '../../../store/feedback/queue';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { DeliveryNote } from './DeliveryNote';

const statusTags = {
  sending: { tone: 'accent', icon: 'send' },
  queued: { tone: 'warning', icon: 'clock-outline' },
  sent: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'alert-circle' },
} as const;

export function FeedbackCard({ item }: { item: FeedbackItem }) {
  const { t } = useTranslation();
  const { formatRelativeDate, getCalendarDate } = useFormatter();
  const { id, message, createdAt } = item.submission;
  const isSending = useAppSelector((state) => state.feedback.sendingId === id);
  const statusName = isSending ? 'sending' : item.status;
  const status = t(`feedback.statuses.${statusName}`);
  const category = t(`feedback.categories.${item.submission.category}`);
  const date = formatRelativeDate(getCalendarDate(createdAt));

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        accessibilityLabel={t('feedback.spokenItem', { category, status, date, message })}
        style={styles.summary}
      >
        <View style={styles.header}>
          <Text variant="rowTitle">
            {category}
            <Text variant="caption" color="textMuted">{` · ${date}`}</Text>
          </Text>
          <Tag {...statusTags[statusName]} label={status} />
        </View>
        <Text numberOfLines={4}>{message}</Text>
      </View>
      {!isSending && <DeliveryNote item={item} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
