import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

/** Dispatched once, when the app is on screen and the stored state is restored. */
export const appStarted = createAction('lifecycle/appStarted');

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    appForegrounded(state) {
      state.isForeground = true;
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
    connectionRestored(state) {
      state.isOnline = true;
    },
    connectionLost(state) {
      state.isOnline = false;
    },
  },
});

export const { appForegrounded, appBackgrounded, connectionRestored, connectionLost } =
  lifecycleSlice.actions;

/** Matches the actions after which pending network work should be attempted. */
export const isSyncTrigger = isAnyOf(appStarted, appForegrounded, connectionRestored);
