import type { ColourScale } from '../protocol';
import type { Cluster, Member, Pin } from './features';

/** Of these pins and sites, the pin whose measure is nearest to the bad end of the scale. */
export function worstPin(members: Iterable<Member>, scale: ColourScale): Pin | undefined {
  const sign = scale.worst.end === 'min' ? 1 : -1;
  let worst: Pin | undefined;
  let least = Infinity;
  for (const member of members) {
    const pin = member.kind === 'site' ? worstPin(member.pins, scale) : member;
    if (!pin?.appearance || pin.measure === null || sign * pin.measure >= least) continue;
    worst = pin;
    least = sign * pin.measure;
  }
  return worst;
}

/** The pin whose value a marker shows: its own, the worst of several on a scale, or the only one of a site. */
export function leadPinOf(subject: Member | Cluster, scale: ColourScale | null): Pin | undefined {
  if (!('kind' in subject)) return scale ? worstPin(subject.members, scale) : undefined;
  if (subject.kind === 'device') return subject;
  if (scale) return worstPin(subject.pins, scale);
  return subject.pins.length === 1 && subject.pins[0].appearance ? subject.pins[0] : undefined;
}
