import type { Badge } from '@/domain/devices/badge';
import { STATUSES, worstStatus } from '@/domain/devices/status';

import type { Pin } from '../model/features';
import { leadPinOf } from '../model/leadPin';
import type { Marker } from '../model/markers';
import type { Tally } from '../model/tally';
import { appearanceCode, type ColourScale, type PinAppearance } from '../protocol';

/** A ring is divided in this many steps, so most changes to a large cluster leave its picture as it is. */
export const RING_STEPS = 24;
/** The least that a status takes, so that one alarm among thousands shows. */
const LEAST_STEPS = 2;

/** Where each status's part of the ring ends, in the order of `STATUSES`. */
export function ringEnds(tally: Tally): number[] {
  const counts = STATUSES.map((status) => tally[status]);
  const counted = counts.reduce((sum, count) => sum + count) || 1;
  const shared = RING_STEPS - LEAST_STEPS * counts.filter(Boolean).length;
  let end = 0;
  return counts.map((count) => {
    if (count > 0) end += LEAST_STEPS + (shared * count) / counted;
    return Math.round(end);
  });
}

export function groupBadge(tally: Tally): Badge | null {
  const worst = worstStatus(tally);
  return worst && worst !== 'ok' ? worst : tally.blind > 0 ? 'no_data' : null;
}

/** What a marker says at a glance: a pin's appearance, or the worst of several. */
export function statusShownBy({ member, cluster }: Marker): PinAppearance | Badge | null | undefined {
  return member?.kind === 'device' ? member.appearance : groupBadge((member ?? cluster).tally);
}

/** All that a change of status or measure can alter in a marker's picture. While it is the same, so is the picture. */
export function signatureOf({ member, cluster }: Marker, scale: ColourScale | null): string {
  if (member?.kind === 'device') return `${member.appearance && appearanceCode(member.appearance)} ${member.measure}`;
  const { tally } = member ?? cluster;
  const ring = ringEnds(tally).reduce((code, end) => code * 32 + end, Math.sign(tally.blind));
  const lead = scale && leadPinOf(member ?? cluster, scale);
  return lead ? `${ring} ${lead.slot} ${lead.measure}` : String(ring);
}

export function areaSignatureOf(tally: Tally, lead: Pin | undefined): string {
  return `${worstStatus(tally)} ${lead?.slot} ${lead?.measure}`;
}
