import { inflateSync } from 'node:zlib';

import Pbf from 'pbf';

import { MAX_PBF_BLOCK_BYTES } from './limits.ts';

// Field numbers are those of OpenStreetMap's fileformat.proto.
const HEADER_TYPE_FIELD = 1;
const HEADER_BLOB_SIZE_FIELD = 3;
const BLOB_ZLIB_DATA_FIELD = 3;

const HEADER_SIZE_BYTES = 4;

function parseHeader(bytes: Buffer) {
  const header = { type: '', blobSize: 0 };
  const message = new Pbf(bytes);
  message.readFields((field) => {
    if (field === HEADER_TYPE_FIELD) {
      header.type = message.readString();
    } else if (field === HEADER_BLOB_SIZE_FIELD) {
      header.blobSize = message.readVarint();
    }
  }, undefined);
  return header;
}

function inflateBlob(bytes: Buffer): Buffer {
  let zlibData: Uint8Array | undefined;
  const message = new Pbf(bytes);
  message.readFields((field) => {
    if (field === BLOB_ZLIB_DATA_FIELD) {
      zlibData = message.readBytes();
    }
  }, undefined);
  if (!zlibData) {
    throw new Error('a block is not compressed with zlib');
  }
  return inflateSync(zlibData, { maxOutputLength: MAX_PBF_BLOCK_BYTES });
}

/**
 * Yields each data block, inflated. It replaces osm-pbf-parser-node's stream, which inflates
 * without a size limit.
 */
export function* listPbfBlocks(bytes: Buffer): Generator<Buffer> {
  let offset = 0;

  function takeBytes(byteCount: number): Buffer {
    if (offset + byteCount > bytes.length) {
      throw new Error(`the block at byte ${offset} is incomplete`);
    }
    offset += byteCount;
    return bytes.subarray(offset - byteCount, offset);
  }

  while (offset < bytes.length) {
    const headerSize = takeBytes(HEADER_SIZE_BYTES).readUInt32BE();
    const { type, blobSize } = parseHeader(takeBytes(headerSize));
    const blob = takeBytes(blobSize);
    if (type === 'OSMData') {
      yield inflateBlob(blob);
    } else if (type !== 'OSMHeader') {
      throw new Error('a block has an unknown type');
    }
  }
}
