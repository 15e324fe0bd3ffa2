import 'leaflet/dist/leaflet.css';
import './fonts.css';
import './phone.css';
import './panel.css';

import { createRoot } from 'react-dom/client';

import { createPreviewDevice } from './createPreviewDevice';
import { ScenarioPanel } from './panel/ScenarioPanel';
import { PhoneFrame } from './phone/PhoneFrame';
import { cancelClicksAfterDrag, preventClippedViewScrolling } from './phoneInput';
import { applyPhoneMetrics } from './phoneMetrics';
import { readSettings } from './settings';
import { waitForServer } from './waitForServer';

const settings = readSettings();
applyPhoneMetrics(settings);
cancelClicksAfterDrag();
preventClippedViewScrolling();

const root = createRoot(document.getElementById('root')!);
if (settings.api === 'server') {
  await waitForServer(root);
}
const device = await createPreviewDevice(settings);

root.render(
  <>
    <PhoneFrame device={device} />
    <ScenarioPanel device={device} />
  </>,
);
