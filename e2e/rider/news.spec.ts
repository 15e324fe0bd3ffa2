import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { getBanner, subscribeToAlerts } from '../support/riderAlerts.ts';

test('scrolling loads older pages until the list ends', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getByRole('tab', { name: 'News' }).click();
  await phone
    .getByRole('button', { name: /, posted / })
    .first()
    .hover();
  await expectAccessible(phone.page());

  await expect(async () => {
    await phone.page().mouse.wheel(0, 2000);
    await expect(phone.getByText("You're all caught up")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a tapped news banner opens the post above the News tab', async ({ openPhone }) => {
  const title = 'Extra parking opens at Lakemont Station';
  const phone = await openPhone();
  await subscribeToAlerts(phone, 'News');

  await phone.page().getByRole('button', { name: 'Publish a news post' }).click();
  await getBanner(phone).getByRole('button', { name: title }).click();

  await expect(phone.getByRole('heading', { name: title })).toBeVisible();
  await expectAccessible(phone.page());
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(phone.getByRole('tab', { name: 'News', selected: true })).toBeVisible();
});
