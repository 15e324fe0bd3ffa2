import type { Stop } from './feed.ts';
import type { FeedArchive } from './FeedArchive.ts';
import { formatName } from './formatName.ts';
import { Registry } from './Registry.ts';

const STOPS = {
  name: 'stops.txt',
  requiredColumns: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
  optionalColumns: ['location_type', 'parent_station', 'wheelchair_boarding'],
} as const;

/** Entrances, pathway nodes and boarding areas, at which no trip stops. */
const IGNORED_LOCATION_TYPES = ['2', '3', '4'];

export interface StopTable {
  stops: Registry<Stop>;
  /** Rows that exist in stops.txt but cannot be used as a stop. */
  ignoredStopIds: Set<string>;
}

export async function readStops(archive: FeedArchive): Promise<StopTable> {
  const stops = new Registry<Stop>();
  const ignoredStopIds = new Set<string>();
  const children: { stop: Stop; parentId: string; inheritsAccess: boolean }[] = [];

  await archive.readTable(STOPS, (row, columns) => {
    if (stops.isDuplicate(archive, row, columns.stop_id)) {
      return;
    }
    const id = row.getText(columns.stop_id);
    if (IGNORED_LOCATION_TYPES.includes(row.getText(columns.location_type))) {
      ignoredStopIds.add(id);
      return;
    }
    // Exporters write an unknown position as two blanks or two zeros.
    if ([columns.stop_lat, columns.stop_lon].every((column) => Number(row.getText(column)) === 0)) {
      archive.addRowWarning('Stops without a position were left out', row, columns.stop_id);
      ignoredStopIds.add(id);
      return;
    }
    const wheelchairBoarding = row.getText(columns.wheelchair_boarding);
    const stop: Stop = {
      id,
      name: formatName(row.getText(columns.stop_name)) || id,
      lat: row.getDegrees(columns.stop_lat, 90),
      lng: row.getDegrees(columns.stop_lon, 180),
      allowsWheelchair: wheelchairBoarding !== '2',
    };
    stops.add(stop);
    const parentId = row.getText(columns.parent_station);
    if (parentId !== '' && parentId !== id) {
      children.push({ stop, parentId, inheritsAccess: !['1', '2'].includes(wheelchairBoarding) });
    }
  });

  for (const { stop, parentId, inheritsAccess } of children) {
    const parentStopIndex = stops.findIndex(parentId);
    if (parentStopIndex === undefined) {
      archive.addWarning('Stops name a station that is not in stops.txt', `stop ${stop.id}`);
      continue;
    }
    stop.parentStopIndex = parentStopIndex;
    if (inheritsAccess) {
      stop.allowsWheelchair = stops.items[parentStopIndex].allowsWheelchair;
    }
  }
  return { stops, ignoredStopIds };
}
