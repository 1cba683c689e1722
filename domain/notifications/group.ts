import { groupBy } from 'es-toolkit';

import type { Sender } from '../alerts/schemas';
import { MINUTE, SECOND } from '../time';
import type { Notice } from './notices';

/** Messages of one group that lie within this time of each other belong to one storm. */
export const STORM_WINDOW = 15 * MINUTE;
/** How long after a storm's first, second and later messages the next may go. None is longer than a repeat. */
const STORM_GAPS = [5 * SECOND, MINUTE, 5 * MINUTE];

export interface NoticeGroup {
  key: string;
  notices: Notice[];
}

/** Alerts share a message, across sites, only if they have one name. Silences are alike whatever they are called. */
export function groupNotices(notices: Notice[]): NoticeGroup[] {
  const groups = groupBy(notices, ({ kind, subject, mutedBecause }) => {
    const isSilence = kind === 'blind' || subject.condition === 'offline';
    return [subject.org_id, kind, mutedBecause, isSilence ? '' : subject.name].join();
  });
  return Object.entries(groups).map(([key, alike]) => ({ key, notices: alike }));
}

/**
 * When a message goes, given when the person's others of its group went. A storm's first goes at once. Each later one
 * waits, and gathers what opens meanwhile. A phone that has just rung does not ring again within seconds.
 */
export function sendTimeInStorm(earlierSendTimes: number[], way: Sender, now: number): number {
  if (earlierSendTimes.length === 0) return now;
  const rank = way === 'voice' ? STORM_GAPS.length : Math.min(earlierSendTimes.length, STORM_GAPS.length);
  const previous = Math.min(Math.max(...earlierSendTimes), now);
  return Math.max(previous + STORM_GAPS[rank - 1], now);
}
