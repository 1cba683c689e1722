import { range } from 'es-toolkit';

import { DAY, HOUR } from '@/domain/time';

import type { Person } from './people';
import { addDevice } from './things';

/** A device of one channel with hourly readings up to `now`. `valueAt` is given the days before then. */
export async function addLevel(admin: Person, now: number, channel, valueAt, { days = 30, ...fields } = {}) {
  const device = await addDevice(admin, { expected_interval_s: 3600, channels: [{ key: 'v', ...channel }], ...fields });
  const times = range(now - days * DAY, now + 1, HOUR);
  await device.send({ readings: times.map((ts) => ({ channel: 'v', ts, value: valueAt((now - ts) / DAY) })) });
  return device;
}
