import { setPushToken } from '@/domain/accounts/calls';
import type { NotificationPolicy } from '@/domain/alerts/schemas';

import { store } from '../index';
import { request } from '../server/request';
import { toastShown } from '../toasts/slice';
import type { PushPermission, PushService } from './pushService';

/** On plain HTTP a browser has no setting that would allow them. */
export const PUSH_DENIED =
  globalThis.isSecureContext === false
    ? 'Browsers show notifications only over HTTPS, so push alerts will not arrive here. Use the phone app, or email.'
    : 'Notifications are not allowed on this device, so push alerts will not arrive here. Allow them in its settings.';

let installed: PushService | undefined;
let registeredToken: string | undefined;

export function installPushService(service: PushService): void {
  installed = service;
  // After a sign-out with no signal the server still holds the token, and would go on sending to it.
  let signedIn = false;
  store.subscribe(() => {
    const wasSignedIn = signedIn;
    signedIn = store.getState().credentials.token !== null;
    if (!wasSignedIn || signedIn) return;
    registeredToken = undefined;
    service.dropToken?.().catch(() => {});
  });
}

export function pushService(): PushService | undefined {
  return installed;
}

/** Called whenever the app goes live, so a failure is made good and a token that the system replaced is picked up. */
export async function registerPushToken(): Promise<void> {
  if ((await installed?.getPermission()) !== 'granted') return;
  const token = await installed?.getToken().catch(() => null);
  if (!token || token === registeredToken) return;
  registeredToken = await request(setPushToken, { body: { token } }).then(
    () => token,
    () => undefined,
  );
}

export async function askForPush(): Promise<PushPermission> {
  const permission = (await installed?.requestPermission()) ?? 'denied';
  void registerPushToken();
  return permission;
}

/** Every way of making a rule calls this, so that the permission is asked for when its purpose is plain. */
export async function afterRuleSaved({ notify }: Pick<NotificationPolicy, 'notify'>): Promise<void> {
  const asksNow = (await installed?.getPermission()) === 'undetermined';
  const refused = (await askForPush()) !== 'granted';
  if (refused && (asksNow || notify.includes('push'))) store.dispatch(toastShown(PUSH_DENIED, 'warning'));
}
