import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Lot } from '../../../api/generated';
import { EmptyState, LastUpdatedNotice, SheetHeader, SheetList } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { CachedResource } from '../../../hooks/useCachedResource';
import type { RankedLot } from '../../../lib/lots';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { filtersCleared } from '../../../store/lots';
import { spacing } from '../../../theme';
import { selectRanking, selectVisibleLots } from '../selectors';
import { LotFilters } from './LotFilters';
import { LotListFooter } from './LotListFooter';
import { LotRow } from './LotRow';
import { ScopeNotice } from './ScopeNotice';

interface LotListProps {
  lots: CachedResource<Lot[]>;
  onOpenLot: (lotId: string) => void;
}

export function LotList({ lots, onOpenLot }: LotListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<RankedLot>>(null);
  const visibleLots = useAppSelector(selectVisibleLots);
  const { filters, searchedPlace } = useAppSelector((state) => state.lots);
  const scope = useAppSelector((state) => selectRanking(state).scope);
  const isLocating = useAppSelector((state) => state.location.isLocating) && scope === 'byName';

  const count = visibleLots.length;
  const countText =
    scope === 'nearby' ? t('lots.nearbyCount', { count }) : t('lots.count', { count });
  const summary = count > 0 ? countText : undefined;
  useAnnouncement(summary);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, searchedPlace]);

  return (
    <>
      <SheetHeader title={t('lots.title')} caption={isLocating ? t('lots.locating') : summary} />
      <LotFilters />
      <SheetList
        ref={listRef}
        data={visibleLots}
        keyExtractor={({ lot }) => lot.id}
        renderItem={({ item }) => <LotRow rankedLot={item} onPress={onOpenLot} />}
        ListHeaderComponent={
          <>
            <LastUpdatedNotice resource={lots} style={styles.notice} />
            <ScopeNotice style={styles.notice} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            title={t('lots.noMatch.title')}
            message={t('lots.noMatch.message')}
            secondaryAction={{
              label: t('lots.noMatch.action'),
              onPress: () => dispatch(filtersCleared()),
            }}
            style={styles.noMatch}
          />
        }
        ListFooterComponent={count > 0 ? <LotListFooter lots={lots} /> : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
  noMatch: { marginHorizontal: spacing.gutter, marginTop: spacing.lg },
});
