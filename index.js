// Polyfills for what Hermes lacks. They must load before the modules that use them.
import 'react-native-get-random-values';
import './src/i18n/intlPolyfills';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
