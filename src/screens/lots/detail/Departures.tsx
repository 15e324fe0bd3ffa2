import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RequestFailure } from '../../../api/errors';
import type { Lot, LotDeparture } from '../../../api/generated';
import { Notice, SectionLabel, Skeleton, SkeletonBlock } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';
import { DepartureRow } from './DepartureRow';

const MAX_DEPARTURE_COUNT = 5;
const SKELETON_ROWS = [0, 1, 2];

interface DeparturesProps {
  lot: Lot;
  departures: LotDeparture[] | undefined;
  failure: RequestFailure | undefined;
  onRetry: () => void;
}

function DepartureSkeleton() {
  const { t } = useTranslation();
  return (
    <Skeleton accessibilityLabel={t('lots.departures.loading')}>
      {SKELETON_ROWS.map((index) => (
        <View key={index} style={styles.skeletonRow}>
          <SkeletonBlock width={60} height={24} />
          <SkeletonBlock width="50%" />
          <SkeletonBlock width={44} height={24} />
        </View>
      ))}
    </Skeleton>
  );
}

function DepartureList({ departures, failure, onRetry }: Omit<DeparturesProps, 'lot'>) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const upcoming = (departures ?? [])
    .filter(({ departAt }) => Date.parse(departAt) >= nowMs)
    .slice(0, MAX_DEPARTURE_COUNT);

  if (upcoming.length > 0) {
    return upcoming.map((departure, index) => (
      <DepartureRow key={index} departure={departure} nowMs={nowMs} />
    ));
  }
  if (failure) {
    return (
      <Notice
        icon="cloud-off-outline"
        message={t(`lots.departures.failure.${failure}`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
        style={styles.notice}
      />
    );
  }
  if (!departures) {
    return <DepartureSkeleton />;
  }
  return (
    <Notice
      tone="neutral"
      icon="bus-clock"
      message={t('lots.departures.none')}
      style={styles.notice}
    />
  );
}

export function Departures({ lot, ...listProps }: DeparturesProps) {
  const { t } = useTranslation();
  if (lot.routes.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="car-multiple"
        message={t('lots.departures.carpoolOnly')}
        style={styles.carpoolNotice}
      />
    );
  }
  return (
    <>
      <SectionLabel>{t('lots.departures.title')}</SectionLabel>
      <DepartureList {...listProps} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs },
  carpoolNotice: { marginTop: spacing.sm },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 15,
  },
});
