import type { PermissionName } from '../../fakes/permission';
import type { PreviewDevice } from '../createPreviewDevice';
import { useObservable } from '../useObservable';

const questions: Record<PermissionName, string> = {
  locationPermission: 'Allow “Lotline” to use your location?',
  notificationPermission: '“Lotline” would like to send you notifications',
};

export function PermissionPrompt({ device }: { device: PreviewDevice }) {
  const { request } = useObservable(device.permissionPrompt);
  if (!request) {
    return null;
  }
  const question = questions[request.name];

  return (
    <div className="permission-backdrop">
      <div className="permission-prompt" role="alertdialog" aria-label={question}>
        <p>{question}</p>
        <button type="button" onClick={() => request.onAnswer('granted')}>
          Allow
        </button>
        <button type="button" onClick={() => request.onAnswer('denied')}>
          Don’t Allow
        </button>
      </div>
    </div>
  );
}
