import { InputFileError } from '../lib/InputFileError.ts';
import { buildStreetData } from './import/buildStreetData.ts';
import { formatMebibytes, MAX_GEOJSON_BYTES, MAX_PBF_BYTES } from './import/limits.ts';
import { readGeoJson } from './import/readGeoJson.ts';
import { readPbf } from './import/readPbf.ts';
import { getEdgeCount, type StreetData } from './streetData.ts';

const FORMATS = [
  { fileNamePattern: /\.pbf$/i, maxBytes: MAX_PBF_BYTES, readMap: readPbf },
  { fileNamePattern: /\.(geo)?json$/i, maxBytes: MAX_GEOJSON_BYTES, readMap: readGeoJson },
];

/** Below this number of ways, a network without junctions can be intentional. */
const MIN_STREET_COUNT_FOR_JUNCTION_WARNING = 10;

/** Reads an OpenStreetMap PBF file, or GeoJSON whose properties are OpenStreetMap tags. */
export async function readStreets(bytes: Buffer, fileName: string): Promise<StreetData> {
  const format = FORMATS.find(({ fileNamePattern }) => fileNamePattern.test(fileName));
  if (!format) {
    throw new InputFileError(fileName, 'Expected a file name that ends in .osm.pbf or .geojson.');
  }
  if (bytes.length === 0) {
    throw new InputFileError(fileName, 'The file is empty.');
  }
  if (bytes.length > format.maxBytes) {
    const cause = `The file is ${formatMebibytes(bytes.length)}; the limit is ${formatMebibytes(format.maxBytes)}.`;
    throw new InputFileError(fileName, `${cause} Use a smaller extract.`);
  }
  const map = format.readMap(bytes, fileName);
  if (map.streets.length === 0) {
    throw new InputFileError(
      fileName,
      'The file has no streets. Expected lines with an OpenStreetMap "highway" tag.',
    );
  }
  const streets = buildStreetData(map);
  // Isolated lines have two nodes for each edge; a connected network has about one.
  const nodesPerEdge = streets.nodes.length / 2 / getEdgeCount(streets);
  if (streets.streetCount >= MIN_STREET_COUNT_FOR_JUNCTION_WARNING && nodesPerEdge > 1.5) {
    streets.warnings.push('Most streets do not connect. Lines that meet must share a point.');
  }
  return streets;
}
