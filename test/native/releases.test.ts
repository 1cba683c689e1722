import { mapValues } from 'es-toolkit';

import { estateSchema } from '@/domain/live/protocol';
import { toIso } from '@/domain/time';

const RELEASES = [
  {
    release: '0.1.0',
    counts: { projects: 1, sites: 1, areas: 1, groups: 1, devices: 1, states: 1, alerts: 1 },
    laterWrites: [],
  },
  {
    release: '0.2.0',
    counts: { projects: 1, sites: 2, areas: 1, lines: 1, groups: 1, devices: 3, states: 3, alerts: 3 },
    laterWrites: [
      { url: '/corrections', data: expect.stringContaining('"action":"exclude"') },
      { url: expect.stringMatching(/^\/lines\//), data: '{"name":"Top track"}' },
    ],
  },
];

/** Gives a new phone the storage that a release left. */
async function restore(release: string) {
  jest.resetModules();
  const { keychain } = jest.requireActual('../support/phone');
  const { File, Paths } = jest.requireActual('expo-file-system');
  const phone = jest.requireActual(`../fixtures/${release}/phone.json`);
  for (const [key, value] of Object.entries(phone.keychain)) keychain.set(key, value);
  await jest.requireMock('@react-native-async-storage/async-storage').multiSet(Object.entries(phone.asyncStorage));
  for (const [path, text] of Object.entries(phone.documents)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(text);
  }
}

afterEach(() => jest.clearAllTimers());

test.each(RELEASES)(
  'a phone that ran $release starts offline on all that it had, and later sends its waiting writes',
  async ({ release, counts, laterWrites }) => {
    jest.useFakeTimers();
    await restore(release);
    const axios = jest.requireActual('axios');
    axios.defaults.adapter = () => Promise.reject(new axios.AxiosError('Network Error'));
    // The store reads the phone as it is loaded.
    const { store } = jest.requireActual('@/store');
    const { replica } = jest.requireActual('@/store/estate/replica');
    await jest.advanceTimersByTimeAsync(100);
    jest.requireActual('@/store/live/sync').startSync();
    await jest.advanceTimersByTimeAsync(100);

    const state = store.getState();
    const owner = jest.requireActual('@/store/selectors').selectOwner(state);
    expect(state).toMatchObject({
      credentials: { token: 'not a real token' },
      session: { me: { memberships: [{ org_id: owner.orgId, org_name: 'Riverbend Farms', role: 'admin' }] } },
      settings: { theme: 'light', lowData: true },
    });
    expect(toIso(state.connection.asOf)).toMatch(/^2026-03-10T05:00/);
    expect(jest.requireActual('@/store/map/memory').recallMap()).toMatchObject({
      camera: { lat: -34.18, lon: 142.16, zoom: 14 },
      filters: { statuses: ['alarm'] },
      quantity: 'soil_moisture',
      localViews: [{ name: 'Home' }],
    });

    const estate = estateSchema.parse(replica.confirmedEstate());
    expect(mapValues(estate, (entities) => entities.length)).toMatchObject(counts);
    const site = estate.sites.find(({ name }) => name === 'Viña Ñuble');
    const alert = estate.alerts.find(({ name }) => name === 'Low soil moisture');
    expect([alert.state, replica.maps.alerts.get(alert.id).state]).toEqual(['acknowledged', 'snoozed']);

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
    expect(send.mock.calls.map(([request]) => request)).toMatchObject([
      {
        baseURL: 'http://farm.example.test',
        url: `/alerts/${alert.id}/snooze`,
        data: expect.stringContaining('"until":"2026-03-10T06:00'),
        headers: { 'Idempotency-Key': state.queue.writes[0].id, 'X-Org-Id': owner.orgId },
      },
      ...laterWrites,
    ]);
    expect(store.getState().queue.writes).toEqual([]);
  },
);
