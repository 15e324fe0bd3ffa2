import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { feedbackItems } from './tables.ts';
import { createSubmission } from './testing/createSubmission.ts';

async function createAppWithFeedback(...overridesList: object[]) {
  const { database, clock, signIn } = await createTestApp();
  const now = new Date(clock.now());
  const rows = overridesList.map((overrides) => ({
    ...createSubmission(),
    category: 'Bug' as const,
    createdAt: now,
    receivedAt: now,
    ...overrides,
  }));
  await database.insert(feedbackItems).values(rows);
  const staff = await signIn();

  async function listMessages(filter: object) {
    const { body } = await staff.get(
      `/admin/api/feedback?filter=${encodeURIComponent(JSON.stringify(filter))}`,
    );
    return body.map((item: { message: string }) => item.message);
  }
  return { staff, listMessages, firstPath: `/admin/api/feedback/${rows[0].id}` };
}

test('search treats a percent sign as text', async () => {
  const { listMessages } = await createAppWithFeedback(
    { message: 'The lot is 100% full' },
    { message: 'The lot has 100 spaces' },
  );

  expect(await listMessages({ q: '100%' })).toEqual(['The lot is 100% full']);
});

test('filters by category', async () => {
  const { listMessages } = await createAppWithFeedback(
    {},
    { category: 'Suggestion', message: 'Add more lockers' },
  );

  expect(await listMessages({ category: 'Suggestion' })).toEqual(['Add more lockers']);
});

test('a handled message leaves the new ones', async () => {
  const { staff, listMessages, firstPath } = await createAppWithFeedback(
    {},
    { message: 'Add more lockers' },
  );

  await staff.put(`${firstPath}/handled`, { isHandled: true });

  expect(await listMessages({ status: 'new' })).toEqual(['Add more lockers']);
});

test('a deleted message is gone', async () => {
  const { staff, firstPath } = await createAppWithFeedback({});

  await staff.delete(firstPath);

  expect((await staff.get(firstPath)).status).toBe(404);
});

test("the export keeps a rider's formula as text, and gives the program's local time", async () => {
  const { staff } = await createAppWithFeedback({ message: '=HYPERLINK("x")' });

  const { body } = await staff.get('/admin/api/feedback.csv');

  expect(body.split('\r\n')[1]).toBe(`2027-01-13 07:00,Bug,"'=HYPERLINK(""x"")",,New,ios,1.0.0`);
});

test('the export has every row when rows with one timestamp span batches', async () => {
  const overridesList = Array.from({ length: 2100 }, (_, index) => ({
    message: `Message ${index}`,
  }));
  const { staff } = await createAppWithFeedback(...overridesList);

  const { body } = await staff.get('/admin/api/feedback.csv');

  const rows = body.trim().split('\r\n').slice(1);
  expect([rows.length, new Set(rows).size]).toEqual([2100, 2100]);
});
