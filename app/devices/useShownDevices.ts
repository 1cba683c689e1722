import { once } from 'es-toolkit';
import { useMemo } from 'react';

import { orderDevices, type DeviceOrder } from '@/domain/devices/order';
import { DEVICE_TYPES, type DeviceProfile } from '@/domain/devices/schemas';
import { foldedSearchTest, foldText, sortByName } from '@/domain/search';
import { useEstate } from '@/hooks/useEstate';

interface ShownDevices {
  /** The archived devices or the others, whichever are asked for, before the search. */
  listed: DeviceProfile[];
  shown: DeviceProfile[];
  archivedCount: number;
}

/** Worked out in steps, so that a key stroke does not sort by name again, nor a reading search again. */
export function useShownDevices(search: string, order: DeviceOrder, archived: boolean): ShownDevices {
  const estate = useEstate('devices', 'sites');
  const live = useEstate('states', 'sites');
  const { listed, searchTexts } = useMemo(() => {
    const byName = sortByName([...estate.devices.values()].filter((device) => device.archived === archived));
    const textOf = ({ name, site_id, type, external_id, tags }: DeviceProfile): string =>
      foldText([name, estate.sites.get(site_id)?.name, DEVICE_TYPES[type].label, external_id, ...tags].join(' '));
    return { listed: byName, searchTexts: once(() => byName.map(textOf)) };
  }, [estate, archived]);
  const matching = useMemo(() => {
    const matches = foldedSearchTest(search);
    return search ? listed.filter((_device, index) => matches(searchTexts()[index])) : listed;
  }, [listed, searchTexts, search]);
  const shown = useMemo(() => orderDevices(matching, order, live), [matching, order, live]);
  return { listed, shown, archivedCount: archived ? listed.length : estate.devices.size - listed.length };
}
