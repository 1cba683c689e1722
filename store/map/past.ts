import type { ResponseOf } from '@/domain/call';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { countsAs, STATUS_INFO, type Standing } from '@/domain/devices/status';
import {
  frameTimes,
  RANKED_STANDINGS,
  runAt,
  standingAt,
  type getReplayStatuses,
  type getReplayValues,
} from '@/domain/map/replay';
import type { PinAppearance } from '@/map/protocol';

import type { StatusReader } from './overview';

export type StatusHistory = ResponseOf<typeof getReplayStatuses>;
export type ValueHistory = ResponseOf<typeof getReplayValues>;

export interface PastStatuses extends StatusReader {
  appearanceOf(device: DeviceProfile): PinAppearance | undefined;
  pinValueOf(device: DeviceProfile): number | null;
}

function standingLabel({ status, alert_level: level }: Standing): string {
  return status === 'offline' && level === 'alarm' ? 'Offline in alarm' : STATUS_INFO[status].label;
}

/** The devices as they stood in one frame. One that had yet to send its first reading is left out. */
export function pastStatuses(
  history: StatusHistory | undefined,
  values: ValueHistory['values'],
  frame: number,
): PastStatuses {
  return {
    standingOf: ({ id }) => standingAt(history?.runs[id], frame),
    pinValueOf: ({ id }) => values[id]?.[frame] ?? null,
    appearanceOf({ id }) {
      const standing = standingAt(history?.runs[id], frame);
      if (!standing) return undefined;
      const status = countsAs(standing, 'alarm') ? 'alarm' : standing.status;
      return { ...standing, badge: status === 'ok' ? null : status };
    },
    problemsOf(device) {
      const run = runAt(history?.runs[device.id], frame);
      if (!history || !run || RANKED_STANDINGS[run[1]].status === 'ok') return [];
      const [firstFrame, rank] = run;
      return [
        {
          key: device.id,
          device,
          title: standingLabel(RANKED_STANDINGS[rank]),
          rank,
          since: frameTimes(history, firstFrame).start,
        },
      ];
    },
  };
}
