// What the page tells its worker to draw. It is copied for each picture, so nothing in it leads on to the estate.

import type { Box } from '@/domain/layers/mercator';

import type { Frame } from '../frame';
import type { Marker } from '../model/markers';
import type { Tally } from '../model/tally';
import type { Area, Cluster, Label, Line, Pin, Site } from '../model/features';
import type { MapOptions, MapTarget } from '../protocol';

/** What a marker or an area shows of its lead pin. */
export interface Reading {
  measure: number | null;
  label: Label | undefined;
}

export type DrawnPin = Pick<Pin, 'kind' | 'icon' | 'appearance'>;
export type DrawnSite = Pick<Site, 'kind' | 'id' | 'name' | 'use' | 'tally'>;

export type DrawnMarker = Marker<DrawnPin | DrawnSite, Pick<Cluster, 'tally' | 'siteCount'>> & {
  reading: Reading | undefined;
  selected?: boolean;
};

/** A site that has given way to its pins. */
export type OpenSite = DrawnSite & { extent: Box };

export interface DrawnArea<Shape = Area> {
  area: Shape;
  tally: Tally;
  reading: Reading | undefined;
}

export interface DrawList<Reference = never> {
  frame: Frame;
  options: MapOptions;
  markers: DrawnMarker[];
  areas: DrawnArea<Area | Reference>[];
  lines: (Line | Reference)[];
  openSites: OpenSite[];
}

/** A shape can be long, so one that was in the last draw list is named by its id. */
export type SentDrawList = DrawList<string>;

/** Where the name of an area, a line or an open site found room. */
export interface WrittenName extends MapTarget {
  box: Box;
}
