import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { NotificationPreferences } from '../api/generated';
import type { PersistenceOptions } from './persistence';

export const ALERT_SWITCHES = ['vanpool', 'airQuality', 'news'] as const;

export type AlertSwitch = (typeof ALERT_SWITCHES)[number];

interface AlertsState {
  preferences: NotificationPreferences;
  /** Whether the server has `preferences`. It needs nothing from a device that never changed them. */
  isSynced: boolean;
  isSyncing: boolean;
  hasSyncFailed: boolean;
  /** Whether the rider asked for alerts that the operating system does not allow. */
  isBlocked: boolean;
}

export const ALL_SWITCHES_OFF = { vanpool: false, airQuality: false, news: false };

const initialState: AlertsState = {
  preferences: { ...ALL_SWITCHES_OFF, pushToken: null, updatedAt: new Date(0).toISOString() },
  isSynced: true,
  isSyncing: false,
  hasSyncFailed: false,
  isBlocked: false,
};

export type PreferenceChanges = Partial<Omit<NotificationPreferences, 'updatedAt'>>;

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<PreferenceChanges & { updatedAt: string }>) {
      Object.assign(state.preferences, action.payload);
      state.isSynced = false;
    },
    permissionChecked(state, action: PayloadAction<{ isBlocked: boolean }>) {
      state.isBlocked = action.payload.isBlocked;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    /** `isOutdated` means that the preferences changed during the request. */
    syncFinished(state, action: PayloadAction<{ hasFailed: boolean; isOutdated: boolean }>) {
      const { hasFailed, isOutdated } = action.payload;
      state.isSyncing = false;
      state.hasSyncFailed = hasFailed;
      state.isSynced = !hasFailed && !isOutdated;
    },
  },
  selectors: {
    selectEnabledSwitchCount: ({ preferences }) =>
      ALERT_SWITCHES.filter((name) => preferences[name]).length,
    selectHasEnabledSwitch: ({ preferences }) => ALERT_SWITCHES.some((name) => preferences[name]),
  },
});

export const { preferencesChanged, permissionChecked, syncStarted, syncFinished } =
  alertsSlice.actions;
export const { selectEnabledSwitchCount, selectHasEnabledSwitch } = alertsSlice.selectors;

export const alertsPersistence: PersistenceOptions<AlertsState> = {
  key: 'alerts',
  version: 1,
  fields: {
    preferences: z.object({
      pushToken: z.string().nullable(),
      vanpool: z.boolean(),
      airQuality: z.boolean(),
      news: z.boolean(),
      updatedAt: z.iso.datetime(),
    }),
    isSynced: z.boolean(),
    isBlocked: z.boolean(),
  },
};
