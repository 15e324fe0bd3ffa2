import { type PropsWithChildren, useEffect, useMemo, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CameraTarget, IconButton, MapSheetLayout } from '../../../components';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useRequestLocation } from '../../../hooks/useRequestLocation';
import { useToday } from '../../../hooks/useToday';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { searchedPlaceCleared } from '../../../store/lots';
import { selectOrigin, selectRanking, selectVisibleLots } from '../selectors';
import { getCameraTarget } from './cameraTarget';
import { createPinIndex, type Viewport } from './clusters';
import { LotSearchBar } from './LotSearchBar';
import {
  createClusterMarker,
  createDeviceMarker,
  createLotMarker,
  createPlaceMarker,
} from './markers';

/** On a small phone, shows a whole empty state, or the first row in large text. */
const MIN_HALF_SHEET_HEIGHT = 320;

interface LotsMapProps extends PropsWithChildren {
  onOpenLot: (lotId: string) => void;
}

/** Owns the camera's state, so that moving the map does not render the sheet's `children` again. */
export function LotsMap({ onOpenLot, children }: LotsMapProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestLocation = useRequestLocation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const origin = useAppSelector(selectOrigin);
  const ranking = useAppSelector(selectRanking);
  const visibleLots = useAppSelector(selectVisibleLots);
  const deviceCoordinate = useAppSelector((state) => state.location.coordinate);
  const searchedPlace = useAppSelector((state) => state.lots.searchedPlace);
  const [viewport, setViewport] = useState<Viewport>();
  const [cameraTarget, setCameraTarget] = useState<CameraTarget>();
  const [recenterCount, recenter] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    setCameraTarget(getCameraTarget(ranking, origin));
  }, [ranking, origin, recenterCount]);

  const listPins = useMemo(() => createPinIndex(visibleLots.map(({ lot }) => lot)), [visibleLots]);
  const pins = useMemo(() => listPins(viewport), [listPins, viewport]);
  const markers = useMemo(
    () => [
      ...pins.lots.map((lot) => createLotMarker(lot, today)),
      ...pins.clusters.map(createClusterMarker),
      ...(deviceCoordinate ? [createDeviceMarker(deviceCoordinate)] : []),
      ...(searchedPlace ? [createPlaceMarker(searchedPlace)] : []),
    ],
    [pins, today, deviceCoordinate, searchedPlace],
  );

  function handleMarkerPress(markerId: string) {
    const cluster = pins.clusters.find(({ id }) => id === markerId);
    if (cluster) {
      setCameraTarget(cluster.expandedCamera);
    } else if (pins.lots.some(({ id }) => id === markerId)) {
      onOpenLot(markerId);
    }
  }

  async function showDeviceLocation() {
    if (await requestLocation()) {
      dispatch(searchedPlaceCleared());
      recenter();
    }
  }

  return (
    <MapSheetLayout
      map={{
        accessibilityLabel: t('lots.map'),
        cameraTarget,
        markers,
        onMarkerPress: handleMarkerPress,
        onCameraIdle: ({ zoom }, bounds) => setViewport({ zoom, bounds }),
      }}
      minHalfHeight={hasLargeText || ranking.rankedLots.length === 0 ? MIN_HALF_SHEET_HEIGHT : 0}
      topOverlay={<LotSearchBar />}
      mapButton={
        <IconButton
          variant="floating"
          icon={deviceCoordinate ? 'crosshairs-gps' : 'crosshairs'}
          color="accent"
          accessibilityLabel={t('lots.showMyLocation')}
          onPress={showDeviceLocation}
        />
      }
    >
      {children}
    </MapSheetLayout>
  );
}
