import type { VehicleMode } from '../../gtfs/feed.ts';
import { getDistanceMeters } from '../../lib/coordinate.ts';
import { getOrInsert } from '../../lib/collections.ts';
import { PointIndex } from '../../streets/PointIndex.ts';
import type { Place } from '../contract.ts';
import type { GeocoderLot, GeocoderStop } from '../geocoder.ts';
import { joinDetails } from '../joinDetails.ts';
import { PENALTY } from '../penalties.ts';
import { NameIndex } from '../text/NameIndex.ts';
import { parsePlaceName, type Word } from '../text/parseStreetName.ts';
import { tokenize } from '../text/tokenize.ts';

/** Stops of one name within this distance are one place, such as both sides of a street. */
const MAX_STOP_GROUP_METERS = 300;
const MAX_LISTED_ROUTE_COUNT = 6;

const STOP_LABEL_BY_MODE: Record<VehicleMode, string> = {
  bus: 'Bus stop',
  tram: 'Light rail stop',
  subway: 'Subway station',
  rail: 'Train station',
  ferry: 'Ferry terminal',
  cableCar: 'Cable car stop',
  gondola: 'Gondola station',
  funicular: 'Funicular station',
};

/** A lot's second name ends in these, so that `gaskins park and ride` finds it. */
const LOT_WORDS: Word[] = ['park', 'ride', 'lot'].map((term) => ({ term, role: 'base' }));

const routeCollator = new Intl.Collator('en-US', { numeric: true });

/** The stops or the lots. */
export interface Landmarks {
  places: Place[];
  names: NameIndex<Place>;
  points: PointIndex;
}

function createLandmarks(places: Place[]): Landmarks {
  return {
    places,
    names: new NameIndex(),
    points: new PointIndex(places.length, (index) => places[index]),
  };
}

function groupStops(stops: GeocoderStop[]): GeocoderStop[][] {
  const groupsByName = new Map<string, GeocoderStop[][]>();
  for (const stop of stops) {
    const key = `${stop.mode} ${tokenize(stop.name).sort().join(' ')}`;
    const groups = getOrInsert(groupsByName, key, (): GeocoderStop[][] => []);
    const group = groups.find(([first]) => getDistanceMeters(first, stop) <= MAX_STOP_GROUP_METERS);
    if (group) {
      group.push(stop);
    } else {
      groups.push([stop]);
    }
  }
  return [...groupsByName.values()].flat();
}

function toStopPlace(stops: GeocoderStop[]): Place {
  const [{ name, mode, lat, lng }] = stops;
  const routeNames = [...new Set(stops.flatMap((stop) => stop.routeNames))].sort(
    routeCollator.compare,
  );
  const unlistedCount = routeNames.length - MAX_LISTED_ROUTE_COUNT;
  const routes =
    routeNames.slice(0, MAX_LISTED_ROUTE_COUNT).join(', ') +
    (unlistedCount > 0 ? ` +${unlistedCount}` : '');
  return {
    label: name,
    detail: joinDetails(STOP_LABEL_BY_MODE[mode], routes),
    kind: 'stop',
    lat,
    lng,
  };
}

export function indexStops(stops: GeocoderStop[]): Landmarks {
  const landmarks = createLandmarks(groupStops(stops).map(toStopPlace));
  landmarks.places.forEach((place) =>
    landmarks.names.add(place, parsePlaceName(place.label), PENALTY.stop),
  );
  return landmarks;
}

export function indexLots(lots: GeocoderLot[]): Landmarks {
  const landmarks = createLandmarks(
    lots.map(({ id, name, intersection, lat, lng }) => ({
      label: name,
      detail: joinDetails('Park and Ride', intersection),
      kind: 'lot',
      lat,
      lng,
      lotId: id,
    })),
  );
  landmarks.places.forEach((place, index) => {
    const nameWords = parsePlaceName(place.label);
    landmarks.names.add(place, nameWords, PENALTY.lot);
    landmarks.names.add(place, [...nameWords, ...LOT_WORDS], PENALTY.lot);
    landmarks.names.add(place, parsePlaceName(lots[index].intersection), PENALTY.lotByIntersection);
  });
  return landmarks;
}
