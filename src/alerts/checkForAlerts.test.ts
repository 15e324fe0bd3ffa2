import { createTestDevice, type TestDeviceOptions } from '../../dev/testing/createTestDevice';
import { launchStore } from '../../dev/testing/launchStore';
import { checkForAlerts } from './checkForAlerts';
import { PollingPushService } from './polling/PollingPushService';
import { turnOnAlerts } from './preferences';

function createPollingDevice(options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  const services = { ...device.services, push: new PollingPushService(device.services) };
  return { ...device, services };
}

/** A device on which the rider turned on air alerts in an earlier run of the app. */
async function createSubscribedDevice(options?: TestDeviceOptions) {
  const device = createPollingDevice(options);
  const store = await launchStore(device.services);
  await store.dispatch(turnOnAlerts('airQuality'));
  await jest.advanceTimersByTimeAsync(100);
  jest.clearAllTimers();
  return device;
}

test('displays an alert that was published while the app was closed', async () => {
  const { services, fixtureApi, fakes } = await createSubscribedDevice();
  fixtureApi.publishForecast(112);

  await checkForAlerts(services);

  expect(fakes.notifications.tray.get().notifications).toMatchObject([{ data: { type: 'air' } }]);
});

test('makes no request with all switches off', async () => {
  const { services } = createPollingDevice({ scenario: { notificationPermission: 'granted' } });
  const sendRequest = jest.spyOn(services.network, 'fetch');

  await checkForAlerts(services);

  expect(sendRequest).not.toHaveBeenCalled();
});

test('leaves alerts undelivered once the permission is revoked', async () => {
  const { services, fixtureApi, scenario } = await createSubscribedDevice();
  fixtureApi.publishForecast(112);
  scenario.update({ notificationPermission: 'denied' });

  await checkForAlerts(services);

  expect(fixtureApi.data.pendingAlerts).toHaveLength(1);
});

test('sends preferences that the app could not sync', async () => {
  const { services, fixtureApi, scenario } = await createSubscribedDevice({
    scenario: { apiBehavior: 'fail' },
  });
  scenario.update({ apiBehavior: 'normal' });

  await checkForAlerts(services);

  expect(fixtureApi.data.preferences).toMatchObject({ airQuality: true });
});

test('registers again when the server no longer knows the device', async () => {
  const { services, fixtureApi } = await createSubscribedDevice();
  fixtureApi.data.preferences = null;

  await checkForAlerts(services);

  expect(fixtureApi.data.preferences).toMatchObject({ airQuality: true });
});

test("does not write the app's stored state", async () => {
  const { services } = await createSubscribedDevice();
  const setItem = jest.spyOn(services.storage, 'setItem');

  await checkForAlerts(services);
  await jest.advanceTimersByTimeAsync(100);

  expect(setItem).not.toHaveBeenCalled();
});
