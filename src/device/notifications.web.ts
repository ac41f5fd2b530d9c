import type { Notifications } from '../lib/ports';

/** Safari on phones has no notifications for pages. */
function permission(): NotificationPermission {
  return 'Notification' in window ? Notification.permission : 'denied';
}

export function createNotifications(): Notifications {
  const shown = new Map<string, Notification>();

  return {
    async request() {
      if (permission() === 'default') await Notification.requestPermission();
    },
    onAccess(listener) {
      function report(): void {
        const answer = permission();
        listener(answer === 'default' ? 'unasked' : answer);
      }
      report();
      window.addEventListener('focus', report);
      return () => window.removeEventListener('focus', report);
    },
    // Browsers have no channels, and show nothing for a page that has gone.
    nameChannels() {},
    warnAfter() {},
    show(id, { title, body }) {
      if (!document.hidden || permission() !== 'granted') return;
      try {
        const notification = new Notification(title, { body, tag: id, requireInteraction: true });
        notification.addEventListener('click', () => window.focus());
        shown.set(id, notification);
      } catch (error) {
        // Chrome on Android grants the permission and then refuses pages. The alarm must go on.
        console.warn(error);
      }
    },
    dismiss(id) {
      shown.get(id)?.close();
      shown.delete(id);
    },
  };
}
