import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CachedResource } from '../hooks/useCachedResource';
import { useFormatter } from '../hooks/useFormatter';
import { Notice } from './Notice';

interface LastUpdatedNoticeProps {
  resource: Pick<CachedResource<unknown>, 'failure' | 'fetchedAt' | 'refresh'>;
  style?: StyleProp<ViewStyle>;
}

/** Renders only while cached data is shown because the device is offline or a refresh failed. */
export function LastUpdatedNotice({ resource, style }: LastUpdatedNoticeProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const { failure, fetchedAt, refresh } = resource;

  if (!failure || fetchedAt === undefined) {
    return null;
  }
  return (
    <Notice
      icon={failure === 'offline' ? 'cloud-off-outline' : 'cloud-alert-outline'}
      message={t(`common.lastUpdated.${failure}`, { time: formatDayAndTime(fetchedAt) })}
      action={failure === 'server' ? { label: t('common.retry'), onPress: refresh } : undefined}
      style={style}
    />
  );
}
