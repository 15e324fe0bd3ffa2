import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Lot } from '../../../api/generated';
import { EmptyState, FailureState, RowSkeleton, SheetHeader } from '../../../components';
import type { CachedResource } from '../../../hooks/useCachedResource';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectRanking } from '../selectors';
import { LotFilters } from './LotFilters';
import { LotList } from './LotList';

interface LotsSheetProps {
  lots: CachedResource<Lot[]>;
  onOpenLot: (lotId: string) => void;
}

/** Chooses between the list and its loading, failure and empty states. */
export function LotsSheet({ lots, onOpenLot }: LotsSheetProps) {
  const { t } = useTranslation();
  const hasLots = useAppSelector((state) => selectRanking(state).rankedLots.length > 0);

  if (hasLots) {
    return <LotList lots={lots} onOpenLot={onOpenLot} />;
  }
  if (!lots.failure && (!lots.data || lots.isRefreshing)) {
    return (
      <>
        <SheetHeader title={t('lots.title')} />
        <LotFilters />
        <RowSkeleton accessibilityLabel={t('lots.loading')} rowCount={8} style={styles.content} />
      </>
    );
  }
  return (
    <BottomSheetScrollView contentContainerStyle={styles.content}>
      {lots.failure ? (
        <FailureState
          failure={lots.failure}
          offlineTitle={t('lots.offlineTitle')}
          onRetry={lots.refresh}
        />
      ) : (
        <EmptyState
          illustration="parking"
          title={t('lots.empty.title')}
          message={t('lots.empty.message')}
          action={{ label: t('common.refresh'), onPress: lots.refresh }}
        />
      )}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
