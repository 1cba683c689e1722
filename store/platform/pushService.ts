import type { Wording } from '@/domain/alerts/schemas';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The device's side of push. The entry point installs the version that the build's settings name. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** The system asks the user only the first time. */
  requestPermission(): Promise<PushPermission>;
  /** The address at which the server's push sender reaches this device, if it has one. */
  getToken(): Promise<string | null>;
  /** Gives the token up, so that no message to it arrives. */
  dropToken?(): Promise<void>;
  /** Calls the handler with the link of each tapped notification, the one that started the app included. */
  onNotification(handler: (link: string) => void): () => void;
  /** Present where no sender can reach the device, so that the open app has to show its own notifications. */
  show?(notification: Wording & { id: string }): Promise<void>;
}
