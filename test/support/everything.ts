import { randomBytes } from 'node:crypto';

import { HOUR, toIso } from '@/domain/time';

import { addRule, alertsOf } from './alerts';
import { mbTiles, png, uploadLayer } from './layerFiles';
import type { Person } from './people';
import { square, TRACK } from './shapes';
import { addDevice } from './things';

/** One thing of each kind. `ids` has them by the first part of their paths. */
export async function addOneOfEverything(admin: Person, now: number, webhookUrl: string) {
  const add = async (path: string, fields = {}) => (await admin.post(path, { name: 'Block 4', ...fields })).id;
  const device = await addDevice(admin, { external_id: randomBytes(8).toString('hex') });
  const { site_id } = device;
  const channel_ids = [device.channels[0].id];
  const rule = await addRule(admin, device);
  await device.report({ moisture: 18 }, now - 1000);
  const inputs = { own: 'moisture', other: channel_ids[0] };
  const difference = { key: 'difference', calculation: { type: 'formula', inputs, expression: 'own - other' } };
  await addDevice(admin, { name: 'Neighbour', site_id, channels: [{ key: 'moisture' }, difference] });
  const groups = await add('/groups', { device_ids: [device.id] });
  const dashboards = await add('/dashboards', { widgets: [{ type: 'line', channel_ids }] });
  const ids = {
    orgs: admin.orgId,
    users: admin.userId,
    sites: site_id,
    devices: device.id,
    channels: channel_ids[0],
    rules: rule.id,
    alerts: (await alertsOf(admin, device))[0].id,
    groups,
    dashboards,
    graphs: await add('/graphs', { channel_ids }),
    'group-rules': await add('/group-rules', { group_id: groups, condition: 'offline' }),
    'device-templates': await add('/device-templates', { name: device.id, device_id: device.id }),
    'map-views': await add('/map-views', { camera: { lat: 1, lon: 1, zoom: 5 } }),
    projects: await add('/projects', { site_ids: [site_id] }),
    lines: await add('/lines', { site_id, ...TRACK }),
    areas: await add('/areas', { site_id, geometry: square(-34.18, 142.16, 0.01) }),
    reports: await add('/reports', { source_type: 'dashboard', source_id: dashboards, recipients: [admin.email] }),
    annotations: await add('/annotations', { text: 'Pruned', scope: 'site', scope_id: site_id, start_ts: toIso(now) }),
    corrections: await add('/corrections', {
      channel_id: channel_ids[0],
      from: toIso(now - 2 * HOUR),
      to: toIso(now - HOUR),
      action: 'exclude',
    }),
    exports: await add('/exports', { channel_ids, from: toIso(now - HOUR), to: toIso(now) }),
    members: await add('/members', { email: `${device.id}@example.test`, role: 'operator' }),
    webhooks: await add('/webhooks', { url: webhookUrl, secret: 'shared with the target', channel_ids }),
    'mqtt-sources': await add('/mqtt-sources', {
      url: `mqtt://${new URL(webhookUrl).host}`,
      topic: 'shed/{id}',
      enabled: false,
    }),
    'api-tokens': await add('/api-tokens'),
    'integration-keys': await add('/integration-keys'),
    shares: await add('/shares', { site_id }),
    imports: (await admin.post(`/imports/readings?device_id=${device.id}`, 'Time,Level\n2020-01-31 06:00,1')).id,
    layers: (await uploadLayer(admin, mbTiles([[0, 0, 0, png(256, 256)]]))).body.id,
  };
  return { ids, device };
}
