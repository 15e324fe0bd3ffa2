import { inflateSync } from 'node:zlib';

import { OSMTransform, parse } from 'osm-pbf-parser-node';

import { InputFileError } from '../../lib/InputFileError.ts';
import { MAX_PBF_BLOCK_BYTES } from './limits.ts';
import type { Tags } from './tags.ts';

export interface OsmRelation {
  type: 'relation';
  members: { type: string; ref: number; role?: string }[];
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

type OsmElement = { type: 'node'; id: number; lat: number; lon: number } | OsmWay | OsmRelation;

/** Yields the elements of each block, so that only one block is decoded in memory at a time. */
export async function* readPbfElements(
  bytes: Buffer,
  fileName: string,
): AsyncGenerator<OsmElement[]> {
  const transform = new OSMTransform({ writeRaw: true, withTags: { node: false } });
  try {
    for await (const block of transform.end(bytes)) {
      // The header arrives as an array, and each data block as compressed bytes.
      if (block instanceof Uint8Array) {
        const blockBytes = inflateSync(block, { maxOutputLength: MAX_PBF_BLOCK_BYTES });
        yield parse(blockBytes, transform) as OsmElement[];
      }
    }
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new InputFileError(
      fileName,
      `The file is truncated or is not OpenStreetMap PBF (${cause}).`,
    );
  }
}
