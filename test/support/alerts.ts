import { randomInt, randomUUID } from 'node:crypto';

import type { Person } from './people';

/** "Low soil moisture": below 20 at once, critical, emailed to its maker. */
export function addRule(person: Person, device, fields = {}) {
  return person.post('/rules', {
    device_id: device.id,
    channel_id: device.channels[0]?.id,
    condition: 'below',
    threshold: 20,
    duration_s: 0,
    severity: 'critical',
    notify: ['email'],
    recipient_user_ids: [person.userId],
    ...fields,
  });
}

/** A device's alerts, oldest first. */
export async function alertsOf(person: Person, device) {
  return (await person.get(`/alerts?device_id=${device.id}&limit=1000`)).items.reverse();
}

export async function deliveriesOf(person: Person, alert) {
  return (await person.get(`/alerts/${alert.id}/deliveries`)).items.reverse();
}

export async function statusOf(person: Person, device) {
  return (await person.get(`/devices/${device.id}`)).status;
}

/** Gives the person a phone number and a push token of their own. */
export async function givePhone(person: Person) {
  const [phone, pushToken] = [`+6421${randomInt(1e6, 1e7)}`, `ios:${randomUUID()}`];
  await person.patch('/me', { phone });
  await person.expectOk('PUT', '/me/push-token', { token: pushToken });
  return { phone, pushToken };
}
