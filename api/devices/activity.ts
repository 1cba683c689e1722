import { recordActivity, type ActivityEntry } from '@/api/places/activity';
import type { Tx } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import { countOf } from '@/domain/measures/format';

/** What was done to a device. The action has `%` where the device is named, as in "moved % here". */
export interface DeviceAction {
  site_id: string;
  name: string;
  action: string;
}

/** Makes one activity entry for each site and action, however many devices there are. */
export class ActionTally {
  private readonly counts = new Map<string, { first: DeviceAction; count: number }>();

  add(actions: DeviceAction[]): this {
    for (const first of actions) {
      const key = first.site_id + first.action;
      const counted = this.counts.get(key);
      if (counted) counted.count++;
      else this.counts.set(key, { first, count: 1 });
    }
    return this;
  }

  entries(): ActivityEntry[] {
    return Array.from(this.counts.values(), ({ first: { site_id, name, action }, count }) => {
      const devices = count === 1 ? `the device ${name}` : countOf(count, 'device');
      return { site_id, text: action.replace('%', () => devices) };
    });
  }
}

export function recordActions(tx: Tx, scope: Scope, actions: DeviceAction[]): Promise<void> {
  return recordActivity(tx, scope, new ActionTally().add(actions).entries());
}
