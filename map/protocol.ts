// Everything that the app and the map page say to each other. Messages cross as JSON text.

import type { ThemeName } from '@/constants/theme';
import { BADGES, type Badge } from '@/domain/devices/badge';
import { ALERT_LEVELS, STATUSES, type Standing } from '@/domain/devices/status';
import type { DeviceIcon, Position } from '@/domain/devices/view';
import type { Layer, TileAddress } from '@/domain/layers/schemas';
import type { Line } from '@/domain/lines/schemas';
import { DEFAULT_LOCALE, type Locale } from '@/domain/locale';
import type { Bounds } from '@/domain/map/views';
import type { UnitSystem } from '@/domain/measures/units';
import type { Area, Boundary, Circle } from '@/domain/sites/schemas';
import type { Use } from '@/domain/sites/uses';

export interface MapView extends Position {
  zoom: number;
  /** Of the part that the app leaves uncovered. */
  bounds?: Bounds;
}

export interface MapTarget {
  kind: 'site' | 'area' | 'line' | 'device';
  id: string;
}

/** The points at each edge that the app covers with its own controls and sheets. */
export type Insets = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** Colours spread evenly from `min` to `max`, which are in the terms of the pins' measures. */
export interface ColourScale {
  min: number;
  max: number;
  /** Clusters, sites and areas show their pin that is nearest to this end, and call it by this word. */
  worst: { end: 'min' | 'max'; word: string };
  /** At least two, each as `#rrggbb`. */
  colours: readonly string[];
}

export const WEATHER_ICONS = [
  'weather-sunny',
  'weather-night',
  'weather-partly-cloudy',
  'weather-cloudy',
  'weather-fog',
  'weather-rainy',
  'weather-pouring',
  'weather-lightning',
  'weather-snowy',
  'weather-windy',
  'thermometer',
  'snowflake',
] as const;

export interface WeatherLabel {
  icon: (typeof WEATHER_ICONS)[number];
  text: string;
}

export type LonLat = [lon: number, lat: number];

/**
 * An area or a line being drawn. `polygons` nests as in a MultiPolygon, but a ring does not repeat its first corner.
 * A `closed` outline is only reshaped, so a tap adds no corner to it.
 */
export type Sketch =
  | { kind: 'polygon'; polygons: LonLat[][][]; closed?: boolean }
  | { kind: 'circle'; circle: Circle | null }
  | { kind: 'line'; paths: LonLat[][] };

/** The area to save of a sketch. Null until it encloses something. */
export function shapeOf(sketch: Sketch): { circle: Circle } | { geometry: Boundary } | null {
  if (sketch.kind === 'circle') return sketch.circle && { circle: sketch.circle };
  if (sketch.kind === 'line' || sketch.polygons.flat().some((ring) => ring.length < 3)) return null;
  const closed = sketch.polygons.map((rings) => rings.map((ring) => [...ring, ring[0]]));
  return {
    geometry:
      closed.length === 1 ? { type: 'Polygon', coordinates: closed[0] } : { type: 'MultiPolygon', coordinates: closed },
  };
}

export interface MapOptions {
  theme: ThemeName;
  units: UnitSystem;
  locale: Locale;
  /** False draws pins as outlines, so that a stored or replayed status never passes for live. */
  live: boolean;
  /** `none` is a picture; `embedded` leaves the mouse wheel to the form around it. */
  gestures: 'all' | 'embedded' | 'none';
  insets: Insets;
  /** How far the app's buttons reach down the right inset, from the top one. */
  buttonsHeight: number;
  /** Wears a halo, and is brought out from under the insets when it is chosen. */
  selected: MapTarget | null;
  /** Lets the selected device or site be dragged. */
  movable: boolean;
  /** A yellow pin that can be dragged, for a position being chosen. */
  marker: Position | null;
  /** Colours pins by their measure, and clusters, sites and areas by the worst of theirs. */
  scale: ColourScale | null;
  /** By site id. */
  weather: Record<string, WeatherLabel>;
  /** Oldest first. */
  trail: Position[];
  /** Where the user is. */
  ownPosition: (Position & { accuracyM: number | null }) | null;
  /** While set, taps shape the sketch and select nothing. */
  sketch: Sketch | null;
  /** Lowest first. */
  layers: Layer[];
}

