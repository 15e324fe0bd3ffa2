import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { readAddresses } from '../addresses/readAddresses.ts';
import { getDistanceMeters } from '../lib/coordinate.ts';
import { readStreets } from '../streets/readStreets.ts';
import { createGeocoder } from './createGeocoder.ts';
import { getAddressPoint } from './sources/addresses.ts';
import { QUERY_FORMS } from './testing/queryForms.ts';

const MIN_FOUND_SHARE = 0.97;
const MAX_ERROR_METERS = 100;
/** A larger file is sampled at even intervals. */
const MAX_SAMPLE_COUNT = 6000;

function readDataFile(fileName: string): Promise<Buffer> {
  return readFile(join(process.env.REAL_DATA_DIRECTORY!, fileName));
}

describe.each([
  { addressFile: 'richmond/addresses.csv', streetFile: 'richmond/streets.osm.pbf' },
  { addressFile: 'portland/addresses.csv', streetFile: 'portland/streets.osm.pbf' },
  { addressFile: 'addresses/oa_santa_clara.csv' },
])('$addressFile', async ({ addressFile, streetFile }) => {
  const addresses = await readAddresses(await readDataFile(addressFile), addressFile);
  const streets = streetFile
    ? await readStreets(await readDataFile(streetFile), streetFile)
    : undefined;
  const geocoder = createGeocoder({ addresses, streets, stops: [] });
  const interval = Math.ceil(addresses.addressCount / MAX_SAMPLE_COUNT);
  const sample = [...addresses.houseNumbers.keys()].filter((index) => index % interval === 0);

  test.each(Object.keys(QUERY_FORMS))(
    'of addresses typed %s, 97 in 100 are among the first three results',
    (form) => {
      const foundIndexes = sample.filter((index) => {
        const houseNumber = addresses.houseNumbers[index];
        const query = QUERY_FORMS[form]({
          houseNumber,
          street: addresses.streetNames[addresses.streetIndexes[index]],
          city: addresses.cityNames[addresses.cityIndexes[index]],
        });
        return geocoder
          .search(query)
          .slice(0, 3)
          .some(
            (place) =>
              place.label.startsWith(`${houseNumber} `) &&
              getDistanceMeters(place, getAddressPoint(addresses, index)) <= MAX_ERROR_METERS,
          );
      });

      expect(foundIndexes.length / sample.length).toBeGreaterThanOrEqual(MIN_FOUND_SHARE);
    },
  );
});
