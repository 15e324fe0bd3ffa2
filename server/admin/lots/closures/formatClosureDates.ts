const formatter = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeZone: 'UTC' });

/** Returns `Jan 13 – 20, 2027`. `Date` reads a calendar date as midnight in UTC. */
export function formatClosureDates(closure: { startDate: string; endDate: string }): string {
  return formatter.formatRange(new Date(closure.startDate), new Date(closure.endDate));
}
