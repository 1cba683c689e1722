import { boxAt, distance, grown, overlaps, type Point } from '@/domain/layers/mercator';

import { toCanvas, type Frame } from '../frame';
import { isOneSpot, isPinSized, MINIATURE_SIZE, PIN_SPACING } from './clusters';
import type { Cluster, Member } from './features';
import type { World } from './world';

export const PIN_RADIUS = 16;
const SITE_RADIUS = 21;
/** So many on one spot fan out by themselves where there is room; up to the second figure, when tapped. */
const FAN_UNASKED = 8;
export const FAN_LIMIT = 12;
/** How far outside the frame a marker can stand and still reach into it, with its label. */
const OVERHANG = 40;

/** Something to draw, in canvas pixels. */
export type Marker<One = Member, Many = Cluster> = Point & { radius: number; fan?: Fan } & (
    { member: One; cluster?: undefined } | { member?: undefined; cluster: Many }
  );

export interface Fan extends Point {
  radius: number;
  /** It lies over other markers. */
  raised: boolean;
}

export interface Arrangement {
  miniature: boolean;
  selected?: Member;
  /** Where the selected member is being dragged to. */
  draggedTo?: Point;
  /** A member of the cluster that was tapped open. */
  fanned?: Member;
}

function radiusOf(member: Member): number {
  return isPinSized(member) ? PIN_RADIUS : SITE_RADIUS;
}

/** Devices, or sites when there are more of those. */
export function countIn({ tally, siteCount }: Pick<Cluster, 'tally' | 'siteCount'>): number {
  return Math.max(tally.total, siteCount);
}

function fanRadius({ members }: Cluster): number {
  return 26 + 8 * members.length;
}

function fanOut({ members }: Cluster, fan: Fan, size: number): Marker[] {
  return members.map((member, index) => {
    // A pair sits side by side, which leaves room for both labels.
    const angle = (index / members.length - (members.length === 2 ? 0.5 : 0.25)) * 2 * Math.PI;
    const [x, y] = [fan.x + fan.radius * Math.cos(angle), fan.y + fan.radius * Math.sin(angle)];
    return { x, y, radius: radiusOf(member) * size, member, fan };
  });
}

/** The markers of a frame, lowest first. */
export function arrange(world: World, frame: Frame, { miniature, selected, draggedTo, fanned }: Arrangement): Marker[] {
  const size = miniature ? MINIATURE_SIZE : 1;
  const spots = [...world.clustersNear(grown(frame.world, OVERHANG / frame.scale), frame.zoom, miniature)]
    .map((cluster) => ({ cluster, at: toCanvas(frame, cluster) }))
    .filter(({ at }) => overlaps(boxAt(at, OVERHANG), frame.canvas));

  const markers: Marker[] = [];
  const raised: Marker[] = [];
  for (const { cluster, at } of spots) {
    const { members, siteCount } = cluster;
    const radius = fanRadius(cluster) * size;
    const stacked = members.length <= FAN_LIMIT && isOneSpot(cluster.spread);
    const hasRoom = (): boolean =>
      spots.every((other) => other.at === at || distance(other.at, at) > radius + reachOf(other.cluster) * size);
    if (members.length === 1) markers.push({ ...at, radius: radiusOf(members[0]) * size, member: members[0] });
    else if (stacked && siteCount === 0 && members.length <= FAN_UNASKED && hasRoom())
      markers.push(...fanOut(cluster, { ...at, radius, raised: false }, size));
    else if ((members.length <= FAN_LIMIT && cluster === fanned?.cluster) || (stacked && cluster === selected?.cluster))
      raised.push(...fanOut(cluster, { ...at, radius, raised: true }, size));
    else {
      const growth = 1.5 * Math.min(4, Math.log10(countIn(cluster)));
      markers.push({ ...at, radius: Math.round(PIN_RADIUS + growth) * size, cluster });
    }
  }
  markers.push(...raised);
  if (!selected) return markers;

  // What is selected is always drawn, and on top, even while it counts towards a cluster.
  const own = markers.find(({ member }) => member === selected);
  const givenWayToPins = selected.kind === 'site' && !selected.cluster;
  if (!draggedTo && !own && (givenWayToPins || (selected.kind === 'device' && !selected.cluster))) return markers;
  const lifted = { ...toCanvas(frame, draggedTo ?? selected), radius: radiusOf(selected), member: selected };
  return [...markers.filter((marker) => marker !== own), draggedTo ? lifted : (own ?? lifted)];
}

/** How much room a neighbour needs, allowing for a fan of its own. */
function reachOf(cluster: Cluster): number {
  const { members, spread } = cluster;
  const mayFan = members.length > 1 && members.length <= FAN_UNASKED && isOneSpot(spread);
  return PIN_SPACING + (mayFan ? fanRadius(cluster) : 0);
}
