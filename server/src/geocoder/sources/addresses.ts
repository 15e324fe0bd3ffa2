import type { AddressData } from '../../addresses/addressData.ts';
import { getDistanceMeters, type Coordinate } from '../../lib/coordinate.ts';
import { findLowerBound } from '../../lib/findLowerBound.ts';
import { interpolateCoordinate } from '../../streets/geometry.ts';
import type { Street } from './street.ts';

/** Between neighbors farther apart than this, a straight line says little about the street. */
const MAX_NEIGHBOR_GAP_METERS = 1200;
/** A number this close to the last one on a street is taken to be beside it. */
const MAX_EXTRAPOLATED_NUMBER_GAP = 20;
/** How many addresses on each side are searched for a range, or for the same side of the street. */
const NEIGHBOR_COUNT = 8;
const BLOCK_NUMBER_COUNT = 100;

export interface HouseLocation extends Coordinate {
  precision: 'exact' | 'range' | 'interpolated';
  /** The address itself, or else its neighbor. */
  addressIndex: number;
}

export const EMPTY_ADDRESS_DATA: AddressData = {
  streetNames: [],
  cityNames: [],
  addressCount: 0,
  streetIndexes: new Uint32Array(),
  cityIndexes: new Uint32Array(),
  houseNumbers: new Uint32Array(),
  lastHouseNumbers: new Uint32Array(),
  lats: new Float64Array(),
  lngs: new Float64Array(),
  intersections: [],
  rowCount: 0,
  skippedRowCount: 0,
  warnings: [],
};

export function getAddressPoint({ lats, lngs }: AddressData, addressIndex: number): Coordinate {
  return { lat: lats[addressIndex], lng: lngs[addressIndex] };
}

export function locateAddress(
  addresses: AddressData,
  addressIndex: number,
  precision: HouseLocation['precision'],
): HouseLocation {
  return {
    precision,
    addressIndex,
    lat: addresses.lats[addressIndex],
    lng: addresses.lngs[addressIndex],
  };
}

/** `below` and `above` are address indexes, nearest number first. */
function interpolateNumber(
  addresses: AddressData,
  houseNumber: number,
  below: number[],
  above: number[],
): HouseLocation | undefined {
  const getGap = (index: number) => Math.abs(addresses.houseNumbers[index] - houseNumber);
  const findNeighbor = (indexes: number[]) =>
    indexes.find((index) => getGap(index) % 2 === 0 && getGap(index) < BLOCK_NUMBER_COUNT) ??
    indexes.at(0);
  const low = findNeighbor(below);
  const high = findNeighbor(above);
  if (low !== undefined && high !== undefined) {
    const [from, to] = [getAddressPoint(addresses, low), getAddressPoint(addresses, high)];
    if (getDistanceMeters(from, to) <= MAX_NEIGHBOR_GAP_METERS) {
      const fraction = getGap(low) / (getGap(low) + getGap(high));
      return {
        precision: 'interpolated',
        addressIndex: low,
        ...interpolateCoordinate(from, to, fraction),
      };
    }
  }
  const neighbor = [below.at(0), above.at(0)].find(
    (index) => index !== undefined && getGap(index) <= MAX_EXTRAPOLATED_NUMBER_GAP,
  );
  return neighbor === undefined ? undefined : locateAddress(addresses, neighbor, 'interpolated');
}

export function hasHouseNumber({ houseNumbers }: Street, houseNumber: number): boolean {
  return houseNumbers[findLowerBound(houseNumbers, houseNumber)] === houseNumber;
}

/** Returns several locations if the street has the number in several cities, and none if unknown. */
export function locateHouseNumber(
  addresses: AddressData,
  street: Street,
  houseNumber: number,
): HouseLocation[] {
  const start = findLowerBound(street.houseNumbers, houseNumber);
  const end = findLowerBound(street.houseNumbers, houseNumber + 1);
  if (start < end) {
    const locationByCity = new Map<number, HouseLocation>();
    for (const index of street.addressIndexes.subarray(start, end)) {
      const isRange = addresses.lastHouseNumbers[index] > houseNumber;
      if (!isRange || !locationByCity.has(addresses.cityIndexes[index])) {
        locationByCity.set(addresses.cityIndexes[index], locateAddress(addresses, index, 'exact'));
      }
    }
    return [...locationByCity.values()];
  }

  if (street.addressIndexes.length === 0) {
    return [];
  }
  const below = [
    ...street.addressIndexes.subarray(Math.max(start - NEIGHBOR_COUNT, 0), start),
  ].reverse();
  const above = [...street.addressIndexes.subarray(start, start + NEIGHBOR_COUNT)];
  const range = below.find(
    (index) =>
      houseNumber <= addresses.lastHouseNumbers[index] &&
      addresses.lastHouseNumbers[index] - addresses.houseNumbers[index] < BLOCK_NUMBER_COUNT,
  );
  const location =
    range === undefined
      ? interpolateNumber(addresses, houseNumber, below, above)
      : locateAddress(addresses, range, 'range');
  return location ? [location] : [];
}
