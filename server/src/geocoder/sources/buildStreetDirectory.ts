import type { AddressData } from '../../addresses/addressData.ts';
import { getDistanceMeters, type Coordinate } from '../../lib/coordinate.ts';
import { findMinimum, getOrInsert } from '../../lib/collections.ts';
import { getCentroid, getPoint } from '../../streets/geometry.ts';
import type { StreetData } from '../../streets/streetData.ts';
import { getBaseKey, type StreetName } from '../text/parseStreetName.ts';
import { groupByProximity } from './groupByProximity.ts';
import { groupByStreetName, listStreetPoints, type StreetPoint } from './groupByStreetName.ts';
import { mergeStraySpellings } from './mergeStraySpellings.ts';
import type { Intersection, Street, StreetDirectory } from './street.ts';

const NO_ADDRESSES = new Uint32Array();

function createStreet(
  { label, words }: StreetName,
  points: StreetPoint[],
  { houseNumbers }: AddressData,
): Street {
  const indexes = points
    .filter(({ source }) => source === 'address')
    .map(({ index }) => index)
    .sort((first, second) => houseNumbers[first] - houseNumbers[second]);
  const addressIndexes = indexes.length > 0 ? Uint32Array.from(indexes) : NO_ADDRESSES;
  const centroid = getCentroid(points);
  const { lat, lng } =
    findMinimum(points, (point) => getDistanceMeters(point, centroid)) ?? points[0];
  return {
    label,
    words,
    center: { lat, lng },
    pointCount: points.length,
    addressIndexes,
    houseNumbers:
      indexes.length > 0 ? addressIndexes.map((index) => houseNumbers[index]) : NO_ADDRESSES,
    intersections: [],
  };
}

/** Returns an intersection for each pair of `streets`, and adds it to both. */
function connectStreets({ lat, lng }: Coordinate, streets: Street[]): Intersection[] {
  const intersections: Intersection[] = [];
  streets.forEach((firstStreet, index) => {
    for (const secondStreet of streets.slice(index + 1)) {
      // Where E Broad St becomes W Broad St, the two do not cross.
      if (getBaseKey(firstStreet.words) !== getBaseKey(secondStreet.words)) {
        const intersection = { lat, lng, firstStreet, secondStreet };
        firstStreet.intersections.push(intersection);
        secondStreet.intersections.push(intersection);
        intersections.push(intersection);
      }
    }
  });
  return intersections;
}

function listGraphIntersections(
  { edges, nodes }: StreetData,
  streetByWayIndex: (Street | undefined)[],
): Intersection[] {
  const streetsByNode = new Map<number, Street[]>();
  edges.wayIndexes.forEach((wayIndex, edgeIndex) => {
    const street = streetByWayIndex[wayIndex];
    for (const node of [edges.startNodes[edgeIndex], edges.endNodes[edgeIndex]]) {
      if (street && !streetsByNode.get(node)?.includes(street)) {
        getOrInsert(streetsByNode, node, (): Street[] => []).push(street);
      }
    }
  });
  return [...streetsByNode].flatMap(([node, streets]) =>
    connectStreets(getPoint(nodes, node), streets),
  );
}

export function buildStreetDirectory(
  addresses: AddressData,
  streetData: StreetData | undefined,
): StreetDirectory {
  const streets: Street[] = [];
  const streetByAddressIndex = new Array<Street>(addresses.addressCount);
  const streetByWayIndex = new Array<Street | undefined>(streetData?.streetCount ?? 0);
  const streetsByIntersectionIndex = addresses.intersections.map((): Street[] => []);

  const groups = groupByStreetName(addresses, streetData);
  mergeStraySpellings(groups, (group) => listStreetPoints(group, addresses, streetData));
  for (const group of groups) {
    for (const points of groupByProximity(listStreetPoints(group, addresses, streetData))) {
      const street = createStreet(group.name, points, addresses);
      streets.push(street);
      for (const { source, index } of points) {
        if (source === 'intersection') {
          streetsByIntersectionIndex[index].push(street);
        } else {
          (source === 'address' ? streetByAddressIndex : streetByWayIndex)[index] = street;
        }
      }
    }
  }

  const intersections = [
    ...(streetData ? listGraphIntersections(streetData, streetByWayIndex) : []),
    ...addresses.intersections.flatMap((point, index) =>
      connectStreets(point, streetsByIntersectionIndex[index]),
    ),
  ];
  return { streets, intersections, streetByAddressIndex, streetByWayIndex };
}
