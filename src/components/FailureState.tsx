import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { RequestFailure } from '../api/errors';
import { EmptyState } from './EmptyState';

interface FailureStateProps {
  failure: RequestFailure;
  /** Replaces the general title when `failure` is `offline`. */
  offlineTitle?: string;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Takes the place of content that could not be loaded and is not cached. */
export function FailureState({ failure, offlineTitle, onRetry, style }: FailureStateProps) {
  const { t } = useTranslation();
  const isOffline = failure === 'offline';
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={isOffline && offlineTitle ? offlineTitle : t(`common.failure.${failure}.title`)}
      message={t(`common.failure.${failure}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      style={style}
    />
  );
}
