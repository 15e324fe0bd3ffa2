import { deflateSync } from 'node:zlib';

import type { Coordinate } from '../../lib/coordinate.ts';

type Tags = Record<string, string>;

export interface PbfContents {
  nodes: Record<number, Coordinate>;
  ways: { id: number; nodeIds: number[]; tags?: Tags }[];
  relations?: { outerWayIds: number[]; innerWayIds?: number[]; tags: Tags }[];
}

const WAY_MEMBER_TYPE = 1;

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

function toZigzag(value: number): number {
  return value < 0 ? -2 * value - 1 : 2 * value;
}

/** Encodes a protocol buffer field: a number as a varint, anything else as length-delimited. */
function encodeField(fieldNumber: number, value: number | string | number[]): number[] {
  if (typeof value === 'number') {
    return [fieldNumber * 8, ...encodeVarint(value)];
  }
  const bytes = typeof value === 'string' ? [...Buffer.from(value)] : value;
  return [...encodeVarint(fieldNumber * 8 + 2), ...encodeVarint(bytes.length), ...bytes];
}

function encodeMessage(fields: Record<number, number | string | number[]>): number[] {
  return Object.entries(fields).flatMap(([fieldNumber, value]) =>
    encodeField(Number(fieldNumber), value),
  );
}

function encodeDeltas(values: number[]): number[] {
  return values.flatMap((value, index) => encodeVarint(toZigzag(value - (values[index - 1] ?? 0))));
}

/** Field numbers are those of OpenStreetMap's osmformat.proto. */
export function encodePbfBlock({ nodes, ways, relations = [] }: PbfContents): Uint8Array {
  const strings = [''];
  const encodeStrings = (texts: string[]) =>
    texts.flatMap((text) => encodeVarint(strings.push(text) - 1));
  const encodeTags = (tags: Tags = {}) => ({
    2: encodeStrings(Object.keys(tags)),
    3: encodeStrings(Object.values(tags)),
  });

  const denseNodes = encodeMessage({
    1: encodeDeltas(Object.keys(nodes).map(Number)),
    8: encodeDeltas(Object.values(nodes).map(({ lat }) => Math.round(lat * 1e7))),
    9: encodeDeltas(Object.values(nodes).map(({ lng }) => Math.round(lng * 1e7))),
  });
  const wayGroup = ways.flatMap(({ id, nodeIds, tags }) =>
    encodeField(3, encodeMessage({ 1: id, ...encodeTags(tags), 8: encodeDeltas(nodeIds) })),
  );
  const relationGroup = relations.flatMap(({ outerWayIds, innerWayIds = [], tags }, index) => {
    const roles = [...outerWayIds.map(() => 'outer'), ...innerWayIds.map(() => 'inner')];
    const members = {
      8: encodeStrings(roles),
      9: encodeDeltas([...outerWayIds, ...innerWayIds]),
      10: roles.map(() => WAY_MEMBER_TYPE),
    };
    return encodeField(4, encodeMessage({ 1: index + 1, ...encodeTags(tags), ...members }));
  });
  return Uint8Array.from([
    ...encodeField(
      1,
      strings.flatMap((text) => encodeField(1, text)),
    ),
    ...[encodeField(2, denseNodes), wayGroup, relationGroup].flatMap((group) =>
      encodeField(2, group),
    ),
  ]);
}

/** Returns a file with one block. */
export function wrapPbfBlock(block: Uint8Array, type = 'OSMData'): Buffer {
  const blob = encodeMessage({ 3: [...deflateSync(block)] });
  const header = encodeMessage({ 1: type, 3: blob.length });
  return Buffer.from([0, 0, 0, header.length, ...header, ...blob]);
}

export function createPbf(contents: PbfContents): Buffer {
  return wrapPbfBlock(encodePbfBlock(contents));
}
