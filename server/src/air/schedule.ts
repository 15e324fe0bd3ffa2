import { addDays, toZonedDateTime, type CalendarDate } from '../lib/calendar.ts';
import type { IssuedForecast } from './ForecastSource.ts';

const FIRST_CHECK_HOUR = 7;
const LAST_CHECK_HOUR = 22;
/** From this hour, an issue from an earlier day stands in for tomorrow's forecast. */
const OLDER_ISSUE_STORAGE_HOUR = 17;
/** From this hour, no newer issue is expected, so an earlier day's issue is alerted. */
const OLDER_ISSUE_ALERT_HOUR = 20;

/** An instant in the program's time zone. */
export interface LocalTime {
  today: CalendarDate;
  tomorrow: CalendarDate;
  /** With the minutes as a fraction: 17.5 is 17:30. */
  hour: number;
}

export function getLocalTime(epochMs: number, timeZone: string): LocalTime {
  const dateTime = toZonedDateTime(epochMs, timeZone);
  const today = dateTime.toPlainDate().toString();
  return { today, tomorrow: addDays(today, 1), hour: dateTime.hour + dateTime.minute / 60 };
}

export function isWithinCheckHours({ hour }: LocalTime): boolean {
  return hour >= FIRST_CHECK_HOUR && hour <= LAST_CHECK_HOUR;
}

export function shouldStoreForecast(forecast: IssuedForecast, time: LocalTime): boolean {
  if (forecast.forecastDate === time.tomorrow) {
    return forecast.issueDate >= time.today || time.hour >= OLDER_ISSUE_STORAGE_HOUR;
  }
  return forecast.forecastDate === time.today;
}

/** `issueDate` is null for a forecast that staff entered. */
export function isAlertDue(
  { forecastDate, issueDate }: { forecastDate: CalendarDate; issueDate: CalendarDate | null },
  time: LocalTime,
): boolean {
  const isCurrentIssue = issueDate === null || issueDate >= time.today;
  return forecastDate === time.tomorrow && (isCurrentIssue || time.hour >= OLDER_ISSUE_ALERT_HOUR);
}
