import { App } from '../../../src/App';
import type { PreviewDevice } from '../createPreviewDevice';
import { NotificationBanner } from './NotificationBanner';
import { PermissionPrompt } from './PermissionPrompt';
import { SystemBars } from './SystemBars';

export function PhoneFrame({ device }: { device: PreviewDevice }) {
  return (
    <main id="phone" aria-label="Phone">
      <App services={device.services} />
      <SystemBars device={device} />
      <NotificationBanner notifications={device.fakes.notifications} />
      <PermissionPrompt device={device} />
    </main>
  );
}
