import { useMemo } from 'react';

import type { RouteOption } from '../../../api/generated';
import type { CameraTarget } from '../../../components';
import { useCachedLot } from '../../../hooks/useCachedLot';
import type { Coordinate } from '../../../lib/coordinate';
import { useAppSelector } from '../../../store/hooks';
import { DEVICE_LOCATION } from '../../../store/trip/query';
import { useTheme } from '../../../theme';
import type { TimelineRow } from '../steps/timeline';
import { createRouteLines, decodePolyline, listRowCoordinates } from './routeGeometry';
import { createPinMarkers, createStopMarkers } from './tripMarkers';

const SINGLE_POINT_ZOOM = 12;

interface TripMapContent {
  option: RouteOption | undefined;
  focusedRow: TimelineRow | undefined;
  droppedPin: Coordinate | undefined;
  /** True when too little of the map is uncovered to fit both ends. */
  isMostlyCovered: boolean;
}

/** Returns the position that the search used or, before one, the form's. */
function useEndPosition(name: 'start' | 'end'): Coordinate | undefined {
  return useAppSelector(({ trip: { search, query }, location }) => {
    if (search.status === 'loaded') {
      return search.ends[name];
    }
    const point = query[name];
    return (point === DEVICE_LOCATION ? location.coordinate : point) ?? undefined;
  });
}

function findCameraTarget(positions: (Coordinate | undefined)[]): CameraTarget | undefined {
  const coordinates = positions.filter((position) => position !== undefined);
  if (coordinates.length > 1) {
    return { coordinates };
  }
  return coordinates.length === 1 ? { center: coordinates[0], zoom: SINGLE_POINT_ZOOM } : undefined;
}

/** Returns what the map draws and where its camera points. */
export function useTripMap({ option, focusedRow, droppedPin, isMostlyCovered }: TripMapContent) {
  const theme = useTheme();
  const start = useEndPosition('start');
  const end = useEndPosition('end');
  const viaLot = useCachedLot(useAppSelector((state) => state.trip.query.via?.lotId));
  const optionLot = option?.steps.find(({ from }) => from.lotId)?.from;
  const lot = optionLot ?? viaLot;

  const markers = useMemo(
    () => [
      ...(option ? createStopMarkers(option, theme) : []),
      ...createPinMarkers({ start, lot, end, droppedPin }),
    ],
    [option, start, lot, end, droppedPin, theme],
  );
  const polylines = useMemo(() => option && createRouteLines(option, theme), [option, theme]);
  const cameraTarget = useMemo(() => {
    if (focusedRow) {
      return { coordinates: listRowCoordinates(focusedRow) };
    }
    if (option) {
      return findCameraTarget(decodePolyline(option.polyline));
    }
    return findCameraTarget(isMostlyCovered ? [start ?? end] : [start, lot, end]);
  }, [focusedRow, option, isMostlyCovered, start, lot, end]);

  return { markers, polylines, cameraTarget };
}
