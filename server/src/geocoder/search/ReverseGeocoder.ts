import { getDistanceMeters, type Coordinate } from '../../lib/coordinate.ts';
import { findMinimum } from '../../lib/collections.ts';
import { BoxIndex } from '../../streets/BoxIndex.ts';
import { getBounds, getBoundsAround, projectPoint } from '../../streets/geometry.ts';
import { PointIndex } from '../../streets/PointIndex.ts';
import { getWayPoints, type StreetData } from '../../streets/streetData.ts';
import type { Place } from '../contract.ts';
import { locateAddress } from '../sources/addresses.ts';
import type { Gazetteer } from '../sources/Gazetteer.ts';
import type { Landmarks } from '../sources/landmarks.ts';

const MAX_DISTANCE_METERS = 1000;

/**
 * Added to each kind's distance. A lot is larger than its point. A street is always nearer than
 * the houses along it, yet says less.
 */
const DISTANCE_BIAS_METERS: Record<Place['kind'], number> = {
  lot: -50,
  address: 0,
  intersection: 0,
  stop: 0,
  street: 75,
};

export class ReverseGeocoder {
  readonly #gazetteer: Gazetteer;
  readonly #streets: StreetData | undefined;
  readonly #intersectionPoints: PointIndex;
  readonly #wayIndex: BoxIndex | undefined;

  constructor(gazetteer: Gazetteer, streets: StreetData | undefined) {
    const { intersections } = gazetteer.directory;
    this.#gazetteer = gazetteer;
    this.#streets = streets;
    this.#intersectionPoints = new PointIndex(
      intersections.length,
      (index) => intersections[index],
    );
    this.#wayIndex =
      streets && new BoxIndex(streets.streetCount, (way) => getBounds(getWayPoints(streets, way)));
  }

  findNearestPlace(point: Coordinate, landmarkSets: Landmarks[]): Place | undefined {
    const gazetteer = this.#gazetteer;
    const { addresses, directory } = gazetteer;
    const listNearest = (index: PointIndex) => index.listNearest(point, MAX_DISTANCE_METERS, 1);
    const places = [
      ...listNearest(gazetteer.addressPoints).map((index) =>
        gazetteer.createAddressPlace(
          directory.streetByAddressIndex[index],
          addresses.houseNumbers[index],
          locateAddress(addresses, index, 'exact'),
        ),
      ),
      ...listNearest(this.#intersectionPoints)
        .map((index) => directory.intersections[index])
        .map((each) =>
          gazetteer.createIntersectionPlace(each.firstStreet, each.secondStreet, each),
        ),
      ...landmarkSets.flatMap((landmarks) =>
        listNearest(landmarks.points).map((index) => landmarks.places[index]),
      ),
      ...this.#listNearestStreet(point),
    ];
    return findMinimum(
      places,
      (place) => getDistanceMeters(point, place) + DISTANCE_BIAS_METERS[place.kind],
    );
  }

  #listNearestStreet(point: Coordinate): Place[] {
    const streets = this.#streets;
    if (!streets || !this.#wayIndex) {
      return [];
    }
    const projections = this.#wayIndex
      .search(getBoundsAround(point, MAX_DISTANCE_METERS))
      .flatMap((wayIndex) => {
        const street = this.#gazetteer.directory.streetByWayIndex[wayIndex];
        return street ? { street, ...projectPoint(getWayPoints(streets, wayIndex), point) } : [];
      })
      .filter(({ distanceMeters }) => distanceMeters <= MAX_DISTANCE_METERS);
    const nearest = findMinimum(projections, ({ distanceMeters }) => distanceMeters);
    return nearest ? [this.#gazetteer.createStreetPlace(nearest.street, nearest.coordinate)] : [];
  }
}
