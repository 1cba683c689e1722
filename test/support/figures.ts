import { keyBy, range } from 'es-toolkit';

import type { Client } from '@/dev/client';

import { addDevice, addSite } from './things';

// Madrid's clocks went back that night, so at noon its day is 13 hours old.
export const NOON = Date.parse('2027-10-31T12:00+01:00');
export const MIDNIGHT = Date.parse('2027-10-31T00:00+02:00');

/** Readings from `from` up to and including `to`. */
export const every = (step, from, valueAt, to = NOON) =>
  range(from, to + 1, step).map((ts, index) => [ts, valueAt(ts, index)]);

export async function measuredSite(admin: Client, use: string) {
  const site = await addSite(admin, { use, lat: 40.4, lon: -3.7 });
  return {
    ...site,
    /** A device with one channel, and its history or just its value now. */
    async measure(quantity, unit, history, { kind, ...fields } = {}) {
      const device = await addDevice(admin, {
        site_id: site.id,
        expected_interval_s: 300,
        channels: [{ key: 'v', quantity, unit, kind }],
        ...fields,
      });
      const points = Array.isArray(history) ? history : [[NOON, history]];
      if (points.length > 0) {
        const { body } = await device.send({ readings: points.map(([ts, value]) => ({ channel: 'v', ts, value })) });
        expect(body.accepted).toBe(points.length);
      }
      return device;
    },
    figures: async (query = '') =>
      keyBy((await admin.get(`/sites/${site.id}/figures${query}`)).figures, ({ id }) => id),
  };
}
