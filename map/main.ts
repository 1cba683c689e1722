// Connects the app's commands and the user's gestures to the parts of the page.

import { map as createMap } from 'leaflet';

import { centreOf, MAX_ZOOM, unproject, type Point } from '@/domain/layers/mercator';
import { setLocale } from '@/domain/locale';

import { emit, onCommand } from './bridge';
import { COLOURS } from './draw/colours';
import { Editor } from './editing/editor';
import { extentOf, type Cluster, type Feature } from './model/features';
import { FAN_LIMIT } from './model/markers';
import type { Interaction, Scene } from './model/scene';
import { World } from './model/world';
import { loadFonts } from './painter/fonts';
import { DEFAULT_OPTIONS, type Batch, type InSight, type MapOptions } from './protocol';
import { Buttons } from './view/buttons';
import { Camera } from './view/camera';
import { handOverFile } from './view/files';
import { fetchFonts } from './view/fontFiles';
import { allowGestures, listenForGestures } from './view/gestures';
import { hitAt, siteIdNear } from './view/hits';
import { element } from './view/notices';
import { Renderer } from './view/renderer';
import { reportInSight } from './view/reporter';

const options: MapOptions = { ...DEFAULT_OPTIONS };
const interaction: Interaction = {};
const world = new World();
let inSight: InSight | undefined;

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
const editor = new Editor(map, options, interaction, () => renderer.redraw());
const buttons = new Buttons(element('features'), (hit) => press(hit, 'kind' in hit ? centreOf(extentOf(hit)) : hit));
const renderer = new Renderer({ map, world, options, interaction, buttons, onScene });

function onScene(scene: Scene): void {
  inSight = reportInSight(scene, world, inSight);
  editor.follow(scene);
}

function press(hit: Feature | Cluster | undefined, point: Point): void {
  interaction.fanned = undefined;
  renderer.redraw();
  if (!hit || 'kind' in hit) {
    return emit({ type: 'tap', target: hit ? { kind: hit.kind, id: hit.id } : null, position: unproject(point) });
  }
  if (camera.enter(hit)) return;
  if (hit.members.length <= FAN_LIMIT) interaction.fanned = hit.members[0];
  else emit({ type: 'list', targets: hit.members.map(({ kind, id }) => ({ kind, id })) });
}

listenForGestures(map, options, {
  tap(point) {
    const { shown } = renderer;
    if (shown && !editor.takeTap(point, shown)) press(hitAt(shown, point), point);
  },
  longPress(point) {
    if (renderer.shown && !options.sketch)
      emit({ type: 'longPress', position: unproject(point), siteId: siteIdNear(renderer.shown, point) });
  },
  isPressable: (point) => !!renderer.shown && hitAt(renderer.shown, point) !== undefined,
});

map.on('moveend', () => {
  if (!camera.waiting) emit({ type: 'view', view: camera.view() });
});
map.on('zoomstart', () => {
  interaction.fanned = undefined;
});

function setOptions(changed: Partial<MapOptions>): void {
  Object.assign(options, changed);
  setLocale(options.locale);
  const { style } = document.documentElement;
  for (const [name, colour] of Object.entries(COLOURS[options.theme])) style.setProperty(`--${name}`, colour);
  for (const [edge, inset] of Object.entries(options.insets)) style.setProperty(`--${edge}`, `${inset}px`);
  allowGestures(map, options);
  if (changed.insets) camera.roomChanged();
  if ('selected' in changed) interaction.draggedTo = undefined;
  if (changed.selected === null) camera.holdAim();
  const selected = changed.selected && world.find(changed.selected);
  if (selected) camera.reveal('box' in selected ? centreOf(selected.box) : selected);
  renderer.redraw();
}

function applyBatch(batch: Batch): void {
  const rearranged = world.apply(batch);
  // A new source has yet to be told what is in sight.
  if (batch.reset) inSight = undefined;
  if (batch.sites ?? batch.areas ?? batch.lines ?? batch.pins) camera.featuresChanged();
  if (rearranged) renderer.redraw();
  else renderer.restyle();
}

onCommand((command) => {
  if (command.type === 'options') setOptions(command.options);
  else if (command.type === 'batch') applyBatch(command.batch);
  else if (command.type === 'camera') camera.move(command.move, command.animate);
  else void handOverFile(command.request, command.base64).then(() => renderer.redraw());
});

window.addEventListener('resize', () => {
  // A screen that is out of sight has no size, and comes back as it was.
  if (window.innerWidth === 0 || window.innerHeight === 0) return;
  map.invalidateSize();
  camera.roomChanged();
});

void fetchFonts().then((fontFiles) => {
  void loadFonts(document.fonts, fontFiles);
  renderer.start(fontFiles);
  emit({ type: 'ready' });
});
