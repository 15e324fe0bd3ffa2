import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '../../../components';
import { useRequestLocation } from '../../../hooks/useRequestLocation';
import { useAppSelector } from '../../../store/hooks';
import { selectRanking } from '../selectors';

/** Explains why the list shows all lots instead of the nearby ones. */
export function ScopeNotice({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const requestLocation = useRequestLocation();
  const scope = useAppSelector((state) => selectRanking(state).scope);
  const locationStatus = useAppSelector((state) => state.location.status);

  if (scope === 'widened') {
    return (
      <Notice
        tone="accent"
        icon="map-marker-radius-outline"
        message={t('lots.notice.widened')}
        style={style}
      />
    );
  }
  if (scope === 'nearby' || locationStatus === 'pending') {
    return null;
  }
  const isDenied = locationStatus === 'denied';
  return (
    <Notice
      icon={isDenied ? 'crosshairs-off' : 'crosshairs-question'}
      message={isDenied ? t('lots.notice.locationOff') : t('lots.notice.locationFailed')}
      action={{
        label: isDenied ? t('lots.notice.turnOn') : t('common.retry'),
        onPress: requestLocation,
      }}
      style={style}
    />
  );
}
