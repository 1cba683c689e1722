import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Provider } from 'react-redux';

import { MapCanvas } from '@/components/map/MapCanvas';
import { useEstateFeed } from '@/components/map/useEstateFeed';
import { HIDDEN, APPEARANCES } from '@/map/protocol';
import { store } from '@/store';
import { replica } from '@/store/estate/replica';
import { connectionChanged } from '@/store/live/slice';

const mockPosted = [];

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/map.html' }) }) },
}));
// Only the native view is replaced, so the library's own JavaScript for each platform runs.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({ __esModule: true, default: {} }));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  Commands: { postMessage: (_view, message) => mockPosted.push(JSON.parse(message)) },
}));

const CHANNEL = {
  slot: 0,
  key: 'moisture',
  unit: '%',
  kind: 'gauge',
  quantity: 'soil_moisture',
  expected_interval_s: null,
};
const site = { id: 'orchard', name: 'Home Orchard', lat: -34, lon: 142, use: 'agriculture' };
const device = (id) => ({
  id,
  name: id,
  site_id: site.id,
  type: 'sensor',
  lat: null,
  lon: null,
  expected_interval_s: 600,
  maintenance_until: null,
  channels: [CHANNEL],
});
const state = (id, value, status = 'ok') => ({
  id,
  version: 1,
  status,
  alert_level: status,
  blind: false,
  last_seen_at: Date.now(),
  values: [value],
  times: [Date.now()],
});

function LiveMap({ feed, ...props }) {
  return <MapCanvas source={useEstateFeed(feed)} {...props} />;
}

const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
const webView = () => screen.getByLabelText('Map');
const posted = () => mockPosted.splice(0);
const fromPage = (event) =>
  act(async () => webView().props.onMessage({ nativeEvent: { data: JSON.stringify(event) } }));
const change = (upserts, removed = {}) => replica.apply({ upserts, removed });

async function startMap(props = {}) {
  render(<LiveMap {...props} />, { wrapper });
  await screen.findByLabelText('Map', {}, { timeout: 30_000 });
  await fromPage({ type: 'ready' });
  return posted();
}

beforeEach(() => {
  store.dispatch(connectionChanged({ valuesCurrent: true }));
  const [devices, states] = [['west', 'east'].map(device), [state('west', 24), state('east', 25)]];
  replica.replace({ projects: [], areas: [], lines: [], groups: [], alerts: [], sites: [site], devices, states });
  posted();
});

test('the bundled page is opened as a file, and gets its options, its pins and then its view', async () => {
  const [options, { batch }, camera] = await startMap();
  expect(webView().props).toMatchObject({
    newSource: { uri: 'file:///cache/map.html' },
    allowFileAccess: true,
    messagingEnabled: true,
  });
  expect(webView().props.allowUniversalAccessFromFileURLs).toBeUndefined();
  expect(options).toMatchObject({ type: 'options', options: { live: false } });
  expect(
    batch.pins[0][1].map(([slot, appearance, , lat, , , id]) => [slot, id, APPEARANCES[appearance].status, lat]),
  ).toEqual([
    [0, 'west', 'ok', -34],
    [1, 'east', 'ok', -34],
  ]);
  expect(camera).toEqual({ type: 'camera', move: { to: 'fit' }, animate: false });
});

test('only what changed crosses the bridge, and a value only for a pin in sight', async () => {
  await startMap();
  await fromPage({ type: 'inSight', siteIds: [], deviceIds: ['west'] });
  expect(posted()).toEqual([{ type: 'batch', batch: { labels: [['west', 'west', '24.0 %', false]] } }]);

  change({ states: [state('west', 24), state('east', 26)] });
  expect(posted()).toEqual([]);

  change({ states: [state('west', 23), state('east', 12, 'alarm')] });
  const batch = { labels: [['west', 'west', '23.0 %', false]], appearances: [[1, expect.any(Number), null]] };
  expect(posted()).toEqual([{ type: 'batch', batch }]);

  const badgeSent = () => APPEARANCES[posted()[0].batch.appearances[0][1]].badge;
  change({ alerts: [{ id: 'dry', device_id: 'east', severity: 'critical', state: 'acknowledged' }] });
  expect(badgeSent()).toBe('acknowledged');
  change({}, { alerts: ['dry'] });
  expect(badgeSent()).toBe('alarm');
});

test('a filter follows live changes, and leaving the organisation clears the page', async () => {
  const [, { batch }] = await startMap({ feed: { deviceFilter: (_device, { status }) => status === 'alarm' } });
  expect(batch.pins[0][1].map(([, appearance]) => appearance)).toEqual([HIDDEN, HIDDEN]);
  change({ states: [state('east', 12, 'alarm')] });
  expect(APPEARANCES[posted()[0].batch.appearances[0][1]].status).toBe('alarm');
  change({ states: [state('east', 25)] });
  expect(posted()[0].batch).toEqual({ hidden: [1] });

  replica.replace();
  expect(posted()[0].batch.removed.map(({ id }) => id)).toEqual(['orchard', 'west', 'east']);
});

test('taps reach the screen, and moves reach the page', async () => {
  const [ref, onTap] = [createRef(), jest.fn()];
  const target = { kind: 'device', id: 'west' };
  await startMap({ ref, onTap });
  await fromPage({ type: 'tap', target, position: { lat: -34, lon: 142 } });
  expect(onTap).toHaveBeenCalledWith(target, { lat: -34, lon: 142 });
  await act(async () => ref.current.flyTo(target));
  expect(posted()).toEqual([{ type: 'camera', move: { to: 'fit', targets: [target] }, animate: true }]);
});

test("when the WebView's process dies, a new one comes back as the map was", async () => {
  const [view, selected] = [
    { lat: -34.01, lon: 142.02, zoom: 15 },
    { kind: 'device', id: 'east' },
  ];
  await startMap({ selected });
  await fromPage({ type: 'view', view });
  const dead = webView();
  const { onContentProcessDidTerminate, onRenderProcessGone } = dead.props;
  await act(async () =>
    (process.env.EXPO_OS === 'ios' ? onContentProcessDidTerminate : onRenderProcessGone)({ nativeEvent: {} }),
  );
  expect(webView() === dead).toBe(false);
  change({ states: [state('east', 12, 'alarm')] });
  posted();

  await fromPage({ type: 'ready' });
  const [{ options }, { batch }, { move }] = posted();
  expect(options.selected).toEqual(selected);
  expect(batch.pins[0][1].map(([, appearance]) => APPEARANCES[appearance].status)).toEqual(['ok', 'alarm']);
  expect(move).toEqual({ to: 'view', view });
});
