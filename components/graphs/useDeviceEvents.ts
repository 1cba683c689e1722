import { MAX_PAGE_SIZE } from '@/domain/fields';
import { appliesTo, type Annotation } from '@/domain/graphs/annotations';
import { listAnnotations } from '@/domain/graphs/calls';
import { useEntity } from '@/hooks/useEstate';
import { useRead, type Read } from '@/hooks/useRead';
import { useWithQueued, type MaybePending } from '@/hooks/useWithQueued';

/** The events of a device, its site and the organisation, newest first, with those that wait to be sent. */
export function useDeviceEvents(deviceId: string | undefined): Read<MaybePending<Annotation>[]> {
  const device = useEntity('devices', deviceId);
  const query = { device_id: deviceId, limit: MAX_PAGE_SIZE };
  const read = useRead(listAnnotations, deviceId ? { query } : null, { cache: true });
  const events = useWithQueued(listAnnotations.path, read.data?.items, read.asOf)
    .filter((event) => device && appliesTo(event, { device_id: device.id, site_id: device.site_id }))
    .sort((a, b) => Date.parse(b.start_ts) - Date.parse(a.start_ts));
  return { ...read, data: read.data || events.length > 0 ? events : undefined };
}
