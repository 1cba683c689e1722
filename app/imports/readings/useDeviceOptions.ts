import { useMemo } from 'react';

import type { Option } from '@/components/ui/Choices';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { useEstate, useListing } from '@/hooks/useEstate';

/** Not those that another organisation shares. */
export function useOwnDevices(): DeviceProfile[] {
  const { all } = useListing('devices');
  const { sites } = useEstate('sites');
  return useMemo(() => all.filter((device) => !sites.get(device.site_id)?.shared_by), [all, sites]);
}

/** The organisation's own devices, after one other choice. */
export function useDeviceOptions(first: Option<string>): Option<string>[] {
  const devices = useOwnDevices();
  const { sites } = useEstate('sites');
  return useMemo(
    () => [
      first,
      ...devices.map((device) => ({
        value: device.id,
        label: device.name,
        detail: [sites.get(device.site_id)?.name, device.external_id].filter(Boolean).join(' · '),
      })),
    ],
    [devices, sites, first],
  );
}
