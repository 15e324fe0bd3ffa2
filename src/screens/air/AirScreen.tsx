import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  ContentPlaceholder,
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
  const forecasts = air.data ?? [];
  const outlook = findOutlook(forecasts, nowMs, timeZone);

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
        {outlook ? (
          <Forecasts outlook={outlook} history={forecasts} />
        ) : (
          <ContentPlaceholder
            request={air}
            isEmpty={air.data !== undefined}
            emptyState={{
              illustration: 'air',
              title: t('air.empty'),
              message: t('air.expected'),
              action: { label: t('common.refresh'), onPress: air.refresh },
            }}
            offlineTitle={t('air.offlineTitle')}
            skeleton={<AirSkeleton />}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
