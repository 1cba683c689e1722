import { splitChannelId } from '@/domain/devices/channelId';
import { useEntity } from '@/hooks/useEstate';

import { deviceTimeZone } from '../TimeZoneSelect';

/** The time zone of the first channel's site, and the phone's until there is one. */
export function useSiteZone(channelIds: string[]): string {
  const device = useEntity('devices', splitChannelId(channelIds[0] ?? '').deviceId);
  return useEntity('sites', device?.site_id)?.timezone ?? deviceTimeZone();
}
