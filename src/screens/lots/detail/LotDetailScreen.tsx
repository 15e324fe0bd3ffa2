import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BackButton,
  EmptyState,
  FailureState,
  MapSheetLayout,
  RowSkeleton,
} from '../../../components';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useToday } from '../../../hooks/useToday';
import type { RootScreenProps } from '../../../navigation/routes';
import { createThemedStyles, spacing } from '../../../theme';
import { createLotMarker } from '../map/markers';
import { AmenityTiles } from './AmenityTiles';
import { Departures } from './Departures';
import { LotActions } from './LotActions';
import { LotNotes } from './LotNotes';
import { LotSummary } from './LotSummary';
import { useLotDetail } from './useLotDetail';

const LOT_ZOOM = 15;
const HALF_HEIGHT_RATIO = 0.69;

export function LotDetailScreen({ navigation, route }: RootScreenProps<'LotDetail'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  // With large text, a fixed footer would cover most of the sheet.
  const hasFooter = !useHasLargeText();
  const { lot, departures, failure, isRemoved, retry } = useLotDetail(route.params.lotId);

  const { lat, lng } = lot ?? {};
  const cameraTarget = useMemo(
    () =>
      lat === undefined || lng === undefined ? undefined : { center: { lat, lng }, zoom: LOT_ZOOM },
    [lat, lng],
  );

  function renderContent() {
    if (lot) {
      return (
        <>
          <LotSummary lot={lot} />
          <AmenityTiles lot={lot} />
          <Departures lot={lot} departures={departures} failure={failure} onRetry={retry} />
          <LotNotes lot={lot} />
          {!hasFooter && (
            <View style={[styles.inlineActions, { paddingBottom }]}>
              <LotActions lot={lot} isStacked />
            </View>
          )}
        </>
      );
    }
    if (isRemoved) {
      return (
        <EmptyState
          illustration="parking"
          title={t('lots.detail.removed.title')}
          message={t('lots.detail.removed.message')}
          action={{ label: t('lots.detail.removed.action'), onPress: () => navigation.goBack() }}
        />
      );
    }
    return failure ? (
      <FailureState failure={failure} onRetry={retry} />
    ) : (
      <RowSkeleton accessibilityLabel={t('lots.detail.loading')} rowCount={4} />
    );
  }

  return (
    <View style={styles.screen}>
      <MapSheetLayout
        map={{
          accessibilityLabel: t('lots.detail.map'),
          cameraTarget,
          markers: lot ? [createLotMarker(lot, today, true)] : [],
        }}
        halfHeightRatio={HALF_HEIGHT_RATIO}
        backButton={<BackButton isFloating />}
      >
        <BottomSheetScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {renderContent()}
        </BottomSheetScrollView>
      </MapSheetLayout>
      {lot && hasFooter && (
        <View style={[styles.footer, { paddingBottom }]}>
          <LotActions lot={lot} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  inlineActions: { marginTop: spacing.lg },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.sheet,
  },
}));
