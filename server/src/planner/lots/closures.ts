import { getDate } from '../timetable/serviceDays.ts';
import type { PlannerLot } from '../types.ts';

export function isClosedAt(lot: PlannerLot, epochSeconds: number, timeZone: string): boolean {
  if (lot.closures.length === 0) return false;
  const date = getDate(epochSeconds, timeZone);
  return lot.closures.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
}
