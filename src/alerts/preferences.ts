import { api } from '../api/generated';
import {
  type AlertSwitch,
  ALL_SWITCHES_OFF,
  permissionChecked,
  type PreferenceChanges,
  preferencesChanged,
  selectHasEnabledSwitch,
  syncFinished,
  syncStarted,
} from '../store/alerts';
import type { AppThunk } from '../store/store';

/** Sends unsynced preferences. The server keeps the last write, so requests never overlap. */
export function syncPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { alerts, device, lifecycle } = getState();
    if (alerts.isSynced || alerts.isSyncing || !lifecycle.isOnline) {
      return;
    }
    dispatch(syncStarted());
    const { error } = await dispatch(
      api.endpoints.savePreferences.initiate(
        { deviceId: device.id, notificationPreferences: alerts.preferences },
        { track: false },
      ),
    );
    const isOutdated = getState().alerts.preferences !== alerts.preferences;
    dispatch(syncFinished({ hasFailed: error !== undefined, isOutdated }));
    if (isOutdated) {
      await dispatch(syncPreferences());
    }
  };
}

function changePreferences(changes: PreferenceChanges): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock }) => {
    dispatch(preferencesChanged({ ...changes, updatedAt: new Date(clock.now()).toISOString() }));
    return dispatch(syncPreferences());
  };
}

/** Registers the push service's token, if it differs from the one that the server was given. */
export function refreshToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    if (!selectHasEnabledSwitch(getState())) {
      return;
    }
    const pushToken = await push.getToken();
    if (pushToken !== getState().alerts.preferences.pushToken) {
      await dispatch(changePreferences({ pushToken }));
    }
  };
}

function blockAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(permissionChecked({ isBlocked: true }));
    if (selectHasEnabledSwitch(getState())) {
      await dispatch(changePreferences(ALL_SWITCHES_OFF));
    }
  };
}

/** Follows a change of the permission in the system settings. Never shows the prompt. */
export function checkPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    if ((await push.getPermission()) === 'granted') {
      dispatch(permissionChecked({ isBlocked: false }));
    } else if (selectHasEnabledSwitch(getState())) {
      await dispatch(blockAlerts());
    }
  };
}

/** Asks for permission if necessary. The switch stays off without it. */
export function turnOnAlerts(name: AlertSwitch): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { push }) => {
    if ((await push.requestPermission()) !== 'granted') {
      return dispatch(blockAlerts());
    }
    dispatch(permissionChecked({ isBlocked: false }));
    await dispatch(changePreferences({ [name]: true, pushToken: await push.getToken() }));
  };
}

export function turnOffAlerts(name: AlertSwitch): AppThunk<Promise<void>> {
  return changePreferences({ [name]: false });
}
