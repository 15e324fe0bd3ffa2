const MEBIBYTE = 1024 * 1024;

/** A metropolitan extract is 5 to 150 MiB. */
export const MAX_PBF_BYTES = 256 * MEBIBYTE;
/** The PBF format's own limit on an uncompressed block. */
export const MAX_PBF_BLOCK_BYTES = 32 * MEBIBYTE;
/** GeoJSON is parsed whole, which takes several times its size in memory. */
export const MAX_GEOJSON_BYTES = 100 * MEBIBYTE;
/** Counts the points of all ways except buildings. */
export const MAX_POINT_COUNT = 20_000_000;

export function formatMebibytes(byteCount: number): string {
  return `${Math.ceil(byteCount / MEBIBYTE)} MiB`;
}
