import { boxAt, centreOf, overlaps, overlapsAnyCopy, spanOf, type Box, type Point } from '@/domain/layers/mercator';

import { toWorld } from '../frame';
import { arrange, type Marker } from '../model/markers';
import type { Area, Member, Site } from '../model/things';
import type { World } from '../model/world';
import type { MapOptions } from '../protocol';
import { drawArea, drawAreaName, drawAreas, type DrawnArea } from './areas';
import { areaFaceOf, faceOf, gistOf } from './faces';
import { drawMarkerLabels, drawPinNames, drawPlaces, drawSiteTitle, type Place } from './labels';
import { LabelSpace } from './labelSpace';
import { drawMarkers, footprintOf } from './markers';
import { drawSketch, drawTrail } from './overlays';
import type { Pen } from './pen';

/** What was drawn and where, in the pixels of its frame. */
export interface Scene extends Pick<Pen, 'frame'> {
  markers: Marker[];
  /** Of each marker, as it is on the canvas. */
  faces: string[];
  gists: ReturnType<typeof gistOf>[];
  areas: DrawnArea[];
  /** The written names of areas, and of sites that have given way to their pins. */
  names: { thing: Site | Area; box: Box }[];
}

/** What the user's fingers are doing, which the app need not know. */
export interface Touching {
  draggedTo?: Point;
  fanned?: Member;
}

export function drawScene(pen: Pen, world: World, touching: Touching, places: Place[]): Scene {
  const { frame, options } = pen;
  const miniature = options.gestures === 'none';
  const selected = selectedMember(pen, world);
  // A site that can be moved needs a marker to take hold of, even where its pins are drawn.
  const draggedTo = touching.draggedTo ?? (options.movable && selected?.kind === 'site' ? selected : undefined);
  const markers = arrange(world, frame, { miniature, selected, draggedTo, fanned: touching.fanned });

  const areas = drawAreas(pen, world);
  drawTrail(pen);
  drawMarkers(pen, markers, selected);

  const space = new LabelSpace();
  for (const marker of markers) space.reserve(footprintOf(marker));
  if (options.sketch) drawSketch(pen, space, options.sketch);
  const names: Scene['names'] = [];
  const note = (thing: Site | Area, box: Box | undefined): unknown => box && names.push({ thing, box });
  if (!miniature) {
    drawMarkerLabels(pen, space, world, markers, selected);
    const openSites = new Set(markers.flatMap(pinnedSite));
    for (const site of openSites) note(site, drawSiteTitle(pen, space, site));
  }
  for (const drawn of areas) note(drawn.area, drawAreaName(pen, space, drawn));
  if (!miniature) drawPinNames(pen, space, world, markers);
  drawPlaces(pen, space, places);
  return { frame, markers, faces: markers.map(faceOf), gists: markers.map(gistOf), areas, names };
}

function areasDiffer({ areas }: Scene, world: World): boolean {
  return areas.some(({ area, tally }) => areaFaceOf(tally) !== areaFaceOf(world.tallyOf(area)));
}

/** Whether a status on the canvas is wrong, and not just the shares of a ring or a shade of the scale. */
export function misleads(scene: Scene, world: World): boolean {
  return scene.markers.some((marker, index) => gistOf(marker) !== scene.gists[index]) || areasDiffer(scene, world);
}

/** What changes of status have made out of date: the footprints of some markers, or the whole scene. */
export function outdatedIn(scene: Scene, world: World, options: MapOptions): Box[] | 'all' {
  if (areasDiffer(scene, world)) return 'all';
  const before = scene.faces;
  scene.faces = scene.markers.map(faceOf);
  scene.gists = scene.markers.map(gistOf);
  const patches = scene.markers.filter((_marker, index) => scene.faces[index] !== before[index]).map(footprintOf);
  return patches.length > 0 && (options.scale ?? options.sketch) ? 'all' : patches;
}

/** Draws markers' footprints again. No label lies on one, so none is harmed. */
export function drawPatches(pen: Pen, world: World, scene: Scene, patches: Box[]): void {
  const { context } = pen;
  const selected = selectedMember(pen, world);
  const footprints = scene.markers.map(footprintOf);
  for (const patch of patches) {
    const rectangle = [patch.left, patch.top, patch.right - patch.left, patch.bottom - patch.top] as const;
    const around = boxAt(toWorld(scene.frame, centreOf(patch)), spanOf(patch) / scene.frame.scale);
    // A fan and a halo reach beyond their markers' footprints.
    const reaches = ({ fan, member }: Marker, index: number): unknown =>
      overlaps(footprints[index], patch) || (fan ?? (selected && member === selected));
    context.save();
    context.beginPath();
    context.rect(...rectangle);
    context.clip();
    context.clearRect(...rectangle);
    for (const drawn of scene.areas) if (overlapsAnyCopy(drawn.area.box, around)) drawArea(pen, drawn);
    drawTrail(pen);
    drawMarkers(pen, scene.markers.filter(reaches), selected);
    context.restore();
  }
}

function selectedMember({ options }: Pen, world: World): Member | undefined {
  const found = options.selected ? world.find(options.selected) : undefined;
  return found?.kind === 'area' ? undefined : found;
}

function pinnedSite({ member, cluster }: Marker): Site[] {
  const first = member ?? cluster.members[0];
  return first.kind === 'device' ? [first.site] : [];
}
