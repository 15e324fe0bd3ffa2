import type { AddressData } from '../../addresses/addressData.ts';
import { formatName } from '../../gtfs/formatName.ts';
import { getDistanceMeters, type Coordinate } from '../../lib/coordinate.ts';
import { findMinimum } from '../../lib/collections.ts';
import { PointIndex } from '../../streets/PointIndex.ts';
import type { StreetData } from '../../streets/streetData.ts';
import type { Place } from '../contract.ts';
import { joinDetails } from '../joinDetails.ts';
import { PENALTY } from '../penalties.ts';
import { NameIndex } from '../text/NameIndex.ts';
import { tokenize } from '../text/tokenize.ts';
import { getAddressPoint, type HouseLocation } from './addresses.ts';
import { buildStreetDirectory } from './buildStreetDirectory.ts';
import { getCrossStreet, type Street, type StreetDirectory } from './street.ts';

/** A street or an intersection takes its city from an address within this distance. */
const MAX_CITY_SOURCE_METERS = 400;

/** The region's streets, addresses and intersections, and how each reads as a result. */
export class Gazetteer {
  readonly addresses: AddressData;
  readonly directory: StreetDirectory;
  readonly streetNames = new NameIndex<Street>();
  readonly addressPoints: PointIndex;
  /** Normalized as a query's tokens are, in the order of `AddressData.cityNames`. */
  readonly cityKeys: string[];
  readonly #cityLabels: string[];

  constructor(addresses: AddressData, streets: StreetData | undefined) {
    this.addresses = addresses;
    this.directory = buildStreetDirectory(addresses, streets);
    this.addressPoints = new PointIndex(addresses.addressCount, (index) =>
      getAddressPoint(addresses, index),
    );
    // Some files have a numeric district code in the city column.
    this.#cityLabels = addresses.cityNames.map((name) =>
      /\p{L}/u.test(name) ? formatName(name) : '',
    );
    this.cityKeys = this.#cityLabels.map((label) => tokenize(label).join(' '));
    for (const street of this.directory.streets) {
      this.streetNames.add(street, street.words, PENALTY.smallStreet / street.pointCount);
    }
  }

  /** Returns the penalty of an address for a query that names `city`, which can be unfinished. */
  getCityPenalty(addressIndex: number | undefined, city: string): number {
    const cityKey =
      addressIndex === undefined ? '' : this.cityKeys[this.addresses.cityIndexes[addressIndex]];
    return cityKey === '' || cityKey.startsWith(city) ? 0 : PENALTY.otherCity;
  }

  createAddressPlace(
    street: Street,
    houseNumber: number,
    location: HouseLocation,
    note?: string,
  ): Place {
    const { lat, lng, addressIndex, precision } = location;
    const detail = joinDetails(
      this.#getCityLabel(addressIndex) || this.#findCrossStreetHint(street, location),
      precision === 'interpolated' ? 'Approximate location' : undefined,
      note,
    );
    return {
      label: `${houseNumber} ${street.label}`,
      detail: detail || 'Address',
      kind: 'address',
      lat,
      lng,
    };
  }

  createStreetPlace(street: Street, { lat, lng }: Coordinate, note?: string): Place {
    const locality =
      this.#findCityLabel({ lat, lng }) || this.#findCrossStreetHint(street, { lat, lng });
    return {
      label: street.label,
      detail: joinDetails(locality, note) || 'Street',
      kind: 'street',
      lat,
      lng,
    };
  }

  createIntersectionPlace(first: Street, second: Street, { lat, lng }: Coordinate): Place {
    const detail = this.#findCityLabel({ lat, lng }) || 'Intersection';
    return { label: `${first.label} & ${second.label}`, detail, kind: 'intersection', lat, lng };
  }

  #getCityLabel(addressIndex: number): string {
    return this.#cityLabels[this.addresses.cityIndexes[addressIndex]];
  }

  #findCityLabel(point: Coordinate): string | undefined {
    const addressIndex = this.addressPoints.listNearest(point, MAX_CITY_SOURCE_METERS, 1).at(0);
    return addressIndex === undefined ? undefined : this.#getCityLabel(addressIndex);
  }

  #findCrossStreetHint(street: Street, point: Coordinate): string | undefined {
    const intersection = findMinimum(street.intersections, (each) =>
      getDistanceMeters(each, point),
    );
    return intersection && `Near ${getCrossStreet(intersection, street).label}`;
  }
}
