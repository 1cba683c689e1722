import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Provider } from 'react-redux';

import { Graph } from '@/components/graphs/Graph';
import { PLOT_DEFAULTS } from '@/domain/graphs/schemas';
import { store } from '@/store';
import { signedIn } from '@/store/session/slice';

const mockNavigate = jest.fn();
jest.mock('@/hooks/useAppNavigation', () => ({ useAppNavigation: () => ({ navigate: mockNavigate }) }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Madrid' }] }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: async () => {} }));
jest.mock('@/store/storage/documents', () => ({ readDocument: async () => undefined, writeDocument: async () => {} }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

const range = { from: '2027-01-01T00:00:00.000Z', to: '2027-01-01T02:00:00.000Z' };
const points = [
  { ts: range.from, value: 0 },
  { ts: '2027-01-01T01:00:00.000Z', value: 10 },
];
const measure = { label: 'Air', unit: '°C', kind: 'gauge', quantity: 'air_temperature', expected_interval_s: 3600 };
const series = [
  { ...measure, channel_id: 'gully_0', device_id: 'gully', device_version: 1, bucket_s: 0, thresholds: [], points },
];

test('a finger reads a value, which lingers after it lifts, and a long press adds an event there', async () => {
  jest.useFakeTimers();
  axios.defaults.adapter = async () => ({ status: 200, data: { ...range, series, annotations: [] } });
  const me = {
    user: { id: 'mara', preferences: { units: 'us' } },
    memberships: [{ org_id: 'farm', role: 'operator' }],
  };
  store.dispatch(signedIn({ token: 'token', me }));
  render(
    <Provider store={store}>
      <Graph plot={{ ...PLOT_DEFAULTS, channel_ids: ['gully_0'], range }} />
    </Provider>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 320 } } });
  const graph = await screen.findByLabelText('Graph of Air');
  expect(screen.getByText('50.0 °F')).toBeOnTheScreen();

  const atLeftEdge = { nativeEvent: { locationX: 0 } };
  fireEvent(graph, 'pressIn', atLeftEdge);
  fireEvent(graph, 'pressOut');
  expect(screen.getByText('32.0 °F')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(7000));
  expect(screen.getByText('50.0 °F')).toBeOnTheScreen();

  fireEvent(graph, 'longPress', atLeftEdge);
  expect(mockNavigate).toHaveBeenCalledWith('EventEditor', { deviceIds: 'gully', at: range.from });
});
