import { memoize, once, uniq } from 'es-toolkit';

import { channelIdOf, splitChannelId } from '../devices/channelId';
import type { ChannelSpec, DeviceProfile } from '../devices/schemas';
import { foldText } from '../search';

export interface ChannelMatch {
  id: string;
  device: DeviceProfile;
  channel: ChannelSpec;
  siteName: string;
}

export type ChannelSearch = (search: string, most: number) => { matches: ChannelMatch[]; total: number };

/** Finds channels by words of their site, device and label. It indexes devices, and builds only the matches asked for. */
export function channelSearch(
  byName: readonly DeviceProfile[],
  sites: ReadonlyMap<string, { name: string }>,
): ChannelSearch {
  const siteNameOf = (device: DeviceProfile): string => sites.get(device.site_id)?.name ?? '';
  const foldDevices = once(() => byName.map((device) => foldText(`${device.name} ${siteNameOf(device)}`)));
  // Devices of one make share their list of channels.
  const labelsOf = memoize((channels: ChannelSpec[]) => channels.map(({ label, key }) => foldText(label || key)));
  return (search, most) => {
    const words = foldText(search).split(/\s+/).filter(Boolean);
    const texts = words.length > 0 ? foldDevices() : [];
    const matches: ChannelMatch[] = [];
    let total = 0;
    byName.forEach((device, index) => {
      const unmatched = words.filter((word) => !texts[index].includes(word));
      labelsOf(device.channels).forEach((label, place) => {
        if (!unmatched.every((word) => label.includes(word))) return;
        total++;
        if (total > most) return;
        const channel = device.channels[place];
        matches.push({ id: channelIdOf(device.id, channel.slot), device, channel, siteName: siteNameOf(device) });
      });
    });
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
