import { StyleSheet, View } from 'react-native';

import type { RouteOption, StepPoint } from '../../../api/generated';
import { DestinationPin, LocationDot, LotPin } from '../../../components';
import { i18n } from '../../../i18n/i18n';
import type { Coordinate } from '../../../lib/coordinate';
import type { MapMarker } from '../../../services/map';
import { fixedColors, radius, type Theme } from '../../../theme';
import { getStepColor } from '../stepColor';

const pins = {
  start: { content: <LocationDot />, zIndex: 1 },
  lot: { content: <LotPin />, zIndex: 2 },
  end: { content: <DestinationPin />, zIndex: 3 },
  droppedPin: { content: <DestinationPin icon="map-marker" />, zIndex: 4 },
};

/** The positions of the pins, each of which is optional. */
export type PinPositions = { [Id in keyof typeof pins]?: Coordinate & { name?: string } };

export function createPinMarkers(positions: PinPositions): MapMarker[] {
  return (Object.keys(pins) as (keyof typeof pins)[]).flatMap((id) => {
    const position = positions[id];
    if (!position) {
      return [];
    }
    return {
      ...pins[id],
      id,
      coordinate: { lat: position.lat, lng: position.lng },
      accessibilityLabel: i18n.t(`trip.map.${id}`, { name: position.name ?? '' }),
      contentKey: id,
    };
  });
}

function createStopMarker(id: string, { name, lat, lng }: StepPoint, color: string): MapMarker {
  return {
    id,
    coordinate: { lat, lng },
    accessibilityLabel: i18n.t('trip.map.stop', { name }),
    content: <View style={[styles.stop, { borderColor: color }]} />,
    contentKey: color,
  };
}

/** Marks where each ride of `option` starts and ends. */
export function createStopMarkers({ steps }: RouteOption, theme: Theme): MapMarker[] {
  return steps
    .filter(({ transit }) => transit)
    .flatMap((step, rideIndex) => {
      const color = getStepColor(step, theme);
      return [
        createStopMarker(`board-${rideIndex}`, step.from, color),
        createStopMarker(`alight-${rideIndex}`, step.to, color),
      ];
    });
}

const styles = StyleSheet.create({
  stop: {
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 3,
    backgroundColor: fixedColors.white,
  },
});
