import { z } from 'zod';

import { InputFileError } from '../../lib/InputFileError.ts';
import { addLine, isRelevantLine } from './addLine.ts';
import { isClosed, type NodePath, type OsmMap } from './osmMap.ts';
import { findAreaKind, type Tags } from './tags.ts';

const RANGE_ERROR = 'Expected WGS 84 longitude and latitude in degrees';

const lineSchema = z.array(
  z.tuple(
    [
      z.number().min(-180, RANGE_ERROR).max(180, RANGE_ERROR),
      z.number().min(-90, RANGE_ERROR).max(90, RANGE_ERROR),
    ],
    z.unknown(),
  ),
);

/** Gives each geometry as a list of polygons, where a line is a polygon's only ring. */
const geometrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('LineString'),
    coordinates: lineSchema.transform((line) => [[line]]),
  }),
  z.object({
    type: z.literal('MultiLineString'),
    coordinates: z.array(lineSchema.transform((line) => [line])),
  }),
  z.object({
    type: z.literal('Polygon'),
    coordinates: z.array(lineSchema).transform((rings) => [rings]),
  }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(lineSchema)) }),
]);

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: z.looseObject({ type: z.string() }).nullish(),
    }),
  ),
});

function parseFeatures(bytes: Buffer, fileName: string) {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new InputFileError(fileName, 'The file is not valid JSON.');
  }
  const collection = collectionSchema.safeParse(json);
  if (!collection.success) {
    throw new InputFileError(fileName, 'The file is not a GeoJSON FeatureCollection.');
  }
  return collection.data.features;
}

/** GIS tools write an absent tag as null or an empty string, and `oneway` as a number or boolean. */
function toTags(properties: Record<string, unknown>): Tags {
  const tags: Tags = {};
  for (const [key, value] of Object.entries(properties)) {
    if (typeof value === 'boolean') {
      tags[key] = value ? 'yes' : 'no';
    } else if (typeof value === 'number' || (typeof value === 'string' && value !== '')) {
      tags[key] = String(value);
    }
  }
  return tags;
}

/** Reads features whose properties are OpenStreetMap tags. Equal coordinates become one node. */
export function readGeoJson(bytes: Buffer, fileName: string): OsmMap {
  const map: OsmMap = {
    nodes: new Float64Array(),
    streets: [],
    areas: [],
    waterLines: [],
    warnings: [],
  };
  const positions: number[] = [];
  const nodeIndexByPosition = new Map<string, number>();
  const toPath = (line: z.infer<typeof lineSchema>): NodePath =>
    line.map(([lng, lat]) => {
      const key = `${lng},${lat}`;
      let nodeIndex = nodeIndexByPosition.get(key);
      if (nodeIndex === undefined) {
        nodeIndex = nodeIndexByPosition.size;
        nodeIndexByPosition.set(key, nodeIndex);
        positions.push(lng, lat);
      }
      return nodeIndex;
    });

  parseFeatures(bytes, fileName).forEach(({ properties, geometry }, featureIndex) => {
    const tags = toTags(properties ?? {});
    if (!geometry || geometry.type.endsWith('Point') || !isRelevantLine(tags)) {
      return;
    }
    const polygons = geometrySchema.safeParse(geometry);
    if (!polygons.success) {
      const cause = polygons.error.issues[0].message;
      throw new InputFileError(
        fileName,
        `Feature ${featureIndex + 1} has an invalid geometry: ${cause}.`,
      );
    }
    const kind = findAreaKind(tags);
    for (const polygon of polygons.data.coordinates) {
      const rings = polygon.map(toPath);
      if (kind && rings.length > 1 && rings.every(isClosed)) {
        map.areas.push({ kind, name: tags.name ?? '', rings });
      } else {
        addLine(map, tags, rings[0] ?? []);
      }
    }
  });
  return { ...map, nodes: Float64Array.from(positions) };
}
