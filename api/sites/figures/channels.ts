import { parseChannels, toState } from '@/api/fleet/load';
import type { Db } from '@/api/platform/database/types';
import type { SeriesRef } from '@/api/readings/series';
import type { DeviceType } from '@/domain/devices/schemas';
import { positionOf, type Position } from '@/domain/devices/view';
import type { Measure } from '@/domain/measures/quantities';
import type { Point } from '@/domain/monitor/readings';
import type { FigureSpec } from '@/domain/sites/figures/specs';
import type { Site } from '@/domain/sites/schemas';

/** A channel that has had a reading. One that never has measures nothing yet. */
export interface FedChannel extends SeriesRef, Measure {
  interval_s: number;
  latest: Point;
  device_made_at: number;
  device_seen_at: number;
}

export interface SiteDevice {
  type: DeviceType;
  position: Position;
  channels: FedChannel[];
}

/** The caller has checked that the site is in scope. */
export async function loadSiteDevices(db: Db, site: Site, now: number): Promise<SiteDevice[]> {
  const rows = await db
    .selectFrom('devices')
    .innerJoin('device_states', 'device_id', 'id')
    .select(['id', 'no', 'type', 'lat', 'lon', 'expected_interval_s', 'channels', 'created_at', 'version', 'state'])
    .where('site_id', '=', site.id)
    .where('archived', '=', 0)
    .execute();
  return rows.map((row) => {
    const state = toState(row, now);
    const channels = parseChannels(row.channels).flatMap(
      ({ slot, unit, kind, quantity, expected_interval_s: interval }): FedChannel[] => {
        const [ts, value] = [state.times[slot] ?? null, state.values[slot] ?? null];
        if (ts === null || value === null) return [];
        return [
          {
            device_id: row.id,
            device_no: row.no,
            slot,
            unit,
            kind,
            quantity,
            interval_s: interval ?? row.expected_interval_s,
            latest: { ts, value },
            device_made_at: row.created_at,
            device_seen_at: state.last_seen_at ?? ts,
          },
        ];
      },
    );
    return { type: row.type, position: positionOf(row, state, site), channels };
  });
}

function channelsOf({ channels }: SiteDevice, { quantities, otherwise, unless }: FigureSpec): FedChannel[] {
  // The channel heard most recently stands for the device, since others may be sent only now and then.
  if (quantities.length === 0) return channels.toSorted((a, b) => b.latest.ts - a.latest.ts).slice(0, 1);
  if (channels.some(({ quantity }) => quantity === unless)) return [];
  const wanted = channels.filter(({ quantity }) => quantity && quantities.includes(quantity));
  return wanted.length > 0 ? wanted : channels.filter(({ quantity }) => quantity === otherwise);
}

export function channelsFor(spec: FigureSpec, devices: SiteDevice[]): FedChannel[] {
  const preferred = devices.filter(({ type }) => type === spec.prefer).flatMap((device) => channelsOf(device, spec));
  return preferred.length > 0 ? preferred : devices.flatMap((device) => channelsOf(device, spec));
}
