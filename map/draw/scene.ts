import type { Box, Point } from '@/domain/layers/mercator';

import { arrange, type Marker } from '../model/markers';
import type { Area, Member, Site } from '../model/things';
import type { World } from '../model/world';
import { drawAreaName, drawAreas } from './areas';
import { drawMarkerLabels, drawPlaces, drawSiteTitle, type Place } from './labels';
import { LabelSpace } from './labelSpace';
import { drawMarkers, footprintOf } from './markers';
import { drawSketch, drawTrail } from './overlays';
import type { Pen } from './pen';

/** What was drawn and where, in the pixels of its frame. */
export interface Scene extends Pick<Pen, 'frame'> {
  markers: Marker[];
  areas: Area[];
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
  const found = options.selected ? world.find(options.selected) : undefined;
  const selected = found?.kind === 'area' ? undefined : found;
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
  drawPlaces(pen, space, places);
  return { frame, markers, areas: areas.map(({ area }) => area), names };
}

function pinnedSite({ member, cluster }: Marker): Site[] {
  const first = member ?? cluster.members[0];
  return first.kind === 'device' ? [first.site] : [];
}
