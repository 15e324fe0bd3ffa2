import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { PersistenceOptions } from './persistence';

const themePreferenceSchema = z.enum(['system', 'light', 'dark']);

export type ThemePreference = z.infer<typeof themePreferenceSchema>;

interface SettingsState {
  themePreference: ThemePreference;
}

const initialState: SettingsState = { themePreference: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themePreferenceChanged(state, action: PayloadAction<ThemePreference>) {
      state.themePreference = action.payload;
    },
  },
});

export const { themePreferenceChanged } = settingsSlice.actions;

export const settingsPersistence: PersistenceOptions<SettingsState> = {
  key: 'settings',
  version: 1,
  fields: { themePreference: themePreferenceSchema },
};
