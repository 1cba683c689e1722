import { chunk, groupBy, isEqual, partition, range, sortBy } from 'es-toolkit';

import { proposedClearThreshold } from '@/domain/alerts/clearing';
import { updateDevices } from '@/domain/devices/calls';
import { completeChannel } from '@/domain/devices/channels';
import { inBreach, isClear } from '@/domain/monitor/progress';
import { MAX_READINGS_IN_A_MESSAGE } from '@/domain/readings/calls';
import { DAY, HOUR, SECOND } from '@/domain/time';

import type { Client } from '../client';
import type { Sample, SimulatedDevice } from './simulator';
import { SILENT_FOR_HOURS } from './troubles';

export const WEEK = 7 * DAY;
const YEAR = 365 * DAY;
/** Devices have this interval while their history is played, so that they need not report just to stay online. */
export const PATIENT_INTERVAL_S = WEEK / SECOND;

interface Upload {
  at: number;
  device: SimulatedDevice;
  samples: Sample[];
}

/** Whatever the date, the demo is in the fourth month of its season. */
export function seasonBegan(startedAt: number): number {
  const date = new Date(startedAt);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() - 3, 1);
}

/** Before the last day only every other report is played, which shortens the start and draws no gaps. */
function olderStepOf({ equipment }: SimulatedDevice): number {
  return 2 * equipment.reportsEvery;
}

/** What came before the last week, as a logger sends its memory. */
async function sendSeasons(devices: SimulatedDevice[], until: number): Promise<void> {
  const began = seasonBegan(until) - 2 * DAY;
  for (const device of devices) {
    for (const { keys, ...period } of [
      { keys: device.equipment.seasonKeys, from: began, to: until - WEEK },
      { keys: device.equipment.lastSeasonKeys, from: began - YEAR, to: until + WEEK - YEAR },
    ]) {
      if (!keys) continue;
      const samples = device.recall(keys, period, olderStepOf(device));
      for (const message of chunk(samples, Math.floor(MAX_READINGS_IN_A_MESSAGE / keys.length)))
        await device.send(message);
    }
  }
}

/** A device's week, in batches that end with each hour in which one of its alerts is due to open or resolve. */
function uploadsOf(device: SimulatedDevice, until: number): Upload[] {
  const { channels, rules, reportsEvery } = device.equipment;
  const times = [
    ...range(until - WEEK, until - DAY, olderStepOf(device)),
    ...range(until - DAY, until + 1, reportsEvery),
  ];
  const samples = times.flatMap((ts) => device.measure(ts) ?? []);
  const ends = new Set([0, samples.length - 1]);
  const endOfHour = (due: number): number =>
    samples.findIndex(({ ts }, index) => index >= due && (until - ts) % HOUR === 0);
  for (const { channel, ...rule } of rules) {
    if (channel === null || rule.condition === 'rate_change') continue;
    const measure = channels.map((each, slot) => completeChannel(each, slot)).find(({ key }) => key === channel);
    const levels = { ...rule, clear_threshold: proposedClearThreshold(rule, measure, 'metric') };
    const standings = samples.map(({ values }) => [inBreach, isClear].map((test) => test(levels, values[channel])));
    const wait = Math.ceil((rule.duration_s * SECOND) / reportsEvery);
    standings.forEach(
      (standing, index) => index > 0 && !isEqual(standing, standings[index - 1]) && ends.add(endOfHour(index + wait)),
    );
  }
  return range(samples.length)
    .filter((index) => ends.has(index))
    .map((end, batch, all) => ({
      at: samples[end].ts,
      device,
      samples: samples.slice(batch === 0 ? 0 : all[batch - 1] + 1, end + 1),
    }));
}

/**
 * Plays the week with the server's clock moved along, so that alerts and status changes are dated as they happened.
 * The months before it are left for the caller to send, so that nobody waits for them.
 */
export async function playHistory(
  admin: Client,
  devices: SimulatedDevice[],
  until: number,
  moveClockTo: (time: number) => Promise<void>,
): Promise<{ sendSeasons(): Promise<void> }> {
  // A later message would bring a silent device back online.
  const [silent, reporting] = partition(devices, ({ name }) => name in SILENT_FOR_HOURS);
  await sendSeasons(silent, until);
  const uploads = sortBy(
    devices.flatMap((device) => uploadsOf(device, until)),
    ['at'],
  );
  for (const together of Object.values(groupBy(uploads, ({ at }) => `at ${at}`))) {
    await moveClockTo(together[0].at);
    await Promise.all(together.map(({ device, samples }) => device.send(samples)));
  }
  for (const [interval, alike] of Object.entries(groupBy(devices, ({ equipment }) => equipment.reportsEvery / SECOND)))
    await admin.call(updateDevices, { ids: alike.map(({ id }) => id), expected_interval_s: Number(interval) });
  return { sendSeasons: () => sendSeasons(reporting, until) };
}
