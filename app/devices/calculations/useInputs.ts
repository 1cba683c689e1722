import { useMemo } from 'react';

import type { Option } from '@/components/ui/Choices';
import { channelWithKey } from '@/domain/calculations/inputs';
import type { InputChannel } from '@/domain/calculations/plan';
import { channelIdOf } from '@/domain/devices/channelId';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { useEstate } from '@/hooks/useEstate';

import type { FindInput } from './form';

export interface InputOption extends Option<string> {
  channel: ChannelSpec;
}

export interface Inputs {
  own: InputOption[];
  /** The device's own, and then those of the others at its site. */
  all: InputOption[];
  /** By channel id. */
  others: Map<string, InputChannel>;
  find: FindInput;
}

/** The channels that a calculation on this device may take. */
export function useInputs(device: DeviceProfile, edited: ChannelSpec | undefined): Inputs {
  const estate = useEstate('devices');
  return useMemo(() => {
    const own = device.channels
      .filter(({ slot }) => slot !== edited?.slot)
      .map((channel) => ({ value: channel.key, label: channel.label, detail: channel.unit, channel }));
    const all = [...own];
    const others = new Map<string, InputChannel>();
    for (const { id, name, site_id: siteId, archived, channels } of estate.devices.values()) {
      if (siteId !== device.site_id || id === device.id || archived) continue;
      for (const channel of channels) {
        const value = channelIdOf(id, channel.slot);
        all.push({ value, label: `${name} · ${channel.label}`, detail: channel.unit, channel });
        others.set(value, { ...channel, device: { id, no: 0 } });
      }
    }
    return {
      own,
      all,
      others,
      find: (reference = '') => others.get(reference) ?? channelWithKey(device.channels, reference),
    };
  }, [estate, device, edited]);
}
