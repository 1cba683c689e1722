import { mapValues } from 'es-toolkit';
import { useMemo } from 'react';

import { latestOf } from '@/domain/devices/view';
import {
  colourScale,
  marginMeasurer,
  marksScale,
  measurer,
  withUnknownUnit,
  type Scale,
  type ValueReader,
} from '@/domain/map/colouring';
import type { MapFilters } from '@/domain/map/filters';
import type { Quantity } from '@/domain/measures/quantities';
import { DAY, SECOND } from '@/domain/time';
import { useEstate } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useUnits } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { replica } from '@/store/estate/replica';
import { selectMapMemory } from '@/store/map/memory';
import { shownTest } from '@/store/map/overview';

import type { Replay } from '../replay/useReplay';

export interface Colouring {
  quantity: Quantity;
  scale: Scale;
  /** Set when pins are coloured by their place between their marks: the devices that have none. */
  unmarked: string[] | undefined;
  hasValues: boolean;
  /** The devices whose unit cannot be converted. */
  leftOut: string[];
}

export function useColouredQuantity(): Quantity | null {
  return useAppSelector((state) => selectMapMemory(state).quantity);
}

export function freshValues(now: number): ValueReader {
  return (device, channel) => {
    const state = replica.maps.states.get(device.id);
    const latest = state && latestOf(device, state, channel, now);
    return latest && !latest.stale ? latest.value : null;
  };
}

/** The scale spans the devices that are shown. In a replay it spans all frames, so that a colour keeps its meaning. */
export function useColouring(replay: Replay | undefined, filters: MapFilters): Colouring | undefined {
  const quantity = useColouredQuantity();
  const units = useUnits();
  const estate = useEstate('devices');
  const now = useNow(quantity ? 5 * SECOND : DAY);
  const replayed = replay?.values;
  const extremes = useMemo(
    () =>
      replayed &&
      [Math.min, Math.max].map((pick): ValueReader => {
        const picked = mapValues(replayed, (frames) => pick(...frames.filter((value) => value !== null)));
        return ({ id }) => (Number.isFinite(picked[id]) ? picked[id] : null);
      }),
    [replayed],
  );

  return useMemo(() => {
    if (!quantity) return undefined;
    const isShown = shownTest({ ...filters, statuses: [] });
    const devices = [...estate.devices.values()].filter((device) =>
      isShown(device, replica.maps.states.get(device.id)),
    );
    const byMarks = marksScale(devices, quantity);
    const measure = byMarks ? marginMeasurer(quantity) : measurer(quantity, units);
    const measures = (extremes ?? [freshValues(now)])
      .flatMap((valueOf) => devices.map((device) => measure(device, valueOf)))
      .filter((value) => value !== null);
    return {
      quantity,
      scale: byMarks?.scale ?? colourScale(quantity, units, measures),
      unmarked: byMarks?.unmarked,
      hasValues: measures.length > 0,
      leftOut: withUnknownUnit(devices, quantity),
    };
  }, [quantity, units, filters, estate, now, extremes]);
}
