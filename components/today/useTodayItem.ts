import { splitChannelId } from '@/domain/devices/channelId';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import type { Site } from '@/domain/sites/schemas';
import { MINUTE } from '@/domain/time';
import type { TodayItem } from '@/domain/today/calls';
import { describeItem, type Description } from '@/domain/today/describe';
import { useEntity } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useUnits } from '@/hooks/useSession';

export interface ShownItem extends Description {
  device: DeviceProfile;
  channel: ChannelSpec;
  site: Site;
}

/** An item in words. Undefined once its device or channel has gone. */
export function useTodayItem(item: TodayItem): ShownItem | undefined {
  const device = useEntity('devices', item.device_id);
  const site = useEntity('sites', item.site_id);
  const [system, now] = [useUnits(), useNow(MINUTE)];
  const channel = device?.channels.find(({ slot }) => slot === splitChannelId(item.channel_id).slot);
  if (!device || !channel || !site) return undefined;
  const capacityL = channel.calculation?.type === 'tank' ? (channel.calculation.capacity_l ?? undefined) : undefined;
  return { device, channel, site, ...describeItem(item, { channel, capacityL, timeZone: site.timezone, system, now }) };
}
