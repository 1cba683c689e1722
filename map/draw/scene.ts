import { mapValues } from 'es-toolkit';

import { boxAt, centreOf, overlaps, overlapsAnyCopy, spanOf, type Box } from '@/domain/layers/mercator';

import { toWorld } from '../frame';
import type { MapTarget } from '../protocol';
import { drawArea, drawAreaName } from './areas';
import { drawPlaces, drawSiteTitle, type Place } from './labels';
import { LabelSpace } from './labelSpace';
import { drawLine, drawLineName } from './lines';
import { MarkerLabels } from './markerLabels';
import { drawMarkers, footprintOf } from './markers';
import { drawOwnPosition, drawSketch, drawTrail } from './overlays';
import type { Pen } from './pen';
import type { DrawList, DrawnMarker, WrittenName } from './drawList';

export function drawScene(pen: Pen, { markers, areas, lines, openSites }: DrawList, places: Place[]): WrittenName[] {
  const { gestures, sketch } = pen.options;
  const miniature = gestures === 'none';
  for (const drawn of areas) drawArea(pen, drawn);
  for (const line of lines) drawLine(pen, line);
  drawTrail(pen);
  drawMarkers(pen, markers);
  const ownDot = drawOwnPosition(pen);

  const space = new LabelSpace(pen.frame.inSight);
  for (const control of pen.frame.controls ?? []) space.reserve(control);
  for (const marker of markers) space.reserve(footprintOf(marker));
  if (ownDot) space.reserve(ownDot);
  if (sketch) drawSketch(pen, space, sketch);
  const names: WrittenName[] = [];
  const note = ({ kind, id }: MapTarget, box: Box | undefined): unknown => box && names.push({ kind, id, box });
  const labels = new MarkerLabels(pen, space, miniature ? [] : markers);
  labels.placeUrgent();
  for (const drawn of areas) note(drawn.area, drawAreaName(pen, space, drawn));
  for (const site of miniature ? [] : openSites) note(site, drawSiteTitle(pen, space, site));
  labels.placeOthers();
  labels.draw();
  for (const line of miniature ? [] : lines) note(line, drawLineName(pen, space, line));
  drawPlaces(pen, space, places);
  return names;
}

/** Draws the footprints of the markers at these indexes again. No label lies on one, so none is harmed. */
export function drawPatches(
  pen: Pen,
  { markers, areas, lines }: DrawList,
  outdated: number[],
  layBackground: () => void,
): void {
  const { context, frame } = pen;
  const pixelRatio = context.getTransform().a;
  const footprints = markers.map(footprintOf);
  for (const patch of outdated.map((index) => footprints[index])) {
    // An edge that splits a pixel of the screen would leave a seam.
    const { left, top, right, bottom } = mapValues(patch, (edge) => Math.round(edge * pixelRatio) / pixelRatio);
    const rectangle = [left, top, right - left, bottom - top] as const;
    const around = boxAt(toWorld(frame, centreOf(patch)), spanOf(patch) / frame.scale);
    // A fan and a halo reach beyond their markers' footprints.
    const reaches = ({ fan, selected }: DrawnMarker, index: number): unknown =>
      overlaps(footprints[index], patch) || (fan ?? selected);
    context.save();
    context.beginPath();
    context.rect(...rectangle);
    context.clip();
    context.clearRect(...rectangle);
    layBackground();
    for (const drawn of areas) if (overlapsAnyCopy(drawn.area.box, around)) drawArea(pen, drawn);
    for (const line of lines) if (overlapsAnyCopy(line.box, around)) drawLine(pen, line);
    drawTrail(pen);
    drawMarkers(pen, markers.filter(reaches));
    drawOwnPosition(pen);
    context.restore();
  }
}
