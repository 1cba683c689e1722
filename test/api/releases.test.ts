import { Client } from '@/dev/client';
import { MINUTE } from '@/domain/time';

import { alertsOf, statusOf } from '../support/alerts';
import { factsOf, migrationHashes, openRelease, readAnswer, RELEASES } from '../support/releases';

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
