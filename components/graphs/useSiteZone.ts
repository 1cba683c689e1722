import { splitChannelId } from '@/domain/devices/channelId';
import { useEntity } from '@/hooks/useEstate';
import { deviceTimeZone } from '@/store/platform/timeZone';

/** The time zone of a device's site, and the phone's until there is one. */
export function useDeviceZone(deviceId: string | null | undefined): string {
  const device = useEntity('devices', deviceId);
  return useEntity('sites', device?.site_id)?.timezone ?? deviceTimeZone();
}

/** That of the first channel. */
export function useSiteZone(channelIds: string[]): string {
  return useDeviceZone(splitChannelId(channelIds[0] ?? '').deviceId);
}
