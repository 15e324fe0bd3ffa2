import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RequestFailure } from '../../../api/errors';
import type { Lot, LotDeparture } from '../../../api/generated';
import { Button, Notice, SectionLabel, Skeleton, SkeletonBlock } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';
import { DepartureRow } from './DepartureRow';

/** Few enough to leave the lot's notes in view. */
const INITIAL_DEPARTURE_COUNT = 3;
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
  const [isExpanded, setIsExpanded] = useState(false);
  const upcoming = (departures ?? []).filter(({ departAt }) => Date.parse(departAt) >= nowMs);

  if (upcoming.length > 0) {
    const listed = isExpanded ? upcoming : upcoming.slice(0, INITIAL_DEPARTURE_COUNT);
    return (
      <>
        {listed.map((departure, index) => (
          <DepartureRow key={index} departure={departure} nowMs={nowMs} />
        ))}
        {listed.length < upcoming.length && (
          <Button
            isCompact
            variant="plain"
            label={t('lots.departures.more')}
            onPress={() => setIsExpanded(true)}
            style={styles.moreButton}
          />
        )}
      </>
    );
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
  moreButton: { alignSelf: 'center', marginBottom: -spacing.md },
  notice: { marginTop: spacing.xs },
  carpoolNotice: { marginTop: spacing.sm },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 15,
  },
});
