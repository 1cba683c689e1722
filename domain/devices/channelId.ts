import { textField } from '../fields';

export const channelIdField = textField(80).min(1, 'Choose a channel');

/** A channel's id names its device, so neither side needs an index of every channel. */
export function channelIdOf(deviceId: string, slot: number): string {
  return `${deviceId}_${slot}`;
}

/** Text that is no channel id gives a slot that no channel has. */
export function splitChannelId(channelId: string): { deviceId: string; slot: number } {
  const parts = /^(.+)_(0|[1-9]\d{0,4})$/.exec(channelId);
  return parts ? { deviceId: parts[1], slot: Number(parts[2]) } : { deviceId: channelId, slot: -1 };
}
