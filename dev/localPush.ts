import type { PushPermission, PushService } from '@/store/platform/pushService';

const handlers = new Set<(link: string) => void>();
let permission: PushPermission = 'undetermined';

/** Built into the app with LAPWING_APP_PUSH=dev/localPush. It needs no account with Apple or Google. */
export const pushService: PushService = {
  getPermission: async () => permission,
  async requestPermission() {
    permission = 'granted';
    return permission;
  },
  getToken: async () => 'local:test-phone',
  onNotification(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

/** Call it from the debugger's console: `fireTestNotification('/app/alerts')`. */
export function fireTestNotification(link: string): void {
  handlers.forEach((handler) => handler(link));
}
Object.assign(globalThis, { fireTestNotification });
