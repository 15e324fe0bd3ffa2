import { version } from '../../package.json';
import { PollingPushService } from '../../src/alerts/polling/PollingPushService';
import type { Program } from '../../src/api/generated';
import type { Coordinate } from '../../src/lib/coordinate';
import type { KeyValueStorage } from '../../src/services/device';
import type { Services } from '../../src/services/services';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeClock } from '../fakes/device';
import { createObservable } from '../fakes/observable';
import type { PermissionName } from '../fakes/permission';
import type { Scenario } from '../fakes/scenario';
import { createFixtureApi } from '../fixtures/createFixtureApi';
import { FIXTURE_DEVICE_LOCATION } from '../fixtures/program';
import { BrowserDateTimeField } from './BrowserDateTimeField';
import { LeafletMapView } from './map/LeafletMapView';
import { type PreviewSettings, saveSetting } from './settings';

/** The difference between DEV_NOW and the real time when Vite started. */
declare const CLOCK_OFFSET_MS: number;

const API_URL = `${window.location.origin}/api`;

/** The simulated rider starts a few kilometers northwest of the loaded region's center. */
const START_OFFSET_DEGREES = { lat: 0.012, lng: -0.025 };

export interface PermissionRequest {
  name: PermissionName;
  onAnswer: (answer: 'granted' | 'denied') => void;
}

function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${prefix}:${key}`),
  };
}

async function fetchRegionCenter(): Promise<Coordinate | null> {
  const response = await fetch(`${API_URL}/program`);
  return response.ok ? ((await response.json()) as Program).mapCenter : null;
}

export async function createPreviewDevice(settings: PreviewSettings) {
  const usesFixtures = settings.api === 'fixture';
  const regionCenter = usesFixtures ? null : await fetchRegionCenter();
  const startLocation = regionCenter && {
    lat: regionCenter.lat + START_OFFSET_DEGREES.lat,
    lng: regionCenter.lng + START_OFFSET_DEGREES.lng,
  };

  const scenario = createObservable<Scenario>({
    ...settings,
    location: settings.location ?? startLocation ?? FIXTURE_DEVICE_LOCATION,
  });
  const clock = createFakeClock(
    settings.now ? Date.parse(settings.now) : Date.now() + CLOCK_OFFSET_MS,
  );
  const fixtureApi = createFixtureApi(scenario, clock);
  const permissionPrompt = createObservable({ request: null as PermissionRequest | null });

  const fakes = createFakeServices({
    scenario,
    clock,
    sendRequest: usesFixtures ? fixtureApi.sendRequest : (request) => fetch(request),
    showPermissionPrompt: (name) =>
      new Promise((resolve) => {
        const onAnswer: PermissionRequest['onAnswer'] = (answer) => {
          permissionPrompt.update({ request: null });
          saveSetting(name, answer);
          resolve(answer);
        };
        permissionPrompt.update({ request: { name, onAnswer } });
      }),
  });

  const deviceServices = {
    ...fakes,
    configuration: { ...fakes.configuration, apiUrl: API_URL, appVersion: version },
    datePicker: { DateTimeField: BrowserDateTimeField },
    map: { MapView: LeafletMapView },
    // Each API has its own storage, so that neither shows the other's cached content.
    storage: createBrowserStorage(settings.api),
  };
  const services: Services = { ...deviceServices, push: new PollingPushService(deviceServices) };

  return { settings, scenario, fixtureApi, permissionPrompt, fakes, services };
}

export type PreviewDevice = Awaited<ReturnType<typeof createPreviewDevice>>;
