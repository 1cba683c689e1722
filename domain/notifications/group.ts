import { groupBy, sumBy } from 'es-toolkit';

import type { Sender } from '../alerts/schemas';
import { MINUTE, SECOND } from '../time';
import type { Notice } from './notices';

/** Messages of one group that lie within this time of each other belong to one storm. */
export const STORM_WINDOW = 15 * MINUTE;
/** Up to this many alerts of one name are no storm, and none of them waits more than the first gap. */
const MOST_WITHOUT_STORM = 5;
/** How long after a storm's first, second and later messages the next may go. None is longer than a repeat. */
const STORM_GAPS = [5 * SECOND, MINUTE, 5 * MINUTE];
/** A phone that has just rung does not ring again within seconds, storm or not. */
const CALL_GAPS = [MINUTE, 5 * MINUTE];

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

/** Given the person's recent messages of its group. The first goes at once; a later one waits, and gathers others. */
export function sendTimeInStorm(
  earlier: { send_at: number; subject_count: number }[],
  way: Sender,
  now: number,
): number {
  if (earlier.length === 0) return now;
  const isStorm = sumBy(earlier, (message) => message.subject_count) > MOST_WITHOUT_STORM;
  const gaps = way === 'voice' ? CALL_GAPS : STORM_GAPS.slice(0, isStorm ? undefined : 1);
  const previous = Math.min(Math.max(...earlier.map((message) => message.send_at)), now);
  return Math.max(previous + gaps[Math.min(earlier.length, gaps.length) - 1], now);
}
