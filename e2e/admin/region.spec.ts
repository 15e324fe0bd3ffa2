import type { Page } from '@playwright/test';

import { HOME, WORK } from '../../server/dev/sample-region/landmarks.ts';
import { SMALL_FEED_FILES } from '../../server/src/gtfs/testing/createFeedZip.ts';
import {
  createSmallFeedZip,
  STOP_TIMES_HEADER,
} from '../../server/src/gtfs/testing/readSmallFeed.ts';
import { expect, expectAccessible, test } from '../support/fixtures.ts';
import { runConfirmedAction } from '../support/staffActions.ts';

async function uploadFile(admin: Page, tabName: string, name: string, buffer: Buffer) {
  await admin.goto('#/region');
  await admin.getByRole('tab', { name: tabName }).click();
  const fileChooser = admin.waitForEvent('filechooser');
  await admin
    .getByRole('tabpanel', { name: tabName })
    .getByRole('button', { name: 'Choose a file' })
    .click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** Returns the text of the plan that a rider gets for a commute. */
async function fetchCommute(admin: Page, date: string): Promise<string> {
  const [from, to] = [HOME, WORK].map(({ lat, lng }) => `${lat},${lng}`);
  const params = { from, to, mode: 'depart', time: `${date}T07:45:00-05:00` };
  return (await admin.request.get('/trip', { params })).text();
}

function createShuttleSchedule(routeName: string): Promise<Buffer> {
  return createSmallFeedZip({
    'stops.txt': [
      'stop_id,stop_name,stop_lat,stop_lon',
      `A,Home,${HOME.lat},${HOME.lng}`,
      `B,Work,${WORK.lat},${WORK.lng}`,
    ],
    'routes.txt': ['route_id,route_short_name,route_type', `R,${routeName},3`],
    'calendar.txt': [
      SMALL_FEED_FILES['calendar.txt'].replace('20260101,20261231', '20270201,20270228'),
    ],
    'stop_times.txt': [STOP_TIMES_HEADER, 'T,8:00:00,8:00:00,A,1', 'T,8:25:00,8:25:00,B,2'],
  });
}

test('an activated schedule serves its own dates until it is rolled back', async ({ admin }) => {
  await uploadFile(admin, 'Schedules', 'february.zip', await createShuttleSchedule('Snow Shuttle'));
  await expect(admin.getByText('Overlaps gtfs.zip from Feb 1, 2027 to Feb 28, 2027')).toBeVisible();
  await expectAccessible(admin);
  expect(await fetchCommute(admin, '2027-02-10')).not.toContain('Snow Shuttle');

  await runConfirmedAction(admin, 'Activate');
  await expect(admin.getByText('Starts Feb 1, 2027')).toBeVisible();
  expect(await fetchCommute(admin, '2027-02-10')).toContain('Snow Shuttle');
  expect(await fetchCommute(admin, '2027-01-14')).not.toContain('Snow Shuttle');

  await runConfirmedAction(admin, 'Roll back');
  expect(await fetchCommute(admin, '2027-02-10')).not.toContain('Snow Shuttle');
});

test('an invalid schedule is explained, and riders keep the current one', async ({ admin }) => {
  const zip = await createSmallFeedZip({
    'stop_times.txt': [STOP_TIMES_HEADER, 'T,8:00:00,8:00:00,A,1', 'T,soon,soon,B,2'],
  });

  await uploadFile(admin, 'Schedules', 'broken.zip', zip);

  await expect(admin.getByRole('alert')).toContainText(
    'broken.zip/stop_times.txt, line 3: arrival_time "soon" is not a time',
  );
  await expectAccessible(admin);
  expect(await fetchCommute(admin, '2027-01-14')).toContain('tripId');
});

test('activated addresses are searchable until they are rolled back', async ({ admin }) => {
  const search = async (q: string) =>
    (await admin.request.get('/geo/search', { params: { q } })).text();
  const text = `number,street,lat,lon\n12,Quince Orchard Way,${HOME.lat},${HOME.lng}`;
  await uploadFile(admin, 'Addresses', 'annex.csv', Buffer.from(text));
  await expect(admin.getByText('less than half as many addresses')).toBeVisible();

  await runConfirmedAction(admin, 'Activate');
  expect(await search('12 Quince Orchard')).toContain('12 Quince Orchard Way');

  await runConfirmedAction(admin, 'Roll back');
  expect(await search('12 Quince Orchard')).not.toContain('12 Quince Orchard Way');
});

test('streets for another area are flagged, and can be deleted', async ({ admin }) => {
  const street = {
    type: 'Feature',
    properties: { highway: 'residential', name: 'Distant Road' },
    geometry: {
      type: 'LineString',
      coordinates: [
        [-120, 45],
        [-120, 45.01],
      ],
    },
  };
  const text = JSON.stringify({ type: 'FeatureCollection', features: [street] });
  await uploadFile(admin, 'Streets', 'distant.geojson', Buffer.from(text));
  await expect(admin.getByText('covers a different area')).toBeVisible();

  await runConfirmedAction(admin, 'Delete');

  await expect(admin.getByRole('table', { name: 'Versions' }).getByRole('link')).toHaveText([
    'streets.geojson',
  ]);
});
