import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

function listReportedStates(connectionStates: (boolean | null)[]): boolean[] {
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    connectionStates.forEach((isConnected) => listener({ isConnected } as NetInfoState));
    return () => {};
  });
  const reportedStates: boolean[] = [];
  createNetworkService().onConnectionChange((isOnline) => reportedStates.push(isOnline));
  return reportedStates;
}

test('reports the current state and each change', () => {
  expect(listReportedStates([false, true, false])).toEqual([false, true, false]);
});

test('ignores an event that leaves the state unchanged', () => {
  expect(listReportedStates([true, true])).toEqual([true]);
});

test('treats an unknown state as online', () => {
  expect(listReportedStates([null])).toEqual([true]);
});

test('reads the connection again when the app returns to the foreground', () => {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  createNetworkService();
  const [[, emitAppState]] = addAppStateListener.mock.calls;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
