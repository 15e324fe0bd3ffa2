import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { getBanner, subscribeToAlerts } from '../support/riderAlerts.ts';
import { callAdminApi, confirmDialog, deleteRecords, getRow } from '../support/staffActions.ts';

const POST = {
  title: 'Kingsbury entrance moves',
  summary: 'Use the north driveway from Monday.',
  body: 'The south driveway is being widened.',
  category: 'General',
  status: 'published',
  shouldAlert: false,
};

async function openConfirmation(admin: Page) {
  await callAdminApi(admin, 'POST', 'news', POST);
  await admin.goto('#/alerts/create');
  await admin.getByRole('listitem').filter({ hasText: POST.title }).getByRole('button').click();
}

test.afterEach(({ admin }) => deleteRecords(admin, 'news', POST.title));

test('the confirmation shows the message and the recipient count', async ({ admin }) => {
  const { news: subscriberCount } = await callAdminApi(admin, 'GET', 'subscribers');

  await openConfirmation(admin);

  await expect(admin.getByRole('dialog')).toContainText(POST.summary);
  await expect(admin.getByRole('dialog')).toContainText(`It goes to ${subscriberCount} phone`);
  await expectAccessible(admin);
});

test('the history counts an alert as delivered once the phone has shown it', async ({
  admin,
  openPhone,
}) => {
  const phone = await openPhone();
  await subscribeToAlerts(phone, 'News');
  await openConfirmation(admin);

  await confirmDialog(admin, /^Send to/);
  await expect(getBanner(phone)).toContainText(POST.title);

  await admin.goto('#/alerts');
  await expect(getRow(admin, POST.title)).toContainText(/1 \(\d+%\)/);
  await expectAccessible(admin);
});
