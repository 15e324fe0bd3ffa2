import type { FakeNotificationService } from '../../fakes/notifications';
import { useObservable } from '../useObservable';

/** Shows the newest notification until it is tapped or dismissed. */
export function NotificationBanner({ notifications }: { notifications: FakeNotificationService }) {
  const notification = useObservable(notifications.tray).notifications.at(-1);
  if (!notification) {
    return null;
  }
  const { id, title, body, data } = notification;

  function openNotification() {
    notifications.dismiss(id);
    notifications.press(data);
  }

  return (
    <section className="notification" aria-label="Notification">
      <button type="button" className="notification-content" onClick={openNotification}>
        <strong>{title}</strong>
        <span>{body}</span>
      </button>
      <button
        type="button"
        aria-label="Dismiss notification"
        onClick={() => notifications.dismiss(id)}
      >
        ×
      </button>
    </section>
  );
}
