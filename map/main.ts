import { once, throttle } from 'es-toolkit';
import { map as createMap } from 'leaflet';

import { centreOf, MAX_ZOOM, unproject, type Point } from '@/domain/layers/mercator';

import { emit, onCommand } from './bridge';
import { COLOURS } from './draw/colours';
import type { Place } from './draw/labels';
import type { Pen } from './draw/pen';
import { drawPatches, drawScene, misleads, outdatedIn, type Scene, type Touching } from './draw/scene';
import { Editor } from './editing/editor';
import type { Frame } from './frame';
import { drawBaseMap, townsIn } from './ground/baseMap';
import { drawGrid } from './ground/grid';
import { LayerFiles } from './ground/layerFiles';
import { drawLayers } from './ground/layers';
import { FAN_LIMIT } from './model/markers';
import { extentOf, type Cluster, type Thing } from './model/things';
import { World } from './model/world';
import { DEFAULT_OPTIONS, type Batch, type InSight, type MapOptions } from './protocol';
import { Buttons } from './view/buttons';
import { Camera } from './view/camera';
import { element, showScaleAndCredits } from './view/footer';
import { allowGestures, listenForGestures } from './view/gestures';
import { hitAt, siteIdNear } from './view/hits';
import { frameAround } from './view/leaflet';
import { reportInSight, reportView } from './view/reporter';
import { ViewCanvas } from './view/viewCanvas';

/** How long the buttons over the canvas may lag behind it. */
const REST_MS = 60;
const GROUND_DELAY_MS = 16;
/** While the view moves, changes of status are gathered for this long. Lesser changes wait until it stops. */
const LAG_WHILE_MOVING_MS = 500;

const options: MapOptions = { ...DEFAULT_OPTIONS };
const touching: Touching = {};
const world = new World();
let scene: Scene | undefined;
let inSight: InSight | undefined;
let layerPlaces: Place[] = [];
let moving = false;
/** Changes came while the view moved, and have not been drawn. */
let behind = false;
let groundCanvas: ViewCanvas | undefined;
const pageRead = new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));

const map = createMap('map', {
  maxZoom: MAX_ZOOM,
  zoomSnap: 0.25,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  // Leaflet turns this on only for Safari, which an iOS WebView does not call itself.
  tapHold: true,
});
const camera = new Camera(map, world, options);
const editor = new Editor(map, options, touching, () => markerCanvas.invalidate());
const files = new LayerFiles(() => groundCanvas?.invalidate());
const buttons = new Buttons(element('things'), (hit) => press(hit, 'kind' in hit ? centreOf(extentOf(hit)) : hit));

function penFor(context: Pen['context'], frame: Frame): Pen {
  return { context, frame, options, colours: COLOURS[options.theme] };
}

function paintGround(context: Pen['context'], frame: Frame): void {
  const pen = penFor(context, frame);
  drawBaseMap(pen);
  drawGrid(pen);
  const hadPlaces = layerPlaces.length > 0;
  layerPlaces = drawLayers(pen, files);
  if (hadPlaces || layerPlaces.length > 0) markerCanvas.invalidate();
  showScaleAndCredits(frame, options);
  rest();
}

/** The ground waits until the pins are on the screen, and the rest of the page has been read. */
const startGround = once(async () => {
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, GROUND_DELAY_MS)));
  await pageRead;
  groundCanvas = new ViewCanvas(map, {
    pane: 'tilePane',
    margin: 160,
    maxPixelRatio: 2,
    opaque: true,
    paint: paintGround,
  });
  markerCanvas.invalidate();
});

const correctWhileMoving = throttle(
  () => scene && misleads(scene, world) && markerCanvas.invalidate(),
  LAG_WHILE_MOVING_MS,
  { edges: ['trailing'] },
);

const markerCanvas: ViewCanvas = new ViewCanvas(map, {
  pane: 'overlayPane',
  margin: 96,
  maxPixelRatio: 3,
  opaque: false,
  paint(context, frame) {
    const places = layerPlaces.length > 0 || !groundCanvas ? layerPlaces : townsIn(frame);
    scene = drawScene(penFor(context, frame), world, touching, places);
    behind = false;
    correctWhileMoving.cancel();
    void startGround();
    inSight = reportInSight(scene, world, inSight);
    editor.follow(scene);
    if (!moving) rest();
  },
});

