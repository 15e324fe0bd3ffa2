import { z } from 'zod';

import type { Coordinate } from '../lib/coordinate.ts';

/** Files converted from CSV often have their numbers in quotes. */
const degreesSchema = z.union([z.number(), z.string().min(1).pipe(z.coerce.number())]);
const positionSchema = z.tuple([degreesSchema, degreesSchema], z.unknown());
const ringSchema = z.array(positionSchema).min(1);
const polygonSchema = z.array(ringSchema).min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: ringSchema }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

type Position = z.infer<typeof positionSchema>;

/** Returns a point's position or the center of a polygon's bounding box; nothing for other values. */
export function findGeometryCenter(value: unknown): Coordinate | undefined {
  const { data: geometry } = geometrySchema.safeParse(value);
  switch (geometry?.type) {
    case 'Point':
      return getBoundsCenter([geometry.coordinates]);
    case 'MultiPoint':
      return getBoundsCenter(geometry.coordinates);
    case 'Polygon':
      return getBoundsCenter(geometry.coordinates[0]);
    case 'MultiPolygon':
      return getBoundsCenter(geometry.coordinates.flatMap((polygon) => polygon[0]));
    default:
      return undefined;
  }
}

function getBoundsCenter(positions: Position[]): Coordinate {
  return {
    lng: getMidrange(positions.map((position) => position[0])),
    lat: getMidrange(positions.map((position) => position[1])),
  };
}

function getMidrange(values: number[]): number {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return (min + max) / 2;
}
