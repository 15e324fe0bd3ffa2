import { Platform } from 'react-native';
import Config from 'react-native-config';

import { readConfiguration } from './configuration';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));

test('reads the server address without its trailing slash, the version and the platform', () => {
  Config.API_URL = 'https://api.example.org/';

  expect(readConfiguration({ requiresHttps: true })).toEqual({
    apiUrl: 'https://api.example.org',
    appVersion: '1.2.3',
    platform: Platform.OS,
  });
});

test('accepts http when https is not required', () => {
  Config.API_URL = 'http://localhost:3000';

  expect(readConfiguration({ requiresHttps: false }).apiUrl).toBe('http://localhost:3000');
});

test('rejects http when https is required', () => {
  Config.API_URL = 'http://api.example.org';

  expect(() => readConfiguration({ requiresHttps: true })).toThrow('must use https');
});

test.each([undefined, '', 'api.example.org'])('rejects the API_URL %p', (apiUrl) => {
  Config.API_URL = apiUrl;

  expect(() => readConfiguration({ requiresHttps: false })).toThrow('API_URL in .env must be');
});
