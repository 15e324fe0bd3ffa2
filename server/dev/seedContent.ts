import { storeIssuedForecast } from '../src/air/queries.ts';
import { publishEvent } from '../src/db/events.ts';
import type { AppDependencies } from '../src/dependencies.ts';
import { addDays, getCalendarDate } from '../src/lib/calendar.ts';
import { DAY_MS } from '../src/lib/clock.ts';
import { newsPosts } from '../src/news/tables.ts';
import { vanpoolOpenings } from '../src/vanpools/tables.ts';
import { createSampleForecast } from './sample-content/forecasts.ts';
import { SAMPLE_POSTS } from './sample-content/newsPosts.ts';
import { SAMPLE_OPENINGS } from './sample-content/vanpoolOpenings.ts';

const FORECAST_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

/** Fills a database that has no news with sample content, dated from the clock. Alerts nobody. */
export async function seedContent({
  clock,
  config,
  database,
}: Pick<AppDependencies, 'clock' | 'config' | 'database'>): Promise<void> {
  if ((await database.$count(newsPosts)) > 0) return;

  const nowMs = clock.now();
  const today = getCalendarDate(nowMs, config.timeZone);
  const getInstant = (offsetDays: number) => new Date(nowMs + offsetDays * DAY_MS);

  const posts = SAMPLE_POSTS.map(({ ageDays, paragraphs, eventOffsetDays, ...fields }, index) => ({
    ...fields,
    id: `sample-${index + 1}`,
    body: paragraphs.join('\n\n'),
    eventDate: eventOffsetDays === undefined ? null : addDays(today, eventOffsetDays),
    publishedAt: getInstant(-ageDays),
    updatedAt: getInstant(-ageDays),
    shouldAlert: false,
  }));
  const openings = SAMPLE_OPENINGS.map(({ ageDays, remainingDays, ...fields }, index) => ({
    ...fields,
    id: `sample-${index + 1}`,
    postedAt: getInstant(-ageDays),
    expiresAt: getInstant(remainingDays),
  }));

  await database.transaction(async (transaction) => {
    await transaction.insert(newsPosts).values(posts).onConflictDoNothing();
    await transaction.insert(vanpoolOpenings).values(openings).onConflictDoNothing();
    for (const offsetDays of FORECAST_DAY_OFFSETS) {
      const forecast = createSampleForecast(addDays(today, offsetDays));
      await storeIssuedForecast(transaction, forecast, getInstant(offsetDays - 1).getTime());
    }
    await publishEvent(transaction, 'newsChanged');
    await publishEvent(transaction, 'vanpoolsChanged');
  });
}
