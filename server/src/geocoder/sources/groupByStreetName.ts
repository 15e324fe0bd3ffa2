import type { AddressData } from '../../addresses/addressData.ts';
import type { Coordinate } from '../../lib/coordinate.ts';
import { listPoints } from '../../streets/geometry.ts';
import { getRoadClass, getWayPoints, type StreetData } from '../../streets/streetData.ts';
import { parseStreetName, type StreetName } from '../text/parseStreetName.ts';
import { getAddressPoint } from './addresses.ts';

/** The records that use one street name, in any locality and spelling. */
export interface NameGroup {
  name: StreetName;
  addressIndexes: number[];
  /** Indexes into `AddressData.intersections`. */
  intersectionIndexes: number[];
  wayIndexes: number[];
}

type PointSource = 'address' | 'intersection' | 'way';

/** A point of a street, and the index of the record that it comes from. */
export interface StreetPoint extends Coordinate {
  source: PointSource;
  index: number;
}

export function listStreetPoints(
  group: NameGroup,
  addresses: AddressData,
  streets: StreetData | undefined,
): StreetPoint[] {
  const points: StreetPoint[] = [];
  const addPoint = (source: PointSource, index: number, { lat, lng }: Coordinate) =>
    points.push({ source, index, lat, lng });
  group.addressIndexes.forEach((index) =>
    addPoint('address', index, getAddressPoint(addresses, index)),
  );
  group.intersectionIndexes.forEach((index) =>
    addPoint('intersection', index, addresses.intersections[index]),
  );
  if (streets) {
    for (const index of group.wayIndexes) {
      listPoints(getWayPoints(streets, index)).forEach((point) => addPoint('way', index, point));
    }
  }
  return points;
}

export function groupByStreetName(
  addresses: AddressData,
  streets: StreetData | undefined,
): NameGroup[] {
  const groupByTerms = new Map<string, NameGroup>();
  const groupBySpelling = new Map<string, NameGroup>();

  function getGroup(spelling: string): NameGroup {
    let group = groupBySpelling.get(spelling);
    if (!group) {
      const name = parseStreetName(spelling);
      const terms = name.words
        .map(({ term, role }) => (role === 'base' ? term : ` ${term}`))
        .join('');
      group = groupByTerms.get(terms) ?? {
        name,
        addressIndexes: [],
        intersectionIndexes: [],
        wayIndexes: [],
      };
      groupByTerms.set(terms, group);
      groupBySpelling.set(spelling, group);
    }
    return group;
  }

  // A group takes its label from the first spelling, and the map's letter case is the better one.
  streets?.ways.names.forEach((spelling, wayIndex) => {
    const roadClass = getRoadClass(streets, wayIndex);
    if (spelling !== '' && roadClass !== 'motorway' && roadClass !== 'ramp') {
      getGroup(spelling).wayIndexes.push(wayIndex);
    }
  });
  const addressGroups = addresses.streetNames.map(getGroup);
  addresses.streetIndexes.forEach((nameIndex, addressIndex) => {
    addressGroups[nameIndex].addressIndexes.push(addressIndex);
  });
  addresses.intersections.forEach(({ streetIndexes }, intersectionIndex) => {
    streetIndexes.forEach((nameIndex) =>
      addressGroups[nameIndex].intersectionIndexes.push(intersectionIndex),
    );
  });
  return [...groupByTerms.values()];
}
