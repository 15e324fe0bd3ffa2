import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { InputFileError } from '../lib/InputFileError.ts';
import { createStreetRouter } from './createStreetRouter.ts';
import { MAX_GEOJSON_BYTES, MAX_PBF_BLOCK_BYTES } from './import/limits.ts';
import { readStreets } from './readStreets.ts';
import { getEdgeCount } from './streetData.ts';
import { createPbf, encodePbfBlock, wrapPbfBlock, type PbfContents } from './testing/createPbf.ts';
import {
  createArea,
  createStreet,
  createTestStreets,
  toCoordinate,
  toGeoJsonBytes,
} from './testing/testMap.ts';

const STREET = { id: 1, nodeIds: [1, 2, 3], tags: { highway: 'residential', name: 'Oak Street' } };
const WATER = { type: 'multipolygon', natural: 'water' };
const NODES = {
  1: toCoordinate(0, 0),
  2: toCoordinate(100, 0),
  3: toCoordinate(200, 0),
  // The corners of a river, then those of its island.
  11: toCoordinate(0, 100),
  12: toCoordinate(900, 100),
  13: toCoordinate(900, 300),
  14: toCoordinate(0, 300),
  21: toCoordinate(400, 150),
  22: toCoordinate(500, 150),
  23: toCoordinate(450, 250),
};

function readPbf(contents: Partial<PbfContents>) {
  return readStreets(createPbf({ nodes: NODES, ways: [STREET], ...contents }), 'streets.osm.pbf');
}

describe('PBF', () => {
  test('a way without junctions becomes one edge with its name and length', async () => {
    const streets = await readPbf({});

    expect(streets.ways.names).toEqual(['Oak Street']);
    expect([...streets.edges.lengthsMeters].map(Math.round)).toEqual([200]);
  });

  test('a way is split where another way meets it', async () => {
    const branch = { id: 2, nodeIds: [2, 11], tags: { highway: 'footway' } };

    expect(getEdgeCount(await readPbf({ ways: [STREET, branch] }))).toBe(3);
  });

  test('a multipolygon is assembled from ways in either direction, with its island', async () => {
    const { areas } = await readPbf({
      ways: [
        STREET,
        { id: 2, nodeIds: [11, 12, 13] },
        { id: 3, nodeIds: [11, 14, 13] },
        { id: 4, nodeIds: [21, 22, 23, 21] },
      ],
      relations: [{ outerWayIds: [2, 3], innerWayIds: [4], tags: WATER }],
    });

    expect(areas).toMatchObject([{ kind: 'water', rings: { length: 2 } }]);
  });

  test('two river banks that the extract cuts off close into one area', async () => {
    const { areas } = await readPbf({
      ways: [STREET, { id: 2, nodeIds: [11, 12] }, { id: 3, nodeIds: [14, 13] }],
      relations: [{ outerWayIds: [2, 98, 3, 99], tags: WATER }],
    });

    expect(areas).toMatchObject([{ kind: 'water', rings: { length: 1 } }]);
  });

  test('an outer way that repeats the tags of its relation is not a second area', async () => {
    const { areaCount } = await readPbf({
      ways: [STREET, { id: 2, nodeIds: [11, 12, 13, 11], tags: { natural: 'water' } }],
      relations: [{ outerWayIds: [2], tags: WATER }],
    });

    expect(areaCount).toBe(1);
  });

  test('a way is cut at a missing node, with a warning', async () => {
    const streets = await readPbf({ ways: [{ ...STREET, nodeIds: [1, 2, 99, 11, 12] }] });

    expect(streets.streetCount).toBe(2);
    expect(streets.warnings).toEqual([expect.stringContaining('lacks some of their nodes: 1')]);
  });

  test('a truncated file is refused', async () => {
    const bytes = createPbf({ nodes: NODES, ways: [STREET] }).subarray(0, -5);

    await expect(readStreets(bytes, 'a.osm.pbf')).rejects.toThrow(
      'a.osm.pbf: The file is truncated',
    );
  });

  test('a block that inflates past the limit of the format is refused', async () => {
    const bytes = wrapPbfBlock(new Uint8Array(MAX_PBF_BLOCK_BYTES + 1));

    await expect(readStreets(bytes, 'a.osm.pbf')).rejects.toThrow(String(MAX_PBF_BLOCK_BYTES));
  });

  test('the header block is not inflated', async () => {
    const header = wrapPbfBlock(Buffer.alloc(MAX_PBF_BLOCK_BYTES + 1, 0xff), 'OSMHeader');
    const bytes = Buffer.concat([header, createPbf({ nodes: NODES, ways: [STREET] })]);

    expect((await readStreets(bytes, 'a.osm.pbf')).streetCount).toBe(1);
  });
});

