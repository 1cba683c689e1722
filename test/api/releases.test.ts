import { Client } from '@/dev/client';
import { MINUTE } from '@/domain/time';

import { alertsOf, deliveriesOf, statusOf } from '../support/alerts';
import { rawReadings } from '../support/readings';
import { factsOf, migrationHashes, openRelease, readAnswer, RELEASES } from '../support/releases';
import { stopAfter } from '../support/stopAfter';

describe.each(RELEASES)('the database of %s', (release) => {
  const { answers, ids, madeAt, migrations } = factsOf(release);
  const device = { id: ids.device };

  test('was made by migrations that have not been edited since, and new ones come after them', () => {
    const released = Object.entries(migrations);
    expect(Object.entries(migrationHashes()).sort().slice(0, released.length)).toEqual(released);
  });

  test('gives the answers that it gave then, and goes on from where it stopped', async () => {
    const { server, admin, stop } = await openRelease(release);
    const states = async () => (await alertsOf(admin, device)).map(({ name, state }) => `${name}: ${state}`);
    try {
      for (const [path, answer] of Object.entries(answers)) {
        expect({ [path]: await readAnswer(admin, path) }).toMatchObject({ [path]: answer });
      }

      await server.advance(2 * MINUTE);
      expect(await states()).toEqual(['Low soil moisture: acknowledged', 'Frost: active']);

      const gateway = new Client(server.url, (await admin.post(`/devices/${device.id}/key`)).key);
      expect(await gateway.post('/ingest', { values: { moisture: 12.5 }, ts: madeAt })).toMatchObject({
        duplicates: 1,
      });
      await gateway.post('/ingest', { values: { moisture: 30 } });
      expect(await states()).toEqual(['Low soil moisture: resolved', 'Frost: active']);

      await server.advance(4 * MINUTE);
      expect(await statusOf(admin, device)).toBe('offline');
    } finally {
      await stop();
    }
  });
});

test('the calculations, corrections, imports and timers that 0.2.0 stored go on working', async () => {
  const { ids } = factsOf('0.2.0');
  const { server, admin } = stopAfter(await openRelease('0.2.0'));
  async function levels() {
    await server.settle();
    return (await rawReadings(admin, ids.level)).map(({ value }) => value);
  }
  // 1,201 were sent, of which an hour's are excluded. Two were imported, and one was entered by hand.
  expect(await levels()).toHaveLength(1201 - 60 + 3);
  expect((await levels()).slice(0, 3)).toEqual([90, 80, 75]);
  await admin.delete(`/corrections/${ids.exclusion}`);
  await admin.delete(`/imports/readings/${ids.imported}`);
  await server.advance(MINUTE);
  expect(await levels()).toHaveLength(1202);

  await server.advance(10 * MINUTE);
  expect(await admin.get(`/alerts/${ids.snoozed}`)).toMatchObject({ state: 'active' });
  expect((await deliveriesOf(admin, { id: ids.escalating })).map(({ kind }) => kind)).toEqual(['opened', 'escalated']);

  const sensor = new Client(server.url, (await admin.post(`/devices/${ids.tank}/key`)).key);
  await sensor.post('/ingest', { values: { distance: 500 } });
  expect((await levels()).at(-1)).toBe(90);
  expect(await admin.get(`/alerts/${ids.escalating}`)).toMatchObject({ state: 'resolved' });
});
