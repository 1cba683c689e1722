import { useState } from 'react';

import type { DeviceProfile } from '@/domain/devices/schemas';
import type { Position } from '@/domain/devices/view';
import { useEntity } from '@/hooks/useEstate';
import { useAppDispatch } from '@/hooks/useStore';
import type { MapTarget } from '@/map/protocol';
import { failureOf } from '@/store/server/http';
import { toastShown } from '@/store/toasts/slice';
import { saveDevice } from '@/store/writes/devices';
import { changeSite } from '@/store/writes/sites';

export interface Move {
  id: string;
  name: string;
  /** Absent when a site is being moved. */
  device: DeviceProfile | undefined;
  to(position: Position): void;
  toSite(siteId: string): void;
  /** Absent until the pin has been moved. */
  undo: (() => void) | undefined;
  finish(): void;
}

type PutBack = () => Promise<unknown>;

/** A pin can be dragged only after asking to, so that a thumb panning the map never moves one. Each drop is saved. */
export function useMove(selected: MapTarget | null): [move: Move | undefined, start: () => void] {
  const dispatch = useAppDispatch();
  const device = useEntity('devices', selected?.kind === 'device' ? selected.id : null);
  const site = useEntity('sites', selected?.kind === 'site' ? selected.id : null);
  const [moving, setMoving] = useState<MapTarget | null>();
  const [putBacks, setPutBacks] = useState<PutBack[]>([]);
  const start = (): void => (setMoving(selected), setPutBacks([]));
  const thing = device ?? site;
  if (!thing || moving !== selected) return [undefined, start];

  function follow(write: Promise<unknown>, next: PutBack[]): void {
    setPutBacks(next);
    write.catch((error: unknown) => {
      setPutBacks(putBacks);
      dispatch(toastShown(failureOf(error).message, 'alarm'));
    });
  }
  function to(position: Position): void {
    if (device)
      follow(saveDevice(device, position), [
        ...putBacks,
        () => saveDevice(device, { lat: device.lat, lon: device.lon }),
      ]);
    if (site)
      follow(changeSite(site, position), [...putBacks, () => changeSite(site, { lat: site.lat, lon: site.lon })]);
  }
  function toSite(siteId: string): void {
    if (device)
      follow(saveDevice(device, { site_id: siteId }), [
        ...putBacks,
        () => saveDevice(device, { site_id: device.site_id }),
      ]);
  }
  const putBack = putBacks.at(-1);
  const undo = putBack && (() => follow(putBack(), putBacks.slice(0, -1)));
  return [{ id: thing.id, name: thing.name, device, to, toSite, undo, finish: () => setMoving(undefined) }, start];
}
