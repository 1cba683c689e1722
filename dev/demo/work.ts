import { acknowledgeAlert, snoozeAlert } from '@/domain/alerts/calls';
import type { Alert } from '@/domain/alerts/schemas';
import { createDashboard, createGraph } from '@/domain/dashboards/calls';
import { updateDevice } from '@/domain/devices/calls';
import type { Device } from '@/domain/devices/schemas';
import type { Page } from '@/domain/fields';
import { createAnnotation } from '@/domain/graphs/calls';
import { createReport } from '@/domain/reports/calls';
import { DAY, HOUR, toIso } from '@/domain/time';
import { CHECKED_EVENT } from '@/domain/today/calls';

import type { Client } from '../client';
import { emailOf } from './people';
import { ACKNOWLEDGED, IN_MAINTENANCE, SNOOZED } from './troubles';

/** What the staff have made and done, once the week's readings are in. */
export interface Workplace {
  admin: Client;
  operator: Client;
  devices: Device[];
  now: number;
}

function named(devices: Device[], name: string): Device {
  const device = devices.find((candidate) => candidate.name === name);
  if (!device) throw new Error(`The demo has no device named ${name}`);
  return device;
}

export async function respondToAlerts({ admin, operator, devices, now }: Workplace): Promise<void> {
  async function alertOf(name: string): Promise<{ id: string }> {
    const { items } = await operator.get<Page<Alert>>(`/alerts?state=active&device_id=${named(devices, name).id}`);
    return { id: items[0].id };
  }
  for (const name of ACKNOWLEDGED) await operator.call(acknowledgeAlert, {}, await alertOf(name));
  await operator.call(snoozeAlert, { until: toIso(now + DAY) }, await alertOf(SNOOZED));
  await admin.call(updateDevice, { maintenance_until: toIso(now + DAY) }, { id: named(devices, IN_MAINTENANCE).id });
}

const EVENTS = [
  ['device', 'Block 4 probe', 18, 0, 'maintenance', 'Dripper line cut by the slasher. Section shut off.'],
  ['site', 'Block 4 probe', 98, 12, 'irrigation', 'Twelve-hour set with fertigation'],
  ['site', 'Gully weather', 18, 3, 'spraying', 'Sulphur on the Chardonnay and Shiraz'],
  ['site', 'Pivot 4', 120, 9, 'harvest', 'First cut of lucerne'],
  ['device', 'Lift pump 4', 2, 0, 'maintenance', 'Stopped for a new mechanical seal'],
  ['device', 'Woolshed tank', 0, 0, CHECKED_EVENT.category, CHECKED_EVENT.text],
] as const;

export async function addEvents({ operator, devices, now }: Workplace): Promise<void> {
  for (const [scope, deviceName, hoursAgo, lengthHours, category, text] of EVENTS) {
    const device = named(devices, deviceName);
    const start = now - hoursAgo * HOUR;
    await operator.call(createAnnotation, {
      scope,
      scope_id: scope === 'site' ? device.site_id : device.id,
      start_ts: toIso(start),
      end_ts: lengthHours > 0 ? toIso(start + lengthHours * HOUR) : null,
      category,
      text,
    });
  }
}

export async function addDashboards({ operator, devices }: Workplace): Promise<void> {
  const channels = (key: string, names: RegExp): string[] =>
    devices
      .filter(({ name }) => names.test(name))
      .flatMap((device) => device.channels.find((channel) => channel.key === key)?.id ?? []);
  const morning = await operator.call(createDashboard, {
    name: 'Morning check',
    visibility: 'org',
    widgets: [
      {
        type: 'line',
        title: 'Root zones, Home Orchard',
        range: '7d',
        channel_ids: channels('root_zone', /^Block [45]/),
      },
      {
        type: 'line',
        title: 'Air temperature',
        channel_ids: channels('air_temperature', /^(Gully|Crest|Block 3|Stage A2)/),
      },
      { type: 'value', title: 'Tanks', channel_ids: channels('tank_level', / tank$/) },
      { type: 'status', title: 'Bores', channel_ids: channels('pressure', /bore/i) },
    ],
  });
  await operator.call(createReport, {
    name: 'Weekly summary for the agronomist',
    source_type: 'dashboard',
    source_id: morning.id,
    schedule: 'weekly',
    recipients: [emailOf('viewer')],
  });
  await operator.call(createDashboard, {
    name: 'Pump station',
    visibility: 'team',
    widgets: [
      { type: 'status', title: 'Lift pumps', channel_ids: channels('running', /^Lift pump/) },
      { type: 'line', title: 'Vibration', range: '7d', channel_ids: channels('vibration', /^Lift pump/) },
      { type: 'line', title: 'Delivery', channel_ids: channels('flow', / main$/) },
    ],
  });
  await operator.call(createGraph, {
    name: 'River levels',
    visibility: 'org',
    range: '7d',
    channel_ids: channels('water_level', / gauge$/),
  });
}
