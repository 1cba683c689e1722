import type { DeviceProfile } from '@/domain/devices/schemas';
import { useEntity } from '@/hooks/useEstate';
import { useHasRole } from '@/hooks/useSession';

/** Only admins manage devices, and never those that another organisation shares with them. */
export function useMayManage(device: Pick<DeviceProfile, 'site_id'> | undefined): boolean {
  const site = useEntity('sites', device?.site_id);
  return useHasRole('admin') && !site?.shared_by;
}
