import { range } from 'es-toolkit';
import fc from 'fast-check';

import { backfill, undoBackfill } from '@/api/ingest/backfill';
import { DAY, HOUR, toIso } from '@/domain/time';

import { newAdmin } from '../support/people';
import { rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

/** Four days, in which Melbourne's clocks go back and the site's season turns. */
const START = Date.parse('2027-04-01T13:00:00Z');
const HOURS = 97;

const span = fc.record({ first: fc.nat(HOURS - 1), length: fc.constantFrom(1, 2, 5, 30, HOURS) });
const readings = fc.record({
  way: fc.constantFrom('send', 'send', 'import'),
  keys: fc.subarray(['air', 'rh', 'far'], { minLength: 1 }),
  variant: fc.nat(3),
  span,
});
const correction = fc.record({
  way: fc.constant('correct'),
  key: fc.constantFrom('air', 'rh', 'far'),
  action: fc.constantFrom('exclude', 'offset', 'drift'),
  span,
});
const other = fc.record({ way: fc.constantFrom('undo', 'settle'), which: fc.nat() });
const steps = fc.array(fc.oneof({ arbitrary: readings, weight: 4 }, correction, { arbitrary: other, weight: 2 }), {
  minLength: 10,
  maxLength: 20,
});

function calculatedChannels(prefix: string, farId: string) {
  const air = { temperature: 'air' };
  return Object.entries({
    dew: { type: 'dew_point', inputs: { ...air, humidity: 'rh' } },
    spread: { type: 'formula', inputs: { dew: `${prefix}dew`, far: farId }, expression: 'far - dew' },
    curve: {
      type: 'table',
      inputs: { value: 'air' },
      points: [
        [3, 0],
        [8, 100],
      ],
    },
    mixed: { type: 'formula', inputs: { rh: 'rh', curve: `${prefix}curve` }, expression: 'rh / curve' },
    warmth: { type: 'degree_days', inputs: air, base: 5 },
    chill: { type: 'chill_portions', inputs: air },
    doubled: { type: 'scale', inputs: { value: `${prefix}warmth` }, gain: 2 },
  }).map(([key, calculation]) => ({ key: prefix + key, calculation }));
}

test('readings sent, late or imported, with corrections made and undone, give what working it out afresh gives', async () => {
  const server = await startTestServer({ startAt: START + 4 * DAY + 2 * HOUR });
  const admin = await newAdmin(server);
  const site = await addSite(admin, { timezone: 'Australia/Melbourne', season_start: '04-03' });
  const write = (work) => server.services.database.write(work);
  const compared = new Set<string>();

  async function run(plan) {
    const add = (channels) => addDevice(admin, { site_id: site.id, expected_interval_s: 3600, channels });
    const neighbour = await add([{ key: 'far', unit: '°C' }]);
    const farId = neighbour.channels[0].id;
    const station = await add([{ key: 'air', unit: '°C' }, { key: 'rh', unit: '%' }, ...calculatedChannels('', farId)]);
    const places = { air: [station, 0], rh: [station, 1], far: [neighbour, 0] };
    const undoable = [];

    for (const [index, step] of plan.entries()) {
      const hours = step.span ? range(step.span.first, Math.min(HOURS, step.span.first + step.span.length)) : [];
      if (step.way === 'settle') await server.settle();
      if (step.way === 'undo') await undoable.splice(step.which % undoable.length, 1)[0]?.();
      if (step.way === 'correct') {
        const [device, slot] = places[step.key];
        const [from, to] = [hours[0], hours.at(-1) + 1].map((hour) => toIso(START + hour * HOUR));
        const { id } = await admin.post('/corrections', {
          channel_id: device.channels[slot].id,
          from,
          to,
          action: step.action,
          amount: 2,
        });
        undoable.push(() => admin.delete(`/corrections/${id}`));
      }
      for (const device of step.keys ? [station, neighbour] : []) {
        const own = step.keys
          .filter((key) => places[key][0] === device)
          .flatMap((key) =>
            hours.map((hour) => {
              const value = (key === 'rh' ? 60 : 2) + ((hour + step.variant) % 8);
              return { channel: key, slot: places[key][1], ts: START + hour * HOUR, value };
            }),
          );
        if (own.length === 0) continue;
        if (step.way === 'send') {
          expect((await device.send({ readings: own })).status).toBe(200);
          continue;
        }
        const undoId = `${device.id} ${index}`;
        await write((tx) => backfill(tx, device.id, own, undoId));
        undoable.push(async () => {
          while (await write((tx) => undoBackfill(tx, undoId)));
        });
      }
    }

    await server.settle();
    await admin.patch(`/devices/${station.id}`, { channels: calculatedChannels('afresh_', farId) });
    await server.settle();
    const { channels } = await admin.get(`/devices/${station.id}`);
    const seriesOf = (key: string) => rawReadings(admin, channels.find((channel) => channel.key === key).id);
    for (const { key } of calculatedChannels('', farId)) {
      const afresh = await seriesOf(`afresh_${key}`);
      expect({ [key]: await seriesOf(key) }).toEqual({ [key]: afresh });
      if (afresh.some(({ value }) => value !== 0)) compared.add(key);
    }
  }

  try {
    await fc.assert(fc.asyncProperty(steps, run), { seed: 17, numRuns: 25, endOnFailure: true });
    expect(compared.size).toBe(7);
  } finally {
    await server.stop();
  }
}, 360_000);
