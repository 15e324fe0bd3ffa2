import { Platform } from 'react-native';
import Config from 'react-native-config';
import { getVersion } from 'react-native-device-info';

import type { AppConfiguration } from '../device';

export function readConfiguration({ requiresHttps }: { requiresHttps: boolean }): AppConfiguration {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`API_URL in .env must be an http or https URL; received "${apiUrl}".`);
  }
  if (requiresHttps && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL in .env must use https in a release build; received "${apiUrl}".`);
  }
  return { apiUrl, appVersion: getVersion(), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}
