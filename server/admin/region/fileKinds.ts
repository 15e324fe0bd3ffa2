import type { Schemas } from '../api/client.ts';

export type FileKind = Schemas['RegionFileKind'];
export type RegionFile = Schemas['RegionFile'];
export type RegionFileDetail = Schemas['RegionFileDetail'];

interface KindDescription {
  title: string;
  uploadTitle: string;
  /** What to upload, and where to get it. */
  uploadHint: string;
  extensions: string[];
  /** What riders get while no file of this kind is in use. */
  absenceEffect: string;
}

export const FILE_KINDS: Record<FileKind, KindDescription> = {
  schedule: {
    title: 'Schedules',
    uploadTitle: 'Add a schedule',
    uploadHint:
      'Use the GTFS zip file from your transit agency, without unzipping it. You can add it early: it takes over on its first service date.',
    extensions: ['.zip'],
    absenceEffect: 'Riders cannot plan transit trips without a schedule.',
  },
  streets: {
    title: 'Streets',
    uploadTitle: 'Update the streets',
    uploadHint:
      'Use an OpenStreetMap extract that covers every stop and lot. It sets the walking, biking and driving routes.',
    extensions: ['.pbf', '.geojson', '.json'],
    absenceEffect: 'Without streets, walks and drives are estimated in straight lines.',
  },
  addresses: {
    title: 'Addresses',
    uploadTitle: 'Update the addresses',
    uploadHint:
      'Use a list of addresses with latitude and longitude, from your city, your county or OpenAddresses.',
    extensions: ['.csv', '.xlsx', '.geojson', '.json', '.ndjson'],
    absenceEffect: 'Without addresses, riders can search only for streets, stops and lots.',
  },
};

export const COUNT_LABELS: Record<RegionFile['counts'][number]['name'], string> = {
  routes: 'Routes',
  stops: 'Stops',
  trips: 'Trips',
  stopTimes: 'Stop times',
  streets: 'Streets',
  areas: 'Parks and waters',
  addresses: 'Addresses',
  intersections: 'Intersections',
  skippedRows: 'Skipped rows',
};

export function getKindPath(kind: FileKind): string {
  return `/region?kind=${kind}`;
}

export function getReportPath(file: Pick<RegionFile, 'id'>): string {
  return `/region/${file.id}/show`;
}
