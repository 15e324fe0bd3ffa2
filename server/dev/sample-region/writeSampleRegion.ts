import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Papa from 'papaparse';
import { ZipFile } from 'yazl';
import { listAddressRows } from './addresses.ts';
import { listLotRows } from './lots.ts';
import { createGeoJson } from './map/createGeoJson.ts';
import { createMap } from './map/createMap.ts';
import { createRandom, SEED } from './random.ts';
import { createGtfsTables } from './transit/createGtfsTables.ts';

/** A fixed modification time keeps the archive's bytes the same on every run. */
const ZIP_ENTRY_OPTIONS = { mtime: new Date(2020, 0, 1), compressionLevel: 1 };

/** Writes the fictional metro area as a region directory. Every run produces the same files. */
export async function writeSampleRegion(outputDirectory: string): Promise<void> {
  const site = createMap(createRandom(SEED));
  const contentsByFileName = {
    'streets.geojson': JSON.stringify(createGeoJson(site)),
    'addresses.csv': Papa.unparse(listAddressRows(site)),
    'lots.csv': Papa.unparse(listLotRows(site.network)),
    'gtfs.zip': createZipStream(createGtfsTables(site.network)),
  };
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(
    Object.entries(contentsByFileName).map(([fileName, contents]) =>
      writeFile(join(outputDirectory, fileName), contents),
    ),
  );
}

function createZipStream(rowsByFileName: Record<string, object[]>): NodeJS.ReadableStream {
  const zip = new ZipFile();
  for (const [fileName, rows] of Object.entries(rowsByFileName)) {
    zip.addBuffer(Buffer.from(Papa.unparse(rows)), fileName, ZIP_ENTRY_OPTIONS);
  }
  zip.end();
  return zip.outputStream;
}
