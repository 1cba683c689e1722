import { minBy } from 'es-toolkit';

import type { VisibleChannel } from '@/api/fleet/channels';
import { loadMeasuredDevices } from '@/api/fleet/measured';
import { findAreasOf } from '@/api/places/areaFinder';
import type { Db } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import type { MeasuredDevice } from '@/domain/devices/measured';
import type { Quantity } from '@/domain/measures/quantities';
import { metresBetween } from '@/domain/sites/distances';
import { addsUp } from '@/domain/sums/sums';

function nearestChannel(probe: MeasuredDevice, others: MeasuredDevice[], quantity: Quantity): string[] {
  const candidates = others.flatMap(({ position, channels }) => {
    const distance = metresBetween(probe.position, position);
    const channel = channels.find((each) => each.quantity === quantity && addsUp(each));
    return channel ? { id: channel.id, distance } : [];
  });
  const nearest = minBy(candidates, ({ distance }) => distance);
  return nearest ? [nearest.id] : [];
}

/** The ids of the site's nearest rain gauge, and of the nearest irrigation meter in the same field as a probe. */
export async function findWaterChannels(db: Db, scope: Scope, soil: VisibleChannel): Promise<string[]> {
  const siteIds = [soil.site_id];
  const sources = await loadMeasuredDevices(db, scope, { siteIds, quantities: ['rain', 'water_volume'] });
  const [probe] = await loadMeasuredDevices(db, scope, { deviceIds: [soil.device_id] });
  if (!probe || sources.length === 0) return [];
  const areaIds = await findAreasOf(db, scope, [probe, ...sources]);
  const field = areaIds.get(probe.id);
  const meters = sources.filter(
    (source) => source.id === probe.id || (source.type === 'irrigation' && areaIds.get(source.id) === field),
  );
  return [...nearestChannel(probe, sources, 'rain'), ...nearestChannel(probe, meters, 'water_volume')];
}
