import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useLifecycle';
import type { FeedbackItem } from '../../../store/feedback/queue';
import { itemRetried } from '../../../store/feedback/slice';
import { useAppDispatch } from '../../../store/hooks';
import { Footnote } from '../Footnote';

/** Says why an item has not been sent, and what happens next. */
export function DeliveryNote({ item }: { item: FeedbackItem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTime } = useFormatter();
  const isOnline = useIsOnline();

  if (item.status === 'failed') {
    return (
      <>
        <Footnote icon="alert-circle-outline" text={t('feedback.notes.failed')} />
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => dispatch(itemRetried(item.submission.id))}
        />
      </>
    );
  }
  if (item.status === 'queued' && !isOnline) {
    return <Footnote icon="cloud-off-outline" text={t('feedback.notes.offline')} />;
  }
  if (item.retryAt === null) {
    return null;
  }
  const time = formatTime(item.retryAt);
  return item.isRateLimited ? (
    <>
      <Notice icon="timer-sand" message={t('feedback.notes.rateLimited')} />
      <Footnote icon="clock-outline" text={t('feedback.notes.rateLimitedDetail', { time })} />
    </>
  ) : (
    <Footnote icon="clock-outline" text={t('feedback.notes.retry', { time })} />
  );
}
