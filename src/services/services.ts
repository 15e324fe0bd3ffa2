import type { BackgroundTaskService } from './backgroundTask';
import type { DatePickerService } from './datePicker';
import type {
  AppConfiguration,
  Clock,
  HapticService,
  KeyValueStorage,
  SplashService,
} from './device';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { PushService } from './push';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  backgroundTask: BackgroundTaskService;
  clock: Clock;
  configuration: AppConfiguration;
  datePicker: DatePickerService;
  haptics: HapticService;
  links: LinkService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationService;
  push: PushService;
  splash: SplashService;
  storage: KeyValueStorage;
}
