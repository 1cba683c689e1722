import { memoize, uniq } from 'es-toolkit';

import { channelIdOf, splitChannelId } from '../devices/channelId';
import type { ChannelSpec, DeviceProfile } from '../devices/schemas';
import { foldText, sortByName } from '../search';

export interface ChannelMatch {
  id: string;
  device: DeviceProfile;
  channel: ChannelSpec;
  siteName: string;
}

export type ChannelSearch = (search: string, most: number) => { matches: ChannelMatch[]; total: number };

/** Finds channels by words of their site, device and label. It indexes devices, and builds only the matches asked for. */
export function channelSearch(
  devices: Iterable<DeviceProfile>,
  sites: ReadonlyMap<string, { name: string }>,
): ChannelSearch {
  const foldRepeated = memoize(foldText);
  const index = sortByName(devices).map((device) => {
    const siteName = sites.get(device.site_id)?.name ?? '';
    return { device, siteName, text: `${foldText(device.name)} ${foldRepeated(siteName)}` };
  });
  return (search, most) => {
    const words = foldText(search).split(/\s+/);
    const matches: ChannelMatch[] = [];
    let total = 0;
    for (const { device, siteName, text } of index) {
      const unmatched = words.filter((word) => !text.includes(word));
      for (const channel of device.channels) {
        if (!unmatched.every((word) => foldRepeated(channel.label || channel.key).includes(word))) continue;
        if (total++ < most) matches.push({ id: channelIdOf(device.id, channel.slot), device, channel, siteName });
      }
    }
    return { matches, total };
  };
}

/** The channels that still exist, in the order given. */
export function findChannels(
  devices: ReadonlyMap<string, DeviceProfile>,
  channelIds: string[],
): Omit<ChannelMatch, 'siteName'>[] {
  return channelIds.flatMap((id) => {
    const { deviceId, slot } = splitChannelId(id);
    const device = devices.get(deviceId);
    const channel = device?.channels.find((candidate) => candidate.slot === slot);
    return device && channel ? [{ id, device, channel }] : [];
  });
}

export function deviceIdsOf(channelIds: string[]): string[] {
  return uniq(channelIds.map((id) => splitChannelId(id).deviceId));
}

export function channelName(device: DeviceProfile, channel: ChannelSpec): string {
  return `${device.name} · ${channel.label || channel.key}`;
}
