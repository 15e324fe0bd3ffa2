import fc from 'fast-check';

import { InputFileError } from '../../lib/InputFileError.ts';

export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 300 };

/** Yields `bytes` with a few bytes overwritten, and sometimes truncated. */
export function createDamagedFileArbitrary(bytes: Buffer): fc.Arbitrary<Buffer> {
  const offsetArbitrary = fc.nat(bytes.length - 1);
  const byteArbitrary = fc.oneof(fc.constantFrom(...Buffer.from('",;\n\r{}[]-.0 ')), fc.nat(255));
  return fc
    .tuple(
      fc.array(fc.tuple(offsetArbitrary, byteArbitrary), { maxLength: 4 }),
      fc.option(offsetArbitrary, { nil: undefined, freq: 2 }),
    )
    .map(([edits, length]) => {
      const copy = Buffer.from(bytes);
      edits.forEach(([offset, byte]) => copy.writeUInt8(byte, offset));
      return copy.subarray(0, length);
    });
}

/** Yields FeatureCollections with arbitrary JSON in the geometries and in the named properties. */
export function createGeoJsonArbitrary(propertyNames: string[]): fc.Arbitrary<Buffer> {
  const valueArbitrary = fc.oneof(fc.string(), fc.jsonValue({ maxDepth: 3 }));
  const featureArbitrary = fc.record({
    type: fc.constant('Feature'),
    properties: fc.record(Object.fromEntries(propertyNames.map((name) => [name, valueArbitrary]))),
    geometry: fc.record({
      type: fc.constantFrom('Point', 'Polygon', 'MultiPolygon', 'LineString'),
      coordinates: fc.oneof(
        fc.constant([-78, 39]),
        fc.tuple(fc.double(), fc.double()),
        valueArbitrary,
      ),
    }),
  });
  return fc
    .array(featureArbitrary, { maxLength: 3 })
    .map((features) => Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })));
}

/** Resolves to undefined for an InputFileError, and rejects for any other error. */
export function ignoreInputFileError<Result>(promise: Promise<Result>) {
  return promise.catch((error: unknown) => {
    if (error instanceof InputFileError) {
      return undefined;
    }
    throw error;
  });
}
