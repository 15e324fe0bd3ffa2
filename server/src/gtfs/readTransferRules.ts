import type { Route, Stop, TransferRule, Trip } from './feed.ts';
import type { FeedArchive } from './FeedArchive.ts';
import type { Registry } from './Registry.ts';

const REFERENCES = [
  { columnName: 'from_stop_id', property: 'fromStopIndex', registryName: 'stops' },
  { columnName: 'to_stop_id', property: 'toStopIndex', registryName: 'stops' },
  { columnName: 'from_route_id', property: 'fromRouteIndex', registryName: 'routes' },
  { columnName: 'to_route_id', property: 'toRouteIndex', registryName: 'routes' },
  { columnName: 'from_trip_id', property: 'fromTripIndex', registryName: 'trips' },
  { columnName: 'to_trip_id', property: 'toTripIndex', registryName: 'trips' },
] as const;

const TRANSFERS = {
  name: 'transfers.txt',
  requiredColumns: ['transfer_type'],
  optionalColumns: ['min_transfer_time', ...REFERENCES.map(({ columnName }) => columnName)],
} as const;

/** Indexed by transfer_type. */
const TRANSFER_TYPES: TransferRule['type'][] = [
  'recommended',
  'timed',
  'minimumTime',
  'prohibited',
  'inSeat',
  'inSeatProhibited',
];

export async function readTransferRules(
  archive: FeedArchive,
  registries: { stops: Registry<Stop>; routes: Registry<Route>; trips: Registry<Trip> },
): Promise<TransferRule[]> {
  const rules: TransferRule[] = [];

  await archive.readTable(TRANSFERS, (row, columns) => {
    const type = TRANSFER_TYPES[Number(row.getText(columns.transfer_type))];
    if (!type) {
      throw row.createValueError(columns.transfer_type, 'is not a number from 0 to 5');
    }
    const rule: TransferRule = { type };
    if (row.getText(columns.min_transfer_time) !== '') {
      rule.minimumSeconds = row.getInteger(columns.min_transfer_time);
    }
    for (const { columnName, property, registryName } of REFERENCES) {
      const id = row.getText(columns[columnName]);
      if (id === '') {
        continue;
      }
      rule[property] = registries[registryName].findIndex(id);
      if (rule[property] === undefined) {
        const cause = `Transfer rules that name unknown ${registryName} were left out`;
        archive.addRowWarning(cause, row, columns[columnName]);
        return;
      }
    }
    rules.push(rule);
  });

  return rules;
}
