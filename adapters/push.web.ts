import type { PushPermission, PushService } from '@/store/platform/pushService';

/** Browsers offer both only over HTTPS and on localhost. */
const supported = 'Notification' in window && 'serviceWorker' in navigator;

function permissionOf(permission: NotificationPermission): PushPermission {
  return permission === 'default' ? 'undetermined' : permission;
}

/** Web Push goes through the browser vendors' servers, so a browser has no token and notifies only while the app is open. */
export const pushService: PushService = {
  getPermission: async () => (supported ? permissionOf(Notification.permission) : 'denied'),
  requestPermission: async () => (supported ? permissionOf(await Notification.requestPermission()) : 'denied'),
  getToken: async () => null,

  onNotification(handler) {
    if (!supported) return () => {};
    const follow = ({ data }: MessageEvent<{ tappedLink: string }>): void => handler(data.tappedLink);
    navigator.serviceWorker.addEventListener('message', follow);
    return () => navigator.serviceWorker.removeEventListener('message', follow);
  },

  /** Phone browsers show notifications only through a service worker. The tag makes two open tabs show one. */
  async show({ id, title, text, link, severity }) {
    if (!supported || Notification.permission !== 'granted') return;
    const worker = await navigator.serviceWorker.getRegistration();
    if (worker?.active)
      await worker.showNotification(title, {
        body: text,
        tag: id,
        data: { link },
        requireInteraction: severity === 'critical',
      });
  },
};
