import type { NetworkService } from '../../src/services/network';
import type { Services } from '../../src/services/services';
import { createFakeBackgroundTask, createMemoryStorage, type FakeClock } from './device';
import { FakePushService } from './FakePushService';
import { createFakeLinks } from './links';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import type { Observable } from './observable';
import type { PermissionPrompt } from './permission';
import type { Scenario } from './scenario';
import { TextDateTimeField } from './TextDateTimeField';

interface FakeServiceOptions {
  scenario: Observable<Scenario>;
  clock: FakeClock;
  sendRequest: NetworkService['fetch'];
  showPermissionPrompt: PermissionPrompt;
}

export function createFakeServices({
  scenario,
  clock,
  sendRequest,
  showPermissionPrompt,
}: FakeServiceOptions) {
  const notifications = createFakeNotifications(scenario, showPermissionPrompt);
  return {
    backgroundTask: createFakeBackgroundTask(),
    clock,
    configuration: { apiUrl: 'http://localhost/api', appVersion: '1.0.0', platform: 'ios' },
    datePicker: { DateTimeField: TextDateTimeField },
    haptics: { playSelection() {}, playSuccess() {} },
    links: createFakeLinks(),
    location: createFakeLocation(scenario, showPermissionPrompt),
    map: createFakeMap(),
    network: createFakeNetwork(scenario, sendRequest),
    notifications,
    push: new FakePushService(notifications),
    splash: { async hide() {} },
    storage: createMemoryStorage(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
