import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { createMemoryStorage } from '../../dev/fakes/device';
import { createTestDevice } from '../../dev/testing/createTestDevice';
import { launchStore } from '../../dev/testing/launchStore';
import type { Services } from '../services/services';
import { lotsResource } from './cache/resources';
import { persistSlice } from './persistence';
import { settingsPersistence, settingsSlice, themePreferenceChanged } from './settings';
import storedStateVersion1 from './testing/storedStateVersion1.json';

const WRITE_DURATION_MS = 100;

/** Lets an earlier store finish writing first. */
async function relaunchStore(services: Services) {
  await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);
  return launchStore(services);
}

/** Encodes `fields` as redux-persist does: each value is JSON inside a JSON object. */
function serializeFields(fields: Record<string, unknown>): string {
  const entries = Object.entries({ ...fields, _persist: { version: 1, rehydrated: true } });
  return JSON.stringify(
    Object.fromEntries(entries.map(([name, value]) => [name, JSON.stringify(value)])),
  );
}

test('keeps the device id across launches', async () => {
  const { services } = createTestDevice();
  const firstStore = await relaunchStore(services);

  const secondStore = await relaunchStore(services);

  expect(secondStore.getState().device.id).toBe(firstStore.getState().device.id);
});

// Installed apps hold this data. If the test fails, add a `migrate` instead of editing the sample.
test.each(Object.entries(storedStateVersion1))(
  'restores every field that version 1 stored under "%s"',
  async (key, fields) => {
    const { services } = createTestDevice();
    await services.storage.setItem(`persist:${key}`, serializeFields(fields));

    const store = await launchStore(services);

    expect(store.getState()).toHaveProperty(key.split('/'), expect.objectContaining(fields));
  },
);

test.each([
  ['is not JSON', '{"entry":'],
  ['fails its schema', serializeFields({ entry: { data: [{ id: 7 }], fetchedAt: 0 } })],
])('drops only the slice that %s', async (_title, storedText) => {
  const { services } = createTestDevice();
  (await relaunchStore(services)).dispatch(themePreferenceChanged('dark'));
  await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);
  await services.storage.setItem('persist:cache/lots', storedText);

  const state = (await relaunchStore(services)).getState();

  expect(lotsResource.selectState(state).entry).toBeNull();
  expect(state.settings.themePreference).toBe('dark');
});

test('a launch that cannot read the storage leaves it intact for the next launch', async () => {
  const { services } = createTestDevice();
  (await launchStore(services)).dispatch(themePreferenceChanged('dark'));
  const getItem = () => Promise.reject(new Error('The database is locked'));
  await relaunchStore({ ...services, storage: { ...services.storage, getItem } });

  const store = await relaunchStore(services);

  expect(store.getState().settings.themePreference).toBe('dark');
});

test('keeps the valid fields of a slice with an invalid one', async () => {
  const { services } = createTestDevice();
  const work = { label: 'Office', lat: 39, lng: -78 };
  await services.storage.setItem('persist:savedPlaces', serializeFields({ home: 'invalid', work }));

  const store = await relaunchStore(services);

  expect(store.getState().savedPlaces).toMatchObject({ home: null, work });
});

test('migrates the fields of an older version before validating them', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('persist:settings', serializeFields({ isDark: true }));
  const reducer = persistSlice(
    settingsSlice.reducer,
    {
      ...settingsPersistence,
      version: 2,
      migrate: ({ isDark }) => ({ themePreference: isDark ? 'dark' : 'light' }),
    },
    storage,
  );
  const store = configureStore({
    reducer,
    middleware: (getDefault) => getDefault({ serializableCheck: false }),
  });

  await new Promise<void>((resolve) => persistStore(store, null, resolve));

  expect(store.getState().themePreference).toBe('dark');
});
