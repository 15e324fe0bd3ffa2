import type { Service } from './feed.ts';
import type { FeedArchive } from './FeedArchive.ts';
import { Registry } from './Registry.ts';
import type { Column, Row } from './Row.ts';

const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

const CALENDAR = {
  name: 'calendar.txt',
  requiredColumns: ['service_id', ...WEEKDAY_COLUMNS, 'start_date', 'end_date'],
} as const;

const CALENDAR_DATES = {
  name: 'calendar_dates.txt',
  requiredColumns: ['service_id', 'date', 'exception_type'],
} as const;

function createService(id: string): Service {
  return { id, addedDates: new Set(), removedDates: new Set() };
}

function getFlag(row: Row, column: Column): boolean {
  const text = row.getText(column);
  if (!['', '0', '1'].includes(text)) {
    throw row.createValueError(column, 'is not 0 or 1');
  }
  return text === '1';
}

export async function readServices(archive: FeedArchive): Promise<Registry<Service>> {
  const services = new Registry<Service>();

  await archive.readTable(CALENDAR, (row, columns) => {
    if (services.isDuplicate(archive, row, columns.service_id)) {
      return;
    }
    const weekly = {
      weekdays: WEEKDAY_COLUMNS.map((name) => getFlag(row, columns[name])),
      startDate: row.getDate(columns.start_date),
      endDate: row.getDate(columns.end_date),
    };
    if (weekly.endDate < weekly.startDate) {
      archive.addRowWarning('Services that end before they start never run', row, columns.end_date);
    }
    services.add({ ...createService(row.getText(columns.service_id)), weekly });
  });

  await archive.readTable(CALENDAR_DATES, (row, columns) => {
    const id = row.getRequiredText(columns.service_id);
    const date = row.getDate(columns.date);
    const exceptionType = row.getText(columns.exception_type);
    if (exceptionType !== '1' && exceptionType !== '2') {
      throw row.createValueError(columns.exception_type, 'is not 1 or 2');
    }
    const serviceIndex = services.findIndex(id) ?? services.items.length;
    if (serviceIndex === services.items.length) {
      services.add(createService(id));
    }
    const { addedDates, removedDates } = services.items[serviceIndex];
    (exceptionType === '1' ? addedDates : removedDates).add(date);
    (exceptionType === '1' ? removedDates : addedDates).delete(date);
  });

  return services;
}
