import { useMemo } from 'react';

import { orderDevices, type DeviceOrder } from '@/domain/devices/order';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { useEstate, useListing } from '@/hooks/useEstate';
import { useValuesOnScreen } from '@/hooks/useValuesOnScreen';

interface ShownDevices {
  /** The archived devices or the others, whichever are asked for, before the search. */
  listed: DeviceProfile[];
  shown: DeviceProfile[];
  archivedCount: number;
}

/** Worked out in steps, so that a reading does not search again, nor change an order that does not depend on it. */
export function useShownDevices(search: string, order: DeviceOrder, archived: boolean): ShownDevices {
  const { all, find } = useListing('devices');
  const estate = useEstate(order === 'worst' || order === 'silence' ? 'states' : 'sites');
  const listed = useMemo(() => all.filter((device) => device.archived === archived), [all, archived]);
  const matching = useMemo(
    () => (search ? find(search).filter((device) => device.archived === archived) : listed),
    [find, search, archived, listed],
  );
  useValuesOnScreen(order === 'silence' ? matching : undefined);
  const shown = useMemo(() => orderDevices(matching, order, estate), [matching, order, estate]);
  return { listed, shown, archivedCount: archived ? listed.length : all.length - listed.length };
}
