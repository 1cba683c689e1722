import { uniq } from 'es-toolkit';

import { overlapsAnyCopy, spanOf, type Box, type Point } from '@/domain/layers/mercator';

import type { DrawList, DrawnMarker, DrawnSite, Reading } from '../draw/drawList';
import { areaSignatureOf, signatureOf, statusShownBy } from '../draw/signatures';
import type { Frame } from '../frame';
import type { ColourScale, MapOptions } from '../protocol';
import { extentOf, type Area, type Feature, type Line, type Member, type Pin, type Site } from './features';
import { leadPinOf, worstPin } from './leadPin';
import { arrange, type Marker } from './markers';
import type { Tally } from './tally';
import type { World } from './world';

/** In pixels. */
const SMALLEST_SHAPE = 5;
const SMALLEST_SITE = 80;
const SMALL_AREA = 90;
const SMALL_PIN_RADIUS = 10;

interface SceneArea {
  area: Area;
  tally: Tally;
  lead: Pin | undefined;
  signature: string;
}

/** What is drawn and where, in the pixels of its frame. */
export interface Scene {
  frame: Frame;
  scale: ColourScale | null;
  markers: Marker[];
  selected: Member | undefined;
  /** Of each marker, as it is on the canvas. */
  signatures: string[];
  statuses: ReturnType<typeof statusShownBy>[];
  leads: (Pin | undefined)[];
  /** Largest first, so that an area inside another can be seen and tapped. */
  areas: SceneArea[];
  lines: Line[];
  /** The written names of areas, lines and sites that have given way to their pins. They come with the picture. */
  names: { feature: Feature; box: Box }[];
}

/** What the user's fingers are doing, which the app need not know. */
export interface Interaction {
  draggedTo?: Point;
  fanned?: Member;
}

export function sceneOf(world: World, frame: Frame, options: MapOptions, interaction: Interaction): Scene {
  const { scale } = options;
  const miniature = options.gestures === 'none';
  const found = options.selected ? world.find(options.selected) : undefined;
  const selected = found && 'box' in found ? undefined : found;
  // A site that can be moved needs a marker to take hold of, even where its pins are drawn.
  const draggedTo = interaction.draggedTo ?? (options.movable && selected?.kind === 'site' ? selected : undefined);
  const markers = arrange(world, frame, { miniature, selected, draggedTo, fanned: interaction.fanned });
  const areas = shapesIn(world.areas.values(), world, frame, options).sort((a, b) => b.hectares - a.hectares);
  shrinkPinsInSmallAreas(markers, areas, world, frame);
  return {
    frame,
    scale,
    markers,
    selected,
    signatures: markers.map((marker) => signatureOf(marker, scale)),
    statuses: markers.map(statusShownBy),
    leads: markers.map(({ member, cluster }) => leadPinOf(member ?? cluster, scale)),
    areas: areas.map((area) => sceneAreaOf(area, world, scale)),
    lines: shapesIn(world.lines.values(), world, frame, options),
    names: [],
  };
}

/** With the whole farm in view, a full-sized pin would leave its field no room for a name. */
function shrinkPinsInSmallAreas(markers: Marker[], areas: Area[], world: World, frame: Frame): void {
  const small = areas.filter(({ box }) => spanOf(box) * frame.scale < SMALL_AREA);
  const cramped = new Set<Member | undefined>(small.flatMap((area) => [...world.pinsIn(area)]));
  for (const marker of markers) {
    if (cramped.has(marker.member) && !marker.fan) marker.radius = Math.min(marker.radius, SMALL_PIN_RADIUS);
  }
}

function shapesIn<Shape extends Area | Line>(
  shapes: Iterable<Shape>,
  world: World,
  frame: Frame,
  { sketch, selected }: MapOptions,
): Shape[] {
  const beingReshaped = sketch && selected?.id;
  const pixelsAcross = (box: Box): number => spanOf(box) * frame.scale;
  const inView: Shape[] = [];
  for (const shape of shapes) {
    if (!overlapsAnyCopy(shape.box, frame.world) || shape.id === beingReshaped) continue;
    const site = world.sites.get(shape.site_id);
    const size = pixelsAcross(shape.box);
    // From far off, a site's marker stands for its areas and lines.
    const tooSmall = site && (size < SMALLEST_SHAPE || Math.max(size, pixelsAcross(extentOf(site))) < SMALLEST_SITE);
    if (!tooSmall && (!site || world.isShown(site))) inView.push(shape);
  }
  return inView;
}

function sceneAreaOf(area: Area, world: World, scale: ColourScale | null): SceneArea {
  const tally = world.tallyOf(area);
  const lead = scale ? worstPin(world.pinsIn(area), scale) : undefined;
  return { area, tally, lead, signature: areaSignatureOf(tally, lead) };
}

function areasDiffer({ areas, scale }: Scene, world: World): boolean {
  return areas.some(({ area, signature }) => signature !== sceneAreaOf(area, world, scale).signature);
}

/** Whether a status on the canvas is wrong, and not just the shares of a ring or a shade of the scale. */
export function showsWrongStatus(scene: Scene, world: World): boolean {
  return (
    scene.markers.some((marker, index) => statusShownBy(marker) !== scene.statuses[index]) || areasDiffer(scene, world)
  );
}

/** What changes of status have made out of date: the markers at some indexes, or the whole scene. */
export function outdatedIn(scene: Scene, world: World, options: MapOptions): number[] | 'all' {
  if (areasDiffer(scene, world)) return 'all';
  const before = scene.signatures;
  scene.signatures = scene.markers.map((marker) => signatureOf(marker, scene.scale));
  scene.statuses = scene.markers.map(statusShownBy);
  const outdated = [...before.keys()].filter((index) => scene.signatures[index] !== before[index]);
  // A value is written in the colour of its status, outside its marker.
  const hasValue = (index: number): boolean => world.labels.has(scene.leads[index]?.id ?? '');
  return outdated.length > 0 && (options.scale ?? options.sketch ?? outdated.some(hasValue)) ? 'all' : outdated;
}

export function drawListOf(scene: Scene, world: World, options: MapOptions): DrawList {
  const { frame, markers, selected, leads, lines } = scene;
  const readingOf = (pin: Pin | undefined): Reading | undefined =>
    pin && { measure: pin.measure, label: world.labels.get(pin.id) };
  const drawnSite = ({ kind, id, name, use, tally }: Site): DrawnSite => ({ kind, id, name, use, tally });
  const drawnMarker = ({ x, y, radius, fan, member, cluster }: Marker, index: number): DrawnMarker => {
    const reading = readingOf(leads[index]);
    if (cluster) return { x, y, radius, reading, cluster: { tally: cluster.tally, siteCount: cluster.siteCount } };
    const place = { x, y, radius, fan, reading, selected: member === selected };
    if (member.kind === 'site') return { ...place, member: drawnSite(member) };
    return { ...place, member: { kind: member.kind, icon: member.icon, appearance: member.appearance } };
  };
  const areas = scene.areas.map(({ area, tally, lead }) => ({ area, tally, reading: readingOf(lead) }));
  const openSites = uniq(markers.flatMap(pinnedSite)).map((site) => ({ ...drawnSite(site), extent: extentOf(site) }));
  return { frame, options, markers: markers.map(drawnMarker), areas, lines, openSites };
}

function pinnedSite({ member, cluster }: Marker): Site[] {
  const first = member ?? cluster.members[0];
  return first.kind === 'device' ? [first.site] : [];
}
