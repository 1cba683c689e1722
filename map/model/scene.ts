import { uniq } from 'es-toolkit';

import { overlapsAnyCopy, spanOf, type Box, type Point } from '@/domain/layers/mercator';

import { areaSignatureOf, signatureOf, statusShownBy } from '../draw/signatures';
import type { DrawnArea, DrawList, DrawnMarker, DrawnSite } from '../draw/drawList';
import type { Frame } from '../frame';
import type { MapOptions } from '../protocol';
import { arrange, type Marker } from './markers';
import { extentOf, type Member, type Site, type Feature } from './features';
import type { World } from './world';

/** In pixels. */
const SMALLEST_AREA = 5;
const SMALLEST_SITE = 80;

/** What is drawn and where, in the pixels of its frame. */
export interface Scene {
  frame: Frame;
  markers: Marker[];
  selected: Member | undefined;
  /** Of each marker, as it is on the canvas. */
  signatures: string[];
  statuses: ReturnType<typeof statusShownBy>[];
  areas: DrawnArea[];
  /** The written names of areas, and of sites that have given way to their pins. They come with the picture. */
  names: { feature: Feature; box: Box }[];
}

/** What the user's fingers are doing, which the app need not know. */
export interface Interaction {
  draggedTo?: Point;
  fanned?: Member;
}

export function sceneOf(world: World, frame: Frame, options: MapOptions, interaction: Interaction): Scene {
  const miniature = options.gestures === 'none';
  const found = options.selected ? world.find(options.selected) : undefined;
  const selected = found?.kind === 'area' ? undefined : found;
  // A site that can be moved needs a marker to take hold of, even where its pins are drawn.
  const draggedTo = interaction.draggedTo ?? (options.movable && selected?.kind === 'site' ? selected : undefined);
  const markers = arrange(world, frame, { miniature, selected, draggedTo, fanned: interaction.fanned });
  const areas = areasIn(world, frame, options);
  return {
    frame,
    markers,
    selected,
    signatures: markers.map(signatureOf),
    statuses: markers.map(statusShownBy),
    areas,
    names: [],
  };
}

/** Largest first, so that an area inside another can be seen and tapped. */
function areasIn(world: World, frame: Frame, { sketch, selected }: MapOptions): DrawnArea[] {
  const beingReshaped = sketch && selected?.id;
  const pixelsAcross = (box: Box): number => spanOf(box) * frame.scale;
  const drawn: DrawnArea[] = [];
  for (const area of world.areas.values()) {
    if (!overlapsAnyCopy(area.box, frame.world) || area.id === beingReshaped) continue;
    const site = world.sites.get(area.site_id);
    // From far off, a site's marker stands for its areas.
    const tooSmall = site && (pixelsAcross(area.box) < SMALLEST_AREA || pixelsAcross(extentOf(site)) < SMALLEST_SITE);
    if (!tooSmall && (!site || world.isShown(site))) drawn.push({ area, tally: world.tallyOf(area) });
  }
  return drawn.sort((a, b) => b.area.hectares - a.area.hectares);
}

function areasDiffer({ areas }: Scene, world: World): boolean {
  return areas.some(({ area, tally }) => areaSignatureOf(tally) !== areaSignatureOf(world.tallyOf(area)));
}

/** Whether a status on the canvas is wrong, and not just the shares of a ring or a shade of the scale. */
export function misleads(scene: Scene, world: World): boolean {
  return (
    scene.markers.some((marker, index) => statusShownBy(marker) !== scene.statuses[index]) || areasDiffer(scene, world)
  );
}

/** What changes of status have made out of date: the markers at some indexes, or the whole scene. */
export function outdatedIn(scene: Scene, world: World, options: MapOptions): number[] | 'all' {
  if (areasDiffer(scene, world)) return 'all';
  const before = scene.signatures;
  scene.signatures = scene.markers.map(signatureOf);
  scene.statuses = scene.markers.map(statusShownBy);
  const outdated = [...before.keys()].filter((index) => scene.signatures[index] !== before[index]);
  return outdated.length > 0 && (options.scale ?? options.sketch) ? 'all' : outdated;
}

export function drawListOf({ frame, markers, selected, areas }: Scene, world: World, options: MapOptions): DrawList {
  const drawnSite = ({ kind, id, name, use, tally }: Site): DrawnSite => ({ kind, id, name, use, tally });
  const drawnMarker = ({ x, y, radius, fan, member, cluster }: Marker): DrawnMarker => {
    if (cluster) return { x, y, radius, cluster: { tally: cluster.tally, siteCount: cluster.siteCount } };
    const place = { x, y, radius, fan, selected: member === selected };
    if (member.kind === 'site') return { ...place, member: drawnSite(member) };
    const { kind, id, icon, appearance, measure } = member;
    return { ...place, member: { kind, icon, appearance, measure, label: world.labels.get(id) } };
  };
  const openSites = uniq(markers.flatMap(pinnedSite)).map((site) => ({ ...drawnSite(site), extent: extentOf(site) }));
  return { frame, options, markers: markers.map(drawnMarker), areas, openSites };
}

function pinnedSite({ member, cluster }: Marker): Site[] {
  const first = member ?? cluster.members[0];
  return first.kind === 'device' ? [first.site] : [];
}
