import { range } from 'es-toolkit';

import { MINUTE } from '@/domain/time';

import { addRule, alertsOf, deliveriesOf } from './alerts';
import { newAdmin } from './people';
import { addDevice } from './things';
import { breachesAmong, startTraffic } from './traffic';
import { eventually } from './waiting';

/** Later alerts of one name are a storm, whose next message can be minutes away. */
const MAILED_AT_ONCE = 5;

/** Steady traffic from devices that each have a rule, sent to `url` when that is not the server's own. */
export async function startWatchedFleet(server: { url: string }, url = server.url) {
  const admin = await newAdmin(server);
  const devices = await Promise.all(range(6).map(() => addDevice(admin, { expected_interval_s: 86_400 })));
  for (const device of devices) await addRule(admin, device, { name: device.id });
  const traffic = startTraffic([url], devices);
  return {
    admin,
    flowing: traffic.flowing,
    /** Every acknowledged reading is stored once, and every breach has one alert, which was mailed or waits in a storm. */
    async stopAndVerify() {
      while (traffic.acknowledged.some((count) => breachesAmong(count) === 0)) await traffic.flowing();
      await traffic.stopAndVerify(admin);
      for (const [position, device] of devices.entries()) {
        const alerts = await alertsOf(admin, device);
        expect(alerts).toHaveLength(breachesAmong(traffic.acknowledged[position]));
        for (const [index, alert] of alerts.entries()) {
          const status = expect.stringMatching(index < MAILED_AT_ONCE ? /sent/ : /sent|pending/);
          const wasMailed = async () => expect((await deliveriesOf(admin, alert))[0]).toMatchObject({ status });
          await eventually(wasMailed, 2 * MINUTE);
        }
      }
    },
  };
}