export const DEFAULT_OPTIONS: MapOptions = {
  theme: 'dark',
  units: 'metric',
  locale: DEFAULT_LOCALE,
  live: true,
  gestures: 'all',
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  buttonsHeight: 0,
  selected: null,
  movable: false,
  marker: null,
  scale: null,
  weather: {},
  trail: [],
  ownPosition: null,
  sketch: null,
  layers: [],
};

export interface PinAppearance extends Standing {
  badge: Badge | null;
}

const BADGE_NAMES = [null, ...(Object.keys(BADGES) as Badge[])];

/** Every appearance there is. A pin's crosses the bridge as its place in this list. */
export const APPEARANCES: readonly PinAppearance[] = STATUSES.flatMap((status) =>
  ALERT_LEVELS.flatMap((alert_level) => BADGE_NAMES.map((badge) => ({ status, alert_level, badge }))),
);

/** The appearance of a pin that a filter leaves out. */
export const HIDDEN = -1;

export function appearanceCode({ status, alert_level, badge }: PinAppearance): number {
  const standing = STATUSES.indexOf(status) * ALERT_LEVELS.length + ALERT_LEVELS.indexOf(alert_level);
  return standing * BADGE_NAMES.length + BADGE_NAMES.indexOf(badge);
}

export type SiteRow = [id: string, lat: number, lon: number, name: string, use: Use | null];
export type AreaRow = Pick<Area, 'id' | 'site_id' | 'name' | 'hectares' | 'geometry'>;
export type LineRow = Pick<Line, 'id' | 'site_id' | 'name' | 'kind' | 'geometry'>;
/** A source numbers its pins from 0 up. That slot crosses the bridge, and is looked up, far more cheaply than an id. */
export type AppearanceRow = [slot: number, appearance: number, measure: number | null];
export type PinRow = [...AppearanceRow, lat: number, lon: number, icon: DeviceIcon, id: string];
/** `level` is how full a tank is, from 0 to 1. */
export type LabelRow = [id: string, name: string, text: string, stale: boolean, level?: number];

/** What has changed since the last batch. */
export interface Batch {
  /** Forget everything first. */
  reset?: boolean;
  hideEmptySites?: boolean;
  sites?: SiteRow[];
  areas?: AreaRow[];
  lines?: LineRow[];
  /** New and moved pins. */
  pins?: [siteId: string, pins: PinRow[]][];
  appearances?: AppearanceRow[];
  /** The slots of pins that a filter now leaves out, which can be nearly all of them at once. */
  hidden?: number[];
  /** Only for the pins in sight, so that the readings of all the others never cross the bridge. */
  labels?: LabelRow[];
  removed?: MapTarget[];
}

export type CameraMove =
  | { to: 'view'; view: MapView }
  | { to: 'bounds'; bounds: Bounds }
  /** Without targets, everything that is shown. */
  | { to: 'fit'; targets?: MapTarget[] }
  | { to: 'zoom'; by: number };

export type Command =
  | { type: 'options'; options: Partial<MapOptions> }
  | { type: 'batch'; batch: Batch }
  | { type: 'camera'; move: CameraMove; animate: boolean }
  /** The answer to `needFile`: null where the layer has no such tile, or it cannot be had now. */
  | { type: 'file'; request: number; base64: string | null };

/** The sites that are drawn by themselves, and the devices whose values are shown. */
export interface InSight {
  siteIds: string[];
  deviceIds: string[];
}

export type PageEvent =
  | { type: 'ready' }
  | { type: 'view'; view: MapView }
  | ({ type: 'inSight' } & InSight)
  | { type: 'tap'; target: MapTarget | null; position: Position }
  /** A tap on more things in one spot than can fan out. */
  | { type: 'list'; targets: MapTarget[] }
  /** `siteId` is the site whose area was pressed, else the nearest one in sight. */
  | { type: 'longPress'; position: Position; siteId: string | null }
  | { type: 'moved'; target: MapTarget; position: Position }
  | { type: 'markerMoved'; position: Position }
  | { type: 'sketch'; sketch: Sketch }
  /** The app fetches tiles and plans, so the token never enters the page. */
  | { type: 'needFile'; request: number; layerId: string; tile: TileAddress | null };
