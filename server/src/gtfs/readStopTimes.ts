import { NO_DROP_OFF, NO_PICKUP, type StopTimes } from './feed.ts';
import type { FeedArchive } from './FeedArchive.ts';
import { LARGE_TABLE_LIMITS } from './limits.ts';
import type { StopTable } from './readStops.ts';
import type { TripTable } from './readTrips.ts';
import { BLANK_TIME, repairTripTimes } from './repairTripTimes.ts';
import type { Column, Row } from './Row.ts';
import { SequencedRows } from './SequencedRows.ts';

const STOP_TIMES = {
  name: 'stop_times.txt',
  requiredColumns: ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'],
  optionalColumns: ['pickup_type', 'drop_off_type', 'stop_headsign'],
  limits: LARGE_TABLE_LIMITS,
} as const;

const STOP_INDEX = 0;
const ARRIVAL_TIME = 1;
const DEPARTURE_TIME = 2;
const RESTRICTIONS = 3;

function findTime(row: Row, column: Column): number | undefined {
  return row.getText(column) === '' ? undefined : row.getTime(column);
}

async function readRows(
  archive: FeedArchive,
  { stops, ignoredStopIds }: StopTable,
  { trips, ignoredTripIds }: TripTable,
) {
  const rows = new SequencedRows(4);
  const firstHeadsigns = new Map<number, { sequence: number; headsign: string }>();
  let tripId: string | undefined;
  let tripIndex: number | undefined;

  await archive.readTable(STOP_TIMES, (row, columns) => {
    const rowTripId = row.getRequiredText(columns.trip_id);
    if (rowTripId !== tripId) {
      tripId = rowTripId;
      tripIndex = trips.findIndex(tripId);
    }
    if (tripIndex === undefined) {
      if (!ignoredTripIds.has(tripId)) {
        archive.addRowWarning('Stop times of unknown trips were left out', row, columns.trip_id);
      }
      return;
    }
    const stopId = row.getText(columns.stop_id);
    const stopIndex = stops.findIndex(stopId);
    if (stopIndex === undefined) {
      // On-demand service names a zone in another column and leaves stop_id empty.
      if (stopId !== '' && !ignoredStopIds.has(stopId)) {
        throw row.createValueError(columns.stop_id, 'is not in stops.txt');
      }
      archive.addRowWarning('Stop times without a usable stop were left out', row, columns.stop_id);
      return;
    }
    const sequence = row.getInteger(columns.stop_sequence);
    const arrivalTime = findTime(row, columns.arrival_time);
    const departureTime = findTime(row, columns.departure_time);
    const restrictions =
      (row.getText(columns.pickup_type) === '1' ? NO_PICKUP : 0) |
      (row.getText(columns.drop_off_type) === '1' ? NO_DROP_OFF : 0);
    const rowIndex = rows.addRow(tripIndex, sequence);
    rows.setValue(rowIndex, STOP_INDEX, stopIndex);
    rows.setValue(rowIndex, ARRIVAL_TIME, arrivalTime ?? departureTime ?? BLANK_TIME);
    rows.setValue(rowIndex, DEPARTURE_TIME, departureTime ?? arrivalTime ?? BLANK_TIME);
    rows.setValue(rowIndex, RESTRICTIONS, restrictions);

    const headsign = row.getText(columns.stop_headsign);
    if (headsign !== '' && sequence < (firstHeadsigns.get(tripIndex)?.sequence ?? Infinity)) {
      firstHeadsigns.set(tripIndex, { sequence, headsign });
    }
  });

  return { rows, firstHeadsigns };
}

/**
 * Returns the stop times and records each trip's range of them in the trip. A trip without a
 * headsign takes its first stop_headsign.
 */
export async function readStopTimes(
  archive: FeedArchive,
  stopTable: StopTable,
  tripTable: TripTable,
): Promise<StopTimes> {
  const { rows, firstHeadsigns } = await readRows(archive, stopTable, tripTable);
  const trips = tripTable.trips.items;
  const { offsets, rowIndexes } = rows.sortByGroup(trips.length);
  const stopTimes: StopTimes = {
    stopIndexes: new Int32Array(rows.rowCount),
    arrivalTimes: new Int32Array(rows.rowCount),
    departureTimes: new Int32Array(rows.rowCount),
    restrictions: new Uint8Array(rows.rowCount),
  };
  let stopTimeCount = 0;

  trips.forEach((trip, tripIndex) => {
    const tripRowIndexes = rowIndexes.subarray(offsets[tripIndex], offsets[tripIndex + 1]);
    // A blank time before the first time or after the last one cannot be interpolated.
    const hasTime = (rowIndex: number) => rows.getValue(rowIndex, ARRIVAL_TIME) !== BLANK_TIME;
    const first = tripRowIndexes.findIndex(hasTime);
    const last = tripRowIndexes.findLastIndex(hasTime);
    if (first === last) {
      archive.addWarning('Trips with fewer than two timed stops were left out', `trip ${trip.id}`);
      return;
    }
    trip.headsign ||= firstHeadsigns.get(tripIndex)?.headsign ?? '';
    trip.firstStopTimeIndex = stopTimeCount;
    trip.stopTimeCount = last - first + 1;
    if (trip.stopTimeCount < tripRowIndexes.length) {
      const cause = "Stops before a trip's first time or after its last time were left out";
      archive.addWarning(cause, `trip ${trip.id}`);
    }
    for (let index = first; index <= last; index++) {
      const rowIndex = tripRowIndexes[index];
      stopTimes.stopIndexes[stopTimeCount] = rows.getValue(rowIndex, STOP_INDEX);
      stopTimes.arrivalTimes[stopTimeCount] = rows.getValue(rowIndex, ARRIVAL_TIME);
      stopTimes.departureTimes[stopTimeCount] = rows.getValue(rowIndex, DEPARTURE_TIME);
      stopTimes.restrictions[stopTimeCount] = rows.getValue(rowIndex, RESTRICTIONS);
      stopTimeCount += 1;
    }
    if (repairTripTimes(trip, stopTimes, stopTable.stops.items).hadDecreasingTime) {
      archive.addWarning('Times that run backward within a trip were corrected', `trip ${trip.id}`);
    }
  });

  return {
    stopIndexes: stopTimes.stopIndexes.subarray(0, stopTimeCount),
    arrivalTimes: stopTimes.arrivalTimes.subarray(0, stopTimeCount),
    departureTimes: stopTimes.departureTimes.subarray(0, stopTimeCount),
    restrictions: stopTimes.restrictions.subarray(0, stopTimeCount),
  };
}
