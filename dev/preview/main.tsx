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

const settings = readSettings();
applyPhoneMetrics(settings);
cancelClicksAfterDrag();
preventClippedViewScrolling();
const device = await createPreviewDevice(settings);

createRoot(document.getElementById('root')!).render(
  <>
    <PhoneFrame device={device} />
    <ScenarioPanel device={device} />
  </>,
);
