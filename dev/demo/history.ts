import { groupBy, range, sortBy } from 'es-toolkit';

import { BUILT_IN_TEMPLATES } from '@/domain/devices/builtInTemplates';
import { updateDevices } from '@/domain/devices/calls';
import type { Template } from '@/domain/devices/templates';
import { inBreach } from '@/domain/monitor/progress';
import { DAY, MINUTE, SECOND } from '@/domain/time';

import type { Client } from '../client';
import type { Sample, SimulatedDevice } from './simulator';

export const HISTORY = 7 * DAY;
/** Devices have this interval while their history is played, so that they need not report just to stay online. */
export const PATIENT_INTERVAL_S = HISTORY / SECOND;
const SHORTEST_STEP = 15 * MINUTE;

interface Upload {
  at: number;
  device: SimulatedDevice;
  samples: Sample[];
}

function templateOf(device: SimulatedDevice): Template {
  return BUILT_IN_TEMPLATES.find(({ id }) => id === device.template_id) as Template;
}

function stepOf(device: SimulatedDevice): number {
  return Math.max(SHORTEST_STEP, templateOf(device).expected_interval_s * SECOND);
}

/** A device's week, in batches that end at each moment when one of its alerts is due to open or resolve. */
function uploadsOf(device: SimulatedDevice, until: number): Upload[] {
  // Before the last day only every other report is played, which shortens the start and draws no gaps.
  const times = [
    ...range(until - HISTORY, until - DAY, 2 * stepOf(device)),
    ...range(until - DAY, until + 1, stepOf(device)),
  ];
  const samples = times.flatMap((ts) => device.measure(ts) ?? []);
  const ends = new Set([0, samples.length - 1]);
  for (const { channel, ...rule } of templateOf(device).rules) {
    if (channel === null || rule.condition === 'rate_change') continue;
    const breaches = samples.map(({ values }) => inBreach(rule, values[channel]));
    const wait = Math.ceil((rule.duration_s * SECOND) / stepOf(device));
    breaches.forEach((breach, index) => index > 0 && breach !== breaches[index - 1] && ends.add(index + wait));
  }
  let sent = 0;
  return samples.flatMap(({ ts }, index) =>
    ends.has(index) ? { at: ts, device, samples: samples.slice(sent, (sent = index + 1)) } : [],
  );
}

/** Plays the week with the server's clock moved along, so that alerts and status changes are dated as they happened. */
export async function playHistory(
  admin: Client,
  devices: SimulatedDevice[],
  until: number,
  moveClockTo: (time: number) => Promise<void>,
): Promise<void> {
  const uploads = sortBy(
    devices.flatMap((device) => uploadsOf(device, until)),
    ['at'],
  );
  for (const together of Object.values(groupBy(uploads, ({ at }) => `at ${at}`))) {
    await moveClockTo(together[0].at);
    await Promise.all(together.map(({ device, samples }) => device.send(samples)));
  }
  for (const alike of Object.values(groupBy(devices, stepOf)))
    await admin.call(updateDevices, { ids: alike.map(({ id }) => id), expected_interval_s: stepOf(alike[0]) / SECOND });
}
