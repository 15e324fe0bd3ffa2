import { randomUUID } from 'node:crypto';

import type { AppDependencies } from '../src/dependencies.ts';
import { feedbackItems } from '../src/feedback/tables.ts';
import { DAY_MS } from '../src/lib/clock.ts';
import { DEFAULT_DETAILS } from '../src/program/details.ts';
import { programDetails } from '../src/program/tables.ts';

const SAMPLE_DETAILS = {
  ...DEFAULT_DETAILS,
  description:
    'Park Ride Transit is the commuter program of the Alder Falls transit system. We run free Park and Ride lots, match riders with carpools and vanpools, and help you plan a commute with less time behind the wheel.',
  phone: '540-555-0142',
  email: 'commute@example.org',
  website: 'https://www.example.org/commute',
};

const SAMPLE_FEEDBACK = [
  {
    category: 'Suggestion',
    message: 'The bike lockers at Ashgrove are always taken by 7. Could you add a few more?',
    replyEmail: 'rider@example.com',
    platform: 'ios',
  },
  {
    category: 'Bug',
    message: 'My express showed as 7:12 in the app, but the sign at the stop says 7:15.',
    platform: 'android',
  },
  {
    category: 'Other',
    message: 'The air quality alert helps me decide when to ride my bike. Thank you!',
    platform: 'ios',
  },
] as const;

/** Adds contact details and some feedback to a database that has no program details. */
export async function seedProgram({ clock, database }: AppDependencies): Promise<void> {
  if ((await database.$count(programDetails)) > 0) {
    return;
  }
  const items = SAMPLE_FEEDBACK.map((fields, index) => {
    const sentAt = new Date(clock.now() - (index + 0.4) * DAY_MS);
    const ids = { id: randomUUID(), deviceId: randomUUID() };
    return { ...fields, ...ids, appVersion: '1.0.0', createdAt: sentAt, receivedAt: sentAt };
  });
  await database.insert(programDetails).values(SAMPLE_DETAILS);
  await database.insert(feedbackItems).values(items);
}
