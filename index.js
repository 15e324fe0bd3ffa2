// Polyfills for what Hermes lacks. They must load before the modules that use them.
import 'react-native-get-random-values';
import './src/i18n/intlPolyfills';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { checkForAlerts } from './src/alerts/checkForAlerts';
import { PollingPushService } from './src/alerts/polling/PollingPushService';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

const nativeServices = createNativeServices();
const services = { ...nativeServices, push: new PollingPushService(nativeServices) };

services.backgroundTask.register(() => checkForAlerts(services));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
