import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground, useIsOnline } from '../hooks/useLifecycle';
import { getAlertRoute } from '../navigation/alertRoute';
import { useServices } from '../services/ServicesContext';
import { selectHasEnabledSwitch } from '../store/alerts';
import { airResource, newsResource, vanpoolsResource } from '../store/cache/resources';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshToken } from './preferences';

const alertResources = { air: airResource, news: newsResource, vanpool: vanpoolsResource };

function useAlertDelivery() {
  const dispatch = useAppDispatch();
  const { backgroundTask, push } = useServices();
  const deviceId = useAppSelector((state) => state.device.id);
  const hasEnabledSwitch = useAppSelector(selectHasEnabledSwitch);
  // Before a sync, the server may not know the device, or may hold alerts that are now turned off.
  const isSynced = useAppSelector((state) => state.alerts.isSynced);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const shouldListen = hasEnabledSwitch && isSynced && isOnline && isForeground;

  useEffect(() => push.onTokenChange(() => dispatch(refreshToken())), [dispatch, push]);

  useEffect(() => {
    backgroundTask.setEnabled(hasEnabledSwitch);
  }, [backgroundTask, hasEnabledSwitch]);

  useEffect(() => {
    if (shouldListen) {
      return push.listen(deviceId, ({ type }) => dispatch(alertResources[type].refresh()));
    }
  }, [deviceId, dispatch, push, shouldListen]);
}

function useAlertTaps() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(
    () =>
      push.onOpen((payload) => {
        dispatch(alertResources[payload.type].refresh());
        const { tab, detail } = getAlertRoute(payload);
        navigation.navigate('Tabs', { screen: tab }, { pop: true });
        if (detail) {
          navigation.dispatch(CommonActions.navigate(detail.name, detail.params));
        }
      }),
    [dispatch, navigation, push],
  );
}

/** Mount it once navigation is ready: the tap that launched the app is delivered on mount. */
export function AlertHandler() {
  useAlertDelivery();
  useAlertTaps();
  return null;
}
