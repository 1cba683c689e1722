import { FakeSocket } from '../support/phone';

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native/pure';
import axios from 'axios';
import { StyleSheet } from 'react-native';
import nativeStyles from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

import { App } from '@/app/App';
import { openLink } from '@/app/navigation/links';
import { screensOf, TABS } from '@/app/navigation/screens';
import { fillPath } from '@/domain/call';
import { store } from '@/store';

jest.mock('expo-linking', () => ({ getLinkingURL: () => null, addEventListener() {} }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-safe-area-context', () => {
  const { View } = jest.requireActual('react-native');
  return { ...jest.requireActual('react-native-safe-area-context/jest/mock').default, SafeAreaView: View };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(60),
  };
});

/** What each screen opens on: for each of its parameters, a thing in the server's data. */
const SUBJECTS = {
  AreaEditor: { id: 'area' },
  CalculationEditor: { id: 'device' },
  Compare: { siteId: 'site' },
  Dashboard: { id: 'dashboard' },
  DeviceDetail: { id: 'device' },
  DeviceEditor: { id: 'device' },
  DeviceKey: { id: 'device' },
  MatchFields: { id: 'device' },
  EventEditor: { id: 'event' },
  ExportView: { sourceId: 'dashboard' },
  Graph: { id: 'graph' },
  GraphEditor: { id: 'graph' },
  GroupDetail: { id: 'group' },
  GroupRuleEditor: { id: 'groupRule', groupId: 'group' },
  LayerEditor: { id: 'layer' },
  Map: { deviceId: 'device' },
  Member: { id: 'member' },
  ProjectDetail: { id: 'project' },
  Report: { id: 'report' },
  ReportEditor: { id: 'report' },
  RuleEditor: { deviceId: 'device', id: 'rule' },
  SiteDetail: { id: 'site' },
  MqttSource: { id: 'source' },
  Webhook: { id: 'webhook' },
  WidgetEditor: { dashboardId: 'dashboard' },
};
const SCREENS = TABS.flatMap(({ name: tab }) =>
  Object.entries(screensOf(tab))
    .filter(([name]) => name === tab || tab === 'More')
    .map(([name, entry]) => ({ tab, name, ...entry })),
);

let child, server;
const calls = new Set();
const faults = [];

axios.defaults.adapter = async (config) => {
  const url = axios.getUri(config);
  const sent = request(url, { method: config.method, headers: config.headers.toJSON(), agent: false });
  const call = once(sent.end(config.data), 'response').then(async ([answer]) => [
    answer.statusCode,
    await text(answer),
  ]);
  calls.add(call);
  const [status, data] = await call;
  if (status >= 300) faults.push(`${url} answered ${status}: ${data}`);
  return { status, data };
};

const laidOut = new WeakSet();

/** Graphs and sheets draw only once they know their size. */
function layOut() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 300 } } };
  for (const node of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    if (!laidOut.has(node)) node.props.onLayout(event);
    laidOut.add(node);
  }
}

async function settle(action = () => {}) {
  await act(async () => void action());
  for (let quiet = 0; quiet < 2; quiet = calls.size > 0 ? 0 : quiet + 1) {
    const waiting = [...calls];
    calls.clear();
    await act(() => Promise.all(waiting).then(() => jest.advanceTimersByTimeAsync(300)));
    await act(async () => layOut());
  }
}

const type = (label, value) => settle(() => fireEvent.changeText(screen.getByLabelText(label), value));
const press = (name) => settle(() => fireEvent.press(screen.getByRole('button', { name })));

/** What a browser puts up with, and a phone does not. */
function webOnlyIn(node) {
  if (!node?.type) return [];
  const children = node.children ?? [];
  const strays = /Text|TSpan/.test(node.type) ? [] : children.filter((child) => typeof child === 'string');
  const styles = node.type.startsWith('RNSVG') ? [] : Object.keys(StyleSheet.flatten(node.props.style) ?? {});
  return [
    ...strays.map((stray) => `"${stray}" is outside a Text`),
    ...styles.filter((name) => !(name in nativeStyles)).map((name) => `${name} is not a native style`),
    ...(/NaN|Infinity/.test(node.props.d) ? [`The path ${node.props.d} would crash the native parser`] : []),
    ...children.flatMap(webOnlyIn),
  ];
}

function expectSound() {
  expect([...faults.splice(0), ...[screen.toJSON()].flat().flatMap(webOnlyIn)]).toEqual([]);
}

beforeAll(async () => {
  child = fork(require.resolve('../support/serveRelease.ts'), { execArgv: ['--require', 'tsx/cjs'] });
  [server] = await once(child, 'message');
  jest.useFakeTimers({ now: server.now, doNotFake: ['nextTick'] });
  jest.spyOn(console, 'error').mockImplementation((...parts) => faults.push(parts.join(' ')));
  render(<App />);
  await settle();
});
afterAll(async () => {
  cleanup();
  child.disconnect();
  await once(child, 'exit');
});

test('a first start leads from the address of the server, through signing in, to a live map', async () => {
  expectSound();
  await type('Server address', server.url);
  await press('Connect');
  await press('Create account');
  expectSound();
  await press('Back');
  await type('Email', server.email);
  await type('Password', server.password);
  await press('Sign in');
  await settle(() => FakeSocket.latest.receive({ type: 'ready' }));
  expect(store.getState().connection.status).toBe('live');
  expect(screen.getAllByText(/Block 4 probe/)).not.toEqual([]);
  expectSound();
});

test.each(SCREENS)('$name opens', async ({ tab, name, path, component }) => {
  const params = Object.entries(SUBJECTS[name] ?? {}).map(([param, thing]) => [param, server.ids[thing]]);
  const filled = fillPath(path, { sourceType: 'dashboard', ...Object.fromEntries(params) });
  await settle(() => {
    FakeSocket.latest.receive({ type: 'heartbeat' });
    openLink(`lapwing://app/${tab.toLowerCase()}/${filled}?${new URLSearchParams(params)}`);
  });
  expect(filled).not.toContain('undefined');
  expect(screen.UNSAFE_queryAllByType(component).length).toBe(1);
  expectSound();
  if (name !== tab) await press('Back');
});
