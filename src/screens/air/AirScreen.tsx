import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  EmptyState,
  FailureState,
  LastUpdatedNotice,
  Screen,
  TabHeader,
  ThemedRefreshControl,
} from '../../components';
import { useCachedResource } from '../../hooks/useCachedResource';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { airResource } from '../../store/cache/resources';
import { spacing } from '../../theme';
import { AlertsChip } from '../more/notifications/AlertsChip';
import { AirSkeleton } from './AirSkeleton';
import { Forecasts } from './Forecasts';
import { findOutlook } from './outlook';

export function AirScreen() {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const nowMs = useNow();
  const air = useCachedResource(airResource);

  function renderContent() {
    if (!air.data) {
      return air.failure ? (
        <FailureState
          failure={air.failure}
          offlineTitle={t('air.offlineTitle')}
          onRetry={air.refresh}
          style={styles.state}
        />
      ) : (
        <AirSkeleton />
      );
    }
    const outlook = findOutlook(air.data, nowMs, timeZone);
    return outlook ? (
      <Forecasts outlook={outlook} history={air.data} />
    ) : (
      <EmptyState
        illustration="air"
        title={t('air.empty')}
        message={t('air.expected')}
        action={{ label: t('common.refresh'), onPress: air.refresh }}
        style={styles.state}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('air.title')} trailing={<AlertsChip />} />
      <ScrollView
        tabIndex={0}
        contentContainerStyle={styles.content}
        refreshControl={
          <ThemedRefreshControl refreshing={air.isRefreshing} onRefresh={air.refresh} />
        }
      >
        <LastUpdatedNotice resource={air} />
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  state: { marginTop: spacing.xxl },
});
