import { isTimeZone } from '../lib/calendar.ts';
import type { FeedArchive } from './FeedArchive.ts';
import type { Column, Row } from './Row.ts';

const AGENCIES = {
  name: 'agency.txt',
  requiredColumns: ['agency_name', 'agency_timezone'],
} as const;

function getTimeZone(row: Row, column: Column): string {
  const timeZone = row.getRequiredText(column);
  if (!isTimeZone(timeZone)) {
    throw row.createValueError(column, 'is not a time zone such as America/New_York');
  }
  return timeZone;
}

export async function readAgencies(archive: FeedArchive) {
  const agencyNames = new Set<string>();
  let timeZone: string | undefined;

  await archive.readTable(AGENCIES, (row, columns) => {
    agencyNames.add(row.getRequiredText(columns.agency_name).replace(/[\s\p{Cc}]+/gu, ' '));
    timeZone ??= getTimeZone(row, columns.agency_timezone);
    if (row.getText(columns.agency_timezone) !== timeZone) {
      const cause = `Agencies differ in time zone, so all times are read as ${timeZone}`;
      archive.addRowWarning(cause, row, columns.agency_timezone);
    }
  });

  if (timeZone === undefined) {
    throw archive.createError(AGENCIES.name, 'the file lists no agency.');
  }
  return { timeZone, agencyNames: [...agencyNames] };
}