describe('GeoJSON', () => {
  test('lines connect only where they share a coordinate', async () => {
    const streets = await createTestStreets(
      createStreet('0,0 100,0 200,0'),
      createStreet('100,0 100,100'),
      createStreet('150,-50 150,50'),
    );

    expect(getEdgeCount(streets)).toBe(4);
  });

  test('water and parks are kept, and other areas are not', async () => {
    const { areas } = await createTestStreets(
      createStreet('0,0 100,0'),
      createArea('0,10 50,50', { natural: 'water' }),
      createArea('0,60 50,90', { leisure: 'park' }),
      createArea('60,10 90,50', { building: 'yes' }),
    );

    expect(areas.map(({ kind }) => kind)).toEqual(['water', 'park']);
  });

  test('streets that do not connect get a warning', async () => {
    const lines = Array.from({ length: 10 }, (_, row) =>
      createStreet(`0,${row * 50} 100,${row * 50}`),
    );

    expect((await createTestStreets(...lines)).warnings).toEqual([
      expect.stringContaining('do not connect'),
    ]);
  });

  test('projected coordinates are refused with the number of the feature', async () => {
    const geometry = {
      type: 'LineString' as const,
      coordinates: [
        [284000, 4157000],
        [284100, 4157000],
      ],
    };

    await expect(
      createTestStreets(createStreet('0,0 9,0'), { ...createStreet('0,0'), geometry }),
    ).rejects.toThrow('Feature 2 has an invalid geometry: Expected WGS 84');
  });
});

test.each([
  { fileName: 'streets.shp', bytes: Buffer.from('x'), cause: 'ends in .osm.pbf or .geojson' },
  { fileName: 'streets.osm.pbf', bytes: Buffer.alloc(0), cause: 'is empty' },
  {
    fileName: 'streets.osm.pbf',
    bytes: Buffer.from('<?xml version="1.0"?><osm/>'),
    cause: 'is not OpenStreetMap PBF',
  },
  { fileName: 'streets.geojson', bytes: Buffer.from('{"type":'), cause: 'not valid JSON' },
  {
    fileName: 'streets.geojson',
    bytes: Buffer.from('[]'),
    cause: 'not a GeoJSON FeatureCollection',
  },
  { fileName: 'streets.geojson', bytes: toGeoJsonBytes([]), cause: 'has no streets' },
  {
    fileName: 'streets.geojson',
    bytes: Buffer.alloc(MAX_GEOJSON_BYTES + 1),
    cause: 'the limit is 100 MiB',
  },
])('an unusable $fileName is refused with $cause', async ({ fileName, bytes, cause }) => {
  await expect(readStreets(bytes, fileName)).rejects.toThrow(cause);
});

describe('a corrupted file gives routable streets or an InputFileError', () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 });
  const toBuffer = (bytes: Uint8Array) => Buffer.from(bytes);
  const contents = {
    nodes: NODES,
    ways: [STREET, { id: 2, nodeIds: [11, 12, 13] }, { id: 3, nodeIds: [11, 14, 13] }],
    relations: [{ outerWayIds: [2, 3], tags: WATER }],
  };

  test.each([
    { part: 'the PBF framing', fileName: 'a.pbf', original: createPbf(contents), wrap: toBuffer },
    {
      part: 'a PBF block',
      fileName: 'a.pbf',
      original: encodePbfBlock(contents),
      wrap: wrapPbfBlock,
    },
    {
      part: 'GeoJSON',
      fileName: 'a.geojson',
      original: toGeoJsonBytes([
        createStreet('0,0 99,0'),
        createArea('0,9 50,50', { natural: 'water' }),
      ]),
      wrap: toBuffer,
    },
  ])('in $part', async ({ fileName, original, wrap }) => {
    const property = fc.asyncProperty(edits, async (byteEdits) => {
      const bytes = Uint8Array.from(original);
      byteEdits.forEach(([index, value]) => (bytes[index % bytes.length] = value));
      try {
        createStreetRouter(await readStreets(wrap(bytes), fileName)).findPath(
          'walk',
          NODES[1],
          NODES[3],
          600,
        );
      } catch (error) {
        expect(error).toBeInstanceOf(InputFileError);
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
