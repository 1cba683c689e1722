// What the page tells its worker to draw. It is copied for each picture, so nothing in it leads on to the estate.

import type { Box } from '@/domain/layers/mercator';

import type { Frame } from '../frame';
import type { Marker } from '../model/markers';
import type { Tally } from '../model/tally';
import type { Area, Cluster, Label, Pin, Site } from '../model/features';
import type { MapOptions, MapTarget } from '../protocol';

export type DrawnPin = Pick<Pin, 'kind' | 'icon' | 'appearance' | 'measure'> & { label: Label | undefined };
export type DrawnSite = Pick<Site, 'kind' | 'id' | 'name' | 'use' | 'tally'>;

export type DrawnMarker = Marker<DrawnPin | DrawnSite, Pick<Cluster, 'tally' | 'siteCount'>> & {
  selected?: boolean;
};

/** A site that has given way to its pins. */
export type OpenSite = DrawnSite & { extent: Box };

export interface DrawnArea<Shape = Area> {
  area: Shape;
  tally: Tally;
}

export interface DrawList<Shape = Area> {
  frame: Frame;
  options: MapOptions;
  markers: DrawnMarker[];
  areas: DrawnArea<Shape>[];
  openSites: OpenSite[];
}

/** A boundary can be long, so an area that was in the last draw list is named by its id. */
export type SentDrawList = DrawList<Area | Area['id']>;

/** Where the name of an area or an open site found room. */
export interface WrittenName extends MapTarget {
  box: Box;
}
