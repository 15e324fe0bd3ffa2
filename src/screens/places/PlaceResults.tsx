import { FlashList } from '@shopify/flash-list';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRequestFailure } from '../../api/errors';
import { useSearchPlacesQuery } from '../../api/generated';
import { EmptyState, FailureState, RowSkeleton } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useLifecycle';
import { formatCoordinate } from '../../lib/coordinate';
import type { Waypoint } from '../../lib/waypoint';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { PlaceRow } from './PlaceRow';

interface PlaceResultsProps {
  query: string;
  onChoose: (waypoint: Waypoint) => void;
  onChooseOnMap: () => void;
}

export const PlaceResults = memo(function PlaceResultsContent({
  query,
  onChoose,
  onChooseOnMap,
}: PlaceResultsProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const near = useAppSelector(({ location }) =>
    location.coordinate ? formatCoordinate(location.coordinate) : undefined,
  );
  // `data` stays at the previous result while `query` loads, and ignores replies to older queries.
  const { data, error, isFetching, refetch } = useSearchPlacesQuery({ q: query, near });
  const places = error ? [] : (data ?? []);

  useAnnouncement(
    places.length > 0 && !isFetching
      ? t('places.resultCount', { count: places.length })
      : undefined,
  );

  useEffect(() => {
    if (isOnline) {
      refetch();
    }
  }, [isOnline, refetch]);

  function renderEmptyContent() {
    if (isFetching) {
      return (
        <RowSkeleton
          accessibilityLabel={t('places.searching')}
          rowCount={4}
          style={styles.skeleton}
        />
      );
    }
    if (error) {
      return (
        <FailureState
          failure={getRequestFailure(error)}
          offlineTitle={t('places.offlineTitle')}
          onRetry={refetch}
          style={styles.emptyState}
        />
      );
    }
    return (
      <EmptyState
        illustration="search"
        title={t('places.noResults.title')}
        message={t('places.noResults.message')}
        secondaryAction={{ label: t('places.chooseOnMap'), onPress: onChooseOnMap }}
        style={styles.emptyState}
      />
    );
  }

  return (
    <FlashList
      data={places}
      renderItem={({ item }) => <PlaceRow place={item} query={query} onChoose={onChoose} />}
      ListEmptyComponent={renderEmptyContent()}
      contentContainerStyle={{ paddingBottom: bottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
});

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
  emptyState: { margin: spacing.gutter },
});
