import { randomInt } from 'node:crypto';

import { TRACK } from './shapes';

export const CIRCLE = { lat: -34.18, lon: 142.16, radius_m: 300 };

/** Writes with the id of one of the site's things in their body or query, and whether reading it is enough. */
export function writesNaming({ id, device, channel, group, project, rule }, home, span, seed) {
  const event = { text: 'Note', start_ts: span.from };
  const watch = { condition: 'above', threshold: 99, notify: ['widget'] };
  return [
    ['POST', '/graphs', { channel_ids: [channel] }, 'read'],
    ['POST', '/dashboards', { widgets: [{ type: 'value', channel_ids: [channel] }] }, 'read'],
    ['POST', '/webhooks', { url: home.org.target.url, secret: 'x', enabled: false, channel_ids: [channel] }, 'read'],
    ['POST', '/exports', { ...span, channel_ids: [channel] }, 'read'],
    ['POST', '/members', { email: `${id}.${seed}@example.test`, role: 'viewer', site_ids: [id] }, 'read'],
    ['POST', '/annotations', { ...event, scope: 'site', scope_id: id }, 'read'],
    ['POST', '/annotations', { ...event, scope: 'device', scope_id: device.id }, 'read'],
    ['POST', '/groups', { device_ids: [device.id] }, 'read'],
    ['POST', '/shares', { site_id: id }],
    ['POST', '/devices', { site_id: id }],
    ['POST', '/lines', { site_id: id, ...TRACK }],
    ['POST', '/areas', { site_id: id, circle: CIRCLE }],
    ['POST', '/channels', { device_id: device.id, key: `extra${seed}` }],
    [
      'POST',
      '/corrections',
      { channel_id: channel, from: '2001-01-01T00:00:00Z', to: '2001-01-02T00:00:00Z', action: 'exclude' },
    ],
    ['POST', '/device-templates', { name: `Template ${seed}`, device_id: device.id }],
    ['POST', '/devices/bulk', { ids: [device.id], add_tags: ['x'] }],
    ['POST', '/devices/bulk', { ids: [home.device.id], add_group_ids: [group] }],
    ['POST', '/devices/template-preview', { ids: [device.id], template_id: 'tank' }],
    ['POST', '/rules', { ...watch, device_id: device.id, channel_id: channel }],
    ['POST', '/rules', { ...watch, device_id: home.device.id, channel_id: channel }],
    ['POST', '/group-rules', { ...watch, group_id: group, quantity: 'soil_moisture' }],
    ['POST', `/imports/devices?filename=list.csv&dry_run=true&site_id=${id}`, 'name,lat,lon\nProbe,1,2'],
    ['POST', `/imports/readings?dry_run=true&device_id=${device.id}`, 'Time,Level\n2020-01-31 06:00,1'],
    ['PATCH', `/devices/${home.device.id}`, { site_id: id }],
    ['PATCH', `/sites/${home.id}`, { project_id: project }],
    ['PATCH', `/projects/${home.project}`, { site_ids: [id] }],
    ['PATCH', `/layers/${home.layer}`, { site_id: id }],
    // These would disturb the home site, so they are tried only on others'.
    ...(id === home.id
      ? []
      : [
          ['POST', '/manual-readings', { channel_id: channel, ts: new Date(randomInt(1e12)).toISOString(), value: 20 }],
          ['POST', '/devices/bulk', { ids: [device.id], template_id: 'tank' }],
          ['POST', `/rules/${home.rule}/copy`, { device_ids: [device.id] }],
          [
            'POST',
            '/rules/device-audience',
            { device_ids: [device.id], notify: [], recipient_user_ids: [], repeat_s: 900 },
          ],
          ['POST', '/devices/keys', { ids: [device.id] }],
          ['POST', '/rules/audience', { rule_ids: [rule], notify: ['widget'], recipient_user_ids: [], repeat_s: 3600 }],
          ['POST', `/channels/${home.channel}/merge`, { into: channel }],
        ]),
  ];
}
