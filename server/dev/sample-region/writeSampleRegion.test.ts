import { createHash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { polygonContains } from 'd3-polygon';
import type { Feature, FeatureCollection, LineString, Polygon } from 'geojson';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listPairs, type Point } from './geometry.ts';
import { HOME, WORK } from './landmarks.ts';
import { writeSampleRegion } from './writeSampleRegion.ts';

type Tags = Partial<Record<'highway' | 'name' | 'oneway' | 'bridge' | 'natural', string>>;
type Way = Feature<LineString, Tags>;
type Edge = [from: string, to: string];

let directory: string;
let ways: Way[];
let waterOutlines: Point[][];
let addresses: Record<string, string>[];

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'sample-region-'));
  await writeSampleRegion(join(directory, 'first'));
  const readText = (fileName: string) => readFile(join(directory, 'first', fileName), 'utf8');
  const { features } = JSON.parse(await readText('streets.geojson')) as FeatureCollection<
    LineString | Polygon,
    Tags
  >;
  ways = features.filter((feature): feature is Way => feature.geometry.type === 'LineString');
  waterOutlines = features
    .filter((feature) => feature.properties.natural === 'water')
    .map((feature) => feature.geometry.coordinates[0] as Point[]);
  addresses = Papa.parse<Record<string, string>>(await readText('addresses.csv'), {
    header: true,
  }).data;
});

afterAll(() => rm(directory, { recursive: true }));

async function hashFiles(regionDirectory: string): Promise<string[]> {
  const fileNames = await readdir(regionDirectory);
  const contents = await Promise.all(
    fileNames.map((name) => readFile(join(regionDirectory, name))),
  );
  return contents.map((bytes) => createHash('sha256').update(bytes).digest('hex'));
}

function listWaysExcept(highways: string[]): Way[] {
  return ways.filter((way) => !highways.includes(way.properties.highway ?? ''));
}

function listEdges(way: Way): Edge[] {
  return listPairs(way.geometry.coordinates.map(String));
}

function reverseEdges(edges: Edge[]): Edge[] {
  return edges.map(([from, to]) => [to, from]);
}

function countUnreachableVertices(edges: Edge[]): number {
  const neighbors = new Map<string, string[]>(edges.flat().map((vertex) => [vertex, []]));
  edges.forEach(([from, to]) => neighbors.get(from)?.push(to));
  const visited = new Set(edges[0]?.slice(0, 1));
  for (const vertex of visited) {
    neighbors.get(vertex)?.forEach((neighbor) => visited.add(neighbor));
  }
  return neighbors.size - visited.size;
}

test('a second run writes the same bytes', async () => {
  await writeSampleRegion(join(directory, 'second'));

  expect(await hashFiles(join(directory, 'second'))).toEqual(
    await hashFiles(join(directory, 'first')),
  );
});

test('the walkable network is connected', () => {
  const edges = listWaysExcept(['motorway', 'motorway_link']).flatMap(listEdges);

  expect(countUnreachableVertices([...edges, ...reverseEdges(edges)])).toBe(0);
});

test('the drivable network is strongly connected', () => {
  const edges = listWaysExcept(['footway', 'cycleway', 'steps']).flatMap((way) =>
    way.properties.oneway ? listEdges(way) : [...listEdges(way), ...reverseEdges(listEdges(way))],
  );

  expect(countUnreachableVertices(edges)).toBe(0);
  expect(countUnreachableVertices(reverseEdges(edges))).toBe(0);
});

test('only bridges cross water', () => {
  const waysOverWater = ways.filter((way) =>
    way.geometry.coordinates.some((position) =>
      waterOutlines.some((outline) => polygonContains(outline, position as Point)),
    ),
  );

  expect(waysOverWater).not.toEqual([]);
  expect(waysOverWater).toEqual(ways.filter((way) => way.properties.bridge));
});

test('there are over 5,000 addresses', () => {
  expect(addresses.length).toBeGreaterThan(5000);
});

test.each([HOME, WORK])('the landmark $label is in the address file', ({ label, lat, lng }) => {
  const matches = addresses.filter((row) => `${row.NUMBER} ${row.STREET}` === label);

  expect(matches).toMatchObject([{ LAT: String(lat), LON: String(lng) }]);
});
