import { Linking, Platform } from 'react-native';

import { linkService } from './links';

const COORDINATE = { lat: 37.5, lng: -77.4 };

beforeEach(() => jest.mocked(Linking.openURL).mockReset());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'https://maps.apple.com/?ll=37.5,-77.4&q=Oak%20%26%20Elm%20%28east%29'],
  ['android', 'geo:0,0?q=37.5,-77.4(Oak%20%26%20Elm%20%28east%29)'],
] as const)('opens a location with its label encoded on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await linkService.openMapLocation(COORDINATE, 'Oak & Elm (east)');

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=37.5,-77.4&dirflg=d'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=37.5,-77.4&travelmode=driving'],
] as const)('opens driving directions on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await linkService.openDrivingDirections(COORDINATE);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test.each(['https://example.org/news', 'mailto:help@example.org', 'tel:5550100'])(
  'opens %s',
  async (url) => {
    await linkService.openUrl(url);

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  },
);

test('rejects a URL with any other scheme', async () => {
  await expect(linkService.openUrl('otherapp://open')).rejects.toThrow('url must use http');
});

test('rejects when no installed app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));

  await expect(linkService.openUrl('tel:5550100')).rejects.toThrow('No activity found');
});
