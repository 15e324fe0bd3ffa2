import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { getBanner, subscribeToAlerts } from '../support/riderAlerts.ts';

test("today's chip on the map opens the forecast, its guidance and its source", async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.getByRole('button', { name: /^Today's air quality/ }).click();

  await expect(phone.getByText('What to do')).toBeVisible();
  await expect(phone.getByText(/through AirNow/)).toBeVisible();
  await expectAccessible(phone.page());
});

test('a published forecast shows a banner, and its tap opens that forecast', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const page = phone.page();
  await subscribeToAlerts(phone, 'Air quality');
  await expectAccessible(page);

  await page.getByLabel("Tomorrow's AQI").selectOption('165');
  await page.getByRole('button', { name: 'Publish a forecast' }).click();
  await getBanner(phone).getByRole('button', { name: /165/ }).click();

  await expect(phone.getByRole('group', { name: /^Tomorrow, .*AQI 165, Unhealthy/ })).toBeVisible();
});