const rest = throttle(
  () => {
    if (moving || !scene) return;
    if (behind) touchUp(scene);
    buttons.update(scene, frameAround(map), world, options);
    element('things').setAttribute('aria-busy', String(files.waiting));
  },
  REST_MS,
  { edges: ['trailing'] },
);

const restAfterChanges = throttle(rest, 8 * REST_MS);

// When one pan cuts another short, Leaflet reports the end of the first after the start of the second.
map.on('movestart move', () => {
  if (moving) return;
  moving = true;
  element('things').setAttribute('aria-busy', 'true');
});
map.on('moveend', () => {
  moving = false;
  if (!camera.waiting) reportView(map);
  rest();
});
map.on('zoomstart', () => (touching.fanned = undefined));

function press(hit: Thing | Cluster | undefined, point: Point): void {
  touching.fanned = undefined;
  markerCanvas.invalidate();
  if (!hit || 'kind' in hit) {
    return emit({ type: 'tap', target: hit ? { kind: hit.kind, id: hit.id } : null, position: unproject(point) });
  }
  if (camera.enter(hit)) return;
  if (hit.members.length <= FAN_LIMIT) touching.fanned = hit.members[0];
  else emit({ type: 'list', targets: hit.members.map(({ kind, id }) => ({ kind, id })) });
}

listenForGestures(map, options, {
  tap: (point) => scene && !editor.takeTap(point, scene) && press(hitAt(scene, point), point),
  longPress(point) {
    if (scene && !options.sketch)
      emit({ type: 'longPress', position: unproject(point), siteId: siteIdNear(scene, point) });
  },
  isPressable: (point) => !!scene && hitAt(scene, point) !== undefined,
});

function setOptions(changed: Partial<MapOptions>): void {
  Object.assign(options, changed);
  const { style } = document.documentElement;
  for (const [name, colour] of Object.entries(COLOURS[options.theme])) style.setProperty(`--${name}`, colour);
  for (const [edge, inset] of Object.entries(options.insets)) style.setProperty(`--${edge}`, `${inset}px`);
  allowGestures(map, options);
  if (changed.insets) camera.roomChanged();
  if ('selected' in changed) touching.draggedTo = undefined;
  if (changed.selected === null) camera.holdAim();
  const selected = changed.selected && world.find(changed.selected);
  if (selected) camera.reveal(selected.kind === 'area' ? centreOf(selected.box) : selected);
  if (changed.theme ?? changed.units ?? changed.layers) groundCanvas?.invalidate();
  markerCanvas.invalidate();
}

function applyBatch(batch: Batch): void {
  const rearranged = world.apply(batch);
  // A new source has yet to be told what is in sight.
  if (batch.reset) inSight = undefined;
  if (batch.sites ?? batch.areas ?? batch.pins) camera.thingsChanged();
  if (rearranged || !scene) markerCanvas.invalidate();
  else if (moving) {
    behind = true;
    correctWhileMoving();
  } else {
    touchUp(scene);
    restAfterChanges();
  }
}

function touchUp(drawn: Scene): void {
  behind = false;
  const outdated = outdatedIn(drawn, world, options);
  if (outdated === 'all') markerCanvas.invalidate();
  else if (outdated.length > 0)
    markerCanvas.touchUp((context, frame) => drawPatches(penFor(context, frame), world, drawn, outdated));
}

onCommand((command) => {
  if (command.type === 'options') setOptions(command.options);
  else if (command.type === 'batch') applyBatch(command.batch);
  else if (command.type === 'camera') camera.move(command.move, command.animate);
  else void files.receive(command.request, command.base64);
});

window.addEventListener('resize', () => {
  // A screen that is out of sight has no size, and comes back as it was.
  if (window.innerWidth === 0 || window.innerHeight === 0) return;
  map.invalidateSize();
  camera.roomChanged();
});

document.fonts.forEach((font) => void font.load().then(() => markerCanvas.invalidate()));
emit({ type: 'ready' });
