import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackButton, IconButton, type MapSheetHandle, MapSheetLayout } from '../../components';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Coordinate } from '../../lib/coordinate';
import type { TabScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { optionClosed } from '../../store/trip/slice';
import { applyLotRequest } from '../../store/trip/thunks';
import { spacing } from '../../theme';
import { CollapsibleForm } from './form/CollapsibleForm';
import { TimeSheet } from './form/TimeSheet';
import { TripForm } from './form/TripForm';
import { DroppedPinSheet } from './map/DroppedPinSheet';
import { useTripMap } from './map/useTripMap';
import { SearchContent } from './SearchContent';
import { OptionDetail } from './steps/OptionDetail';
import type { TimelineRow } from './steps/timeline';
import { useSelectedOption } from './useSelectedOption';

/** The share of the screen that the sheet covers, by its content. */
const sheetHeightRatios = { list: 0.42, problem: 0.55, steps: 0.62, form: 0.7 };

function getSheetContent(hasSteps: boolean, hasForm: boolean, hasProblem: boolean) {
  if (hasSteps) {
    return 'steps';
  }
  if (hasForm) {
    return 'form';
  }
  return hasProblem ? 'problem' : 'list';
}

export function TripScreen({ route, navigation }: TabScreenProps<'Trip'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const sheetRef = useRef<MapSheetHandle>(null);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const [droppedPin, setDroppedPin] = useState<Coordinate>();
  const status = useAppSelector((state) => state.trip.search.status);
  const { option, rows, focusedRow, focusRow } = useSelectedOption();
  // With large text, a floating form would cover the whole map, and could not scroll.
  const isFormInSheet = useHasLargeText();
  const hasProblem = status === 'failed' || (status === 'loaded' && !option);
  const sheetContent = getSheetContent(rows !== undefined, isFormInSheet, hasProblem);
  const mapContent = useTripMap({ option, focusedRow, droppedPin, isMostlyCovered: hasProblem });

  const lotRequest = route.params?.lotRequest;
  useEffect(() => {
    if (lotRequest) {
      dispatch(applyLotRequest(lotRequest));
      navigation.setParams({ lotRequest: undefined });
    }
  }, [dispatch, lotRequest, navigation]);

  useEffect(() => sheetRef.current?.snapTo('half'), [status, rows, focusedRow]);

  function dropPin(coordinate: Coordinate) {
    haptics.playSelection();
    setDroppedPin(coordinate);
  }

  function toggleRow(row: TimelineRow) {
    haptics.playSelection();
    focusRow(row === focusedRow ? undefined : row);
  }

  const openTimeSheet = () => setIsTimeSheetOpen(true);
  const form = <TripForm onTimePress={openTimeSheet} />;

  return (
    <>
      <MapSheetLayout
        ref={sheetRef}
        map={{ ...mapContent, accessibilityLabel: t('trip.map.label'), onLongPress: dropPin }}
        topOverlay={!rows && !isFormInSheet && form}
        backButton={
          rows && (
            <BackButton
              isFloating
              accessibilityLabel={t('trip.steps.back')}
              onPress={() => dispatch(optionClosed())}
            />
          )
        }
        mapButton={
          focusedRow && (
            <IconButton
              icon="arrow-expand-all"
              iconSize={20}
              color="accent"
              variant="floating"
              accessibilityLabel={t('trip.map.showRoute')}
              onPress={() => focusRow(undefined)}
            />
          )
        }
        halfHeightRatio={sheetHeightRatios[sheetContent]}
      >
        {/* The key returns the scroll position to the top. */}
        <BottomSheetScrollView
          key={rows ? 'steps' : status}
          contentContainerStyle={styles.sheetContent}
        >
          {!rows && isFormInSheet && (
            <CollapsibleForm isInitiallyExpanded={status === 'idle'}>{form}</CollapsibleForm>
          )}
          {option && rows ? (
            <OptionDetail
              option={option}
              rows={rows}
              focusedRow={focusedRow}
              onRowPress={toggleRow}
            />
          ) : (
            <SearchContent onChangeTime={openTimeSheet} />
          )}
        </BottomSheetScrollView>
      </MapSheetLayout>
      {/* A modal would stay above the screen that an alert opens. */}
      {isFocused && isTimeSheetOpen && <TimeSheet onClose={() => setIsTimeSheetOpen(false)} />}
      {isFocused && droppedPin && (
        <DroppedPinSheet coordinate={droppedPin} onClose={() => setDroppedPin(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheetContent: { gap: spacing.md, paddingTop: 2, paddingBottom: spacing.lg },
});
