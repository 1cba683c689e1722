import { isEqual, uniq } from 'es-toolkit';

import { emit } from '../bridge';
import type { Scene } from '../model/scene';
import { siteOf } from '../model/features';
import type { World } from '../model/world';
import type { InSight } from '../protocol';

/** Tells the app what is in sight if that differs from `before`, and drops the labels that it will stop sending. */
export function reportInSight({ markers, leads, areas }: Scene, world: World, before: InSight | undefined): InSight {
  const members = markers.flatMap(({ member }) => member ?? []);
  const inSight = {
    siteIds: uniq(members.map((member) => siteOf(member).id)).sort(),
    deviceIds: uniq([...leads, ...areas.map(({ lead }) => lead)].flatMap((pin) => pin?.id ?? [])).sort(),
  };
  if (isEqual(inSight, before)) return inSight;
  const shownIds = new Set(inSight.deviceIds);
  for (const id of world.labels.keys()) if (!shownIds.has(id)) world.labels.delete(id);
  emit({ type: 'inSight', ...inSight });
  return inSight;
}
