import { OSMTransform, parse } from 'osm-pbf-parser-node';

import { InputFileError } from '../../lib/InputFileError.ts';
import { listPbfBlocks } from './listPbfBlocks.ts';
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
export function* readPbfElements(bytes: Buffer, fileName: string): Generator<OsmElement[]> {
  const options = new OSMTransform({ withTags: { node: false } });
  try {
    for (const block of listPbfBlocks(bytes)) {
      yield parse(block, options) as OsmElement[];
    }
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new InputFileError(
      fileName,
      `The file is truncated or is not OpenStreetMap PBF (${cause}).`,
    );
  }
}
