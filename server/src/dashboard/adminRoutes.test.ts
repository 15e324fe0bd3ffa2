import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { createSubmission } from '../feedback/testing/createSubmission.ts';
import { getScheduleStatus } from './adminRoutes.ts';

test.each([
  ['2027-01-12', 'expired'],
  ['2027-01-13', 'endingSoon'],
  ['2027-02-12', 'endingSoon'],
  ['2027-02-13', 'current'],
])('on 2027-01-13, a schedule that ends on %s is %s', (lastServiceDate, expectedStatus) => {
  expect(getScheduleStatus(lastServiceDate, '2027-01-13')).toBe(expectedStatus);
});

test('a new installation lacks a forecast and a schedule', async () => {
  const staff = await (await createTestApp()).signIn();

  expect((await staff.get('/admin/api/dashboard')).body).toMatchObject({
    missingForecastDates: ['2027-01-13'],
    scheduleStatus: 'missing',
  });
});

test('counts the feedback that is not handled', async () => {
  const { client, signIn } = await createTestApp();
  const staff = await signIn();
  const handled = createSubmission();
  await client.post('/feedback', handled);
  await client.post('/feedback', createSubmission());
  await staff.put(`/admin/api/feedback/${handled.id}/handled`, { isHandled: true });

  expect((await staff.get('/admin/api/dashboard')).body.newFeedbackCount).toBe(1);
});
