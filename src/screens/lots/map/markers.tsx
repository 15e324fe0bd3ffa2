import type { Lot } from '../../../api/generated';
import { ClusterPin, DestinationPin, LocationDot, LotPin } from '../../../components';
import { i18n } from '../../../i18n/i18n';
import type { Coordinate } from '../../../lib/coordinate';
import { getClosureStatus } from '../../../lib/lots';
import type { Waypoint } from '../../../lib/waypoint';
import type { MapMarker } from '../../../services/map';
import type { LotCluster } from './clusters';

export function createLotMarker(lot: Lot, today: string, isLarge = false): MapMarker {
  const isClosed = getClosureStatus(lot, today) === 'closed';
  return {
    id: lot.id,
    coordinate: { lat: lot.lat, lng: lot.lng },
    accessibilityLabel: i18n.t('lots.pin', { name: lot.name }),
    content: <LotPin isClosed={isClosed} isLarge={isLarge} />,
    contentKey: isClosed ? 'closed' : 'open',
    zIndex: 1,
  };
}

export function createClusterMarker({ id, coordinate, lotCount }: LotCluster): MapMarker {
  return {
    id,
    coordinate,
    accessibilityLabel: i18n.t('lots.cluster', { count: lotCount }),
    content: <ClusterPin count={lotCount} />,
    contentKey: `${lotCount}`,
    zIndex: 1,
  };
}

export function createDeviceMarker(coordinate: Coordinate): MapMarker {
  return {
    id: 'origin:device',
    coordinate,
    accessibilityLabel: i18n.t('common.myLocation'),
    content: <LocationDot />,
    contentKey: 'device',
  };
}

export function createPlaceMarker({ label, lat, lng }: Waypoint): MapMarker {
  return {
    id: 'origin:place',
    coordinate: { lat, lng },
    accessibilityLabel: label,
    content: <DestinationPin icon="map-marker" />,
    contentKey: 'place',
    zIndex: 2,
  };
}
