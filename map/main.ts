import { proxy } from 'comlink';
import { once, throttle } from 'es-toolkit';
import { map as createMap } from 'leaflet';

import { centreOf, encloses, MAX_ZOOM, unproject, type Point } from '@/domain/layers/mercator';

import { emit, onCommand } from './bridge';
import { COLOURS } from './draw/colours';
import { Editor } from './editing/editor';
import type { Frame } from './frame';
import { FAN_LIMIT } from './model/markers';
import { misleads, outdatedIn, planOf, sceneOf, type Scene, type Touching } from './model/scene';
import { extentOf, type Cluster, type Thing } from './model/things';
import { World } from './model/world';
import { DEFAULT_OPTIONS, type Batch, type InSight, type MapOptions } from './protocol';
import { Buttons } from './view/buttons';
import { Camera } from './view/camera';
import { askForFile, handOverFile } from './view/files';
import { allowGestures, listenForGestures } from './view/gestures';
import { hitAt, siteIdNear } from './view/hits';
import { frameAround } from './view/leaflet';
import { element, showScaleAndCredits } from './view/notices';
import { abridged, handOverGround, painter } from './view/painter';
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
/** The last scene that the painter was given, and the last that came back as a picture. */
let scene: Scene | undefined;
let shown: Scene | undefined;
let inSight: InSight | undefined;
let awaitingGround = true;
let moving = false;
/** Changes came while the view moved, and have not been drawn. */
let behind = false;
let groundStarted = false;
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
const editor = new Editor(map, options, touching, () => canvas.invalidate());
const canvas = new ViewCanvas(map, options, paint);
const buttons = new Buttons(element('things'), (hit) => press(hit, 'kind' in hit ? centreOf(extentOf(hit)) : hit));

/** The ground waits until the pins are on the screen, and the rest of the page has been read. */
const startGround = once(async () => {
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, GROUND_DELAY_MS)));
  await pageRead;
  groundStarted = true;
  canvas.invalidate();
});

const correctWhileMoving = throttle(() => scene && misleads(scene, world) && canvas.invalidate(), LAG_WHILE_MOVING_MS, {
  edges: ['trailing'],
});

async function paint(frame: Frame, pixelRatio: number): Promise<ImageBitmap> {
  const drawn = (scene = sceneOf(world, frame, options, touching));
  const withGround = groundStarted;
  if (withGround) handOverGround(frame);
  const painted = painter.paint(abridged(planOf(drawn, world, options)), pixelRatio, withGround);
  behind = false;
  correctWhileMoving.cancel();
  inSight = reportInSight(drawn, world, inSight);
  editor.follow(drawn);
  const { picture, names, requests, awaitsFiles } = await painted;
  requests.forEach(askForFile);
  awaitingGround = awaitsFiles || !withGround;
  if (withGround) showScaleAndCredits(frame, options);
  for (const { box, ...target } of names) {
    const thing = world.find(target);
    if (thing) drawn.names.push({ thing, box });
  }
  shown = drawn;
  void startGround();
  if (!moving) rest();
  return picture;
}

const rest = throttle(
  () => {
    if (moving || !scene) return;
    if (behind) touchUp(scene);
    const view = frameAround(map);
    // The picture of this view is still on its way.
    if (shown?.frame.zoom !== view.zoom || !encloses(shown.frame.world, view.world)) return;
    buttons.update(shown, view, world, options);
    buttons.setBusy(awaitingGround);
  },
  REST_MS,
  { edges: ['trailing'] },
);

const restAfterChanges = throttle(rest, 8 * REST_MS);

// When one pan cuts another short, Leaflet reports the end of the first after the start of the second.
map.on('movestart move', () => {
  if (moving) return;
  moving = true;
  rest.cancel();
  buttons.outdate();
});
map.on('moveend', () => {
  moving = false;
  if (!camera.waiting) reportView(map);
  rest();
});
map.on('zoomstart', () => (touching.fanned = undefined));

function press(hit: Thing | Cluster | undefined, point: Point): void {
  touching.fanned = undefined;
  canvas.invalidate();
  if (!hit || 'kind' in hit) {
    return emit({ type: 'tap', target: hit ? { kind: hit.kind, id: hit.id } : null, position: unproject(point) });
  }
  if (camera.enter(hit)) return;
  if (hit.members.length <= FAN_LIMIT) touching.fanned = hit.members[0];
  else emit({ type: 'list', targets: hit.members.map(({ kind, id }) => ({ kind, id })) });
}

listenForGestures(map, options, {
  tap: (point) => shown && !editor.takeTap(point, shown) && press(hitAt(shown, point), point),
  longPress(point) {
    if (shown && !options.sketch)
      emit({ type: 'longPress', position: unproject(point), siteId: siteIdNear(shown, point) });
  },
  isPressable: (point) => !!shown && hitAt(shown, point) !== undefined,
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
  canvas.invalidate();
}

function applyBatch(batch: Batch): void {
  const rearranged = world.apply(batch);
  // A new source has yet to be told what is in sight.
  if (batch.reset) inSight = undefined;
  if (batch.sites ?? batch.areas ?? batch.pins) camera.thingsChanged();
  if (rearranged || !scene) canvas.invalidate();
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
  if (outdated === 'all') canvas.invalidate();
  else if (outdated.length > 0) canvas.touchUp(() => painter.patch(abridged(planOf(drawn, world, options)), outdated));
}

onCommand((command) => {
  if (command.type === 'options') setOptions(command.options);
  else if (command.type === 'batch') applyBatch(command.batch);
  else if (command.type === 'camera') camera.move(command.move, command.animate);
  else void handOverFile(command.request, command.base64).then(() => canvas.invalidate());
});

window.addEventListener('resize', () => {
  // A screen that is out of sight has no size, and comes back as it was.
  if (window.innerWidth === 0 || window.innerHeight === 0) return;
  map.invalidateSize();
  camera.roomChanged();
});

void painter.start(proxy(() => canvas.invalidate()));
emit({ type: 'ready' });
