import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';

import type { Services } from '../services';
import { createBackgroundTaskService } from './backgroundTask';
import { readConfiguration } from './configuration';
import { DateTimeField } from './DateTimeField';
import { hapticService } from './haptics';
import { linkService } from './links';
import { createLocationService } from './location';
import { GoogleMapView } from './map/GoogleMapView';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications/notifications';

/** Call once, from the entry point: some adapters register process-wide handlers. */
export function createNativeServices() {
  return {
    backgroundTask: createBackgroundTaskService(),
    clock: { now: Date.now },
    configuration: readConfiguration({ requiresHttps: !__DEV__ }),
    datePicker: { DateTimeField },
    haptics: hapticService,
    links: linkService,
    location: createLocationService(),
    map: { MapView: GoogleMapView },
    network: createNetworkService(),
    notifications: createNotificationService(),
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    storage: createAsyncStorage('lotline'),
  } satisfies Omit<Services, 'push'>;
}
