import { keychain } from '../support/phone';

import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { AxiosError } from 'axios';
import { File, Paths } from 'expo-file-system';
import { mapValues } from 'es-toolkit';

import { estateSchema } from '@/domain/live/protocol';

import phone from '../fixtures/0.1.0/phone.json';

async function restore({ asyncStorage, documents, keychain: secrets }) {
  for (const [key, value] of Object.entries(secrets)) keychain.set(key, value);
  await AsyncStorage.multiSet(Object.entries(asyncStorage));
  for (const [path, text] of Object.entries(documents)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(text);
  }
}

test('a phone that ran 0.1.0 starts without a signal on all that it had, and later sends its waiting write', async () => {
  jest.useFakeTimers();
  await restore(phone);
  axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
  // The store reads the phone as it is loaded.
  const { store } = jest.requireActual('@/store');
  const { replica } = jest.requireActual('@/store/estate/replica');
  await jest.advanceTimersByTimeAsync(100);
  jest.requireActual('@/store/sync').startSync();
  await jest.advanceTimersByTimeAsync(100);

  const state = store.getState();
  const owner = jest.requireActual('@/store/selectors').selectOwner(state);
  expect(state).toMatchObject({
    credentials: { token: 'not a real token' },
    session: { me: { memberships: [{ org_id: owner.orgId, org_name: 'Riverbend Farms', role: 'admin' }] } },
    settings: { theme: 'light', lowData: true },
    connection: { asOf: Date.parse('2026-03-10T05:00:00Z') },
  });
  expect(jest.requireActual('@/store/map/memory').recallMap()).toMatchObject({
    camera: { lat: -34.18, lon: 142.16, zoom: 14 },
    filters: { statuses: ['alarm'] },
    quantity: 'soil_moisture',
    localViews: [{ name: 'Home' }],
  });

  const estate = estateSchema.parse(replica.confirmedEstate());
  const counts = { projects: 1, sites: 1, areas: 1, groups: 1, devices: 1, states: 1, alerts: 1 };
  expect(mapValues(estate, (entities) => entities.length)).toMatchObject(counts);
  const [[site], [alert]] = [estate.sites, estate.alerts];
  expect([site.name, alert.state, replica.maps.alerts.get(alert.id).state]).toEqual([
    'Viña Ñuble',
    'acknowledged',
    'snoozed',
  ]);

  const dashboards = await jest.requireActual('@/store/storage/cache').readCache(owner, '/dashboards');
  expect(dashboards.data.items).toMatchObject([{ name: 'Soil' }]);
  const [layerId] = state.layers.hiddenIds;
  const offlineSites = await jest.requireActual('@/store/layers/offline').readOfflineSites(owner);
  expect(offlineSites[site.id].layers).toMatchObject([{ id: layerId }]);
  const tile = await jest.requireActual('@/store/layers/files').loadLayerFile(layerId, { z: 0, x: 0, y: 0 });
  expect(atob(tile)).toMatch(/^.PNG/);

  const send = jest.fn(async () => ({ status: 200, data: {} }));
  axios.defaults.adapter = send;
  await jest.advanceTimersByTimeAsync(5000);
  expect(send.mock.calls).toMatchObject([
    [
      {
        baseURL: 'http://farm.example.test',
        url: `/alerts/${alert.id}/snooze`,
        data: expect.stringContaining('"until":"2026-03-10T06:00'),
        headers: { 'Idempotency-Key': state.queue.writes[0].id, 'X-Org-Id': owner.orgId },
      },
    ],
  ]);
  expect(store.getState().queue.writes).toEqual([]);
});
