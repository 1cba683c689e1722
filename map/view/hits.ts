import { minBy } from 'es-toolkit';
import { point as leafletPoint, LineUtil } from 'leaflet';

import { TOUCH_TARGET } from '@/constants/theme';
import { boxAt, distance, overlaps, overlapsAnyCopy, type Point } from '@/domain/layers/mercator';

import { onCanvas } from '../draw/paths';
import { toCanvas, toWorld } from '../frame';
import type { Marker } from '../model/markers';
import type { Scene } from '../model/scene';
import { areaContains, siteOf, type Area, type Cluster, type Feature, type Line } from '../model/features';

/** In pixels. Less than a thumb, so that a field can still be tapped between its fences. */
const LINE_REACH = 12;

function lineAt({ frame, lines }: Scene, at: Point): Line | undefined {
  const tapped = leafletPoint(at.x, at.y);
  const passesBy = (path: Point[]): boolean =>
    path
      .map(({ x, y }) => leafletPoint(x, y))
      .some((to, index, all) => index > 0 && LineUtil.pointToSegmentDistance(tapped, all[index - 1], to) <= LINE_REACH);
  const around = boxAt(toWorld(frame, at), LINE_REACH / frame.scale);
  return lines.findLast(
    ({ box, paths }) => overlapsAnyCopy(box, around) && paths.some((path) => passesBy(onCanvas(frame, box, path))),
  );
}

function areaAt({ areas }: Scene, point: Point): Area | undefined {
  return areas.findLast(({ area }) => areaContains(area, point))?.area;
}

/** What a tap at this point of the world means: a marker that the thumb covers, else a line, else an area. */
export function hitAt(scene: Scene, point: Point): Feature | Cluster | undefined {
  const at = toCanvas(scene.frame, point);
  const away = (marker: Marker): number => distance(marker, at);
  const withinThumb = scene.markers.filter((marker) => away(marker) <= Math.max(marker.radius + 6, TOUCH_TARGET / 2));
  const marker = withinThumb.findLast((candidate) => away(candidate) <= candidate.radius) ?? minBy(withinThumb, away);
  if (marker) return marker.member ?? marker.cluster;
  const title = scene.names.find(
    ({ feature, box }) => feature.kind !== 'area' && overlaps(box, boxAt(at, feature.kind === 'site' ? 12 : 0)),
  );
  return title?.feature ?? lineAt(scene, at) ?? areaAt(scene, point);
}

export function siteIdNear(scene: Scene, point: Point): string | null {
  const at = toCanvas(scene.frame, point);
  const nearest = minBy(scene.markers, (marker) => distance(marker, at));
  return areaAt(scene, point)?.site_id ?? (nearest ? siteOf(nearest.member ?? nearest.cluster.members[0]).id : null);
}
