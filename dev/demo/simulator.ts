import { clamp, round } from 'es-toolkit';

import type { Device } from '@/domain/devices/schemas';
import type { Position } from '@/domain/devices/view';
import { postReadings } from '@/domain/readings/calls';
import { HOUR, SECOND } from '@/domain/time';

import { Client } from '../client';
import type { DevicePlan } from './plans';
import { SIGNALS } from './signals';
import { SILENT_FOR_HOURS, withTrouble } from './troubles';

/** Far more often than they need to, so that the map is seen to move. */
const LIVE_REPORT_EVERY = 20 * SECOND;
/** Its multiples spread evenly between 0 and 1. */
const GOLDEN_RATIO = 0.618_034;

export interface Sample {
  ts: number;
  values: Record<string, number>;
}

export interface SimulatedDevice extends Device {
  /** What it measures, or nothing once it has gone silent. Times must not go backwards, as its counters add up. */
  measure(ts: number): Sample | undefined;
  send(samples: Sample[]): Promise<unknown>;
}

interface Setting {
  serverUrl: string;
  startedAt: number;
  plan: DevicePlan;
  position: Position;
  index: number;
}

export function simulate(
  device: Device & { key?: string },
  { serverUrl, startedAt, plan, position, index }: Setting,
): SimulatedDevice {
  const gateway = new Client(serverUrl, device.key);
  const trait = (index * GOLDEN_RATIO) % 1;
  const hollow = clamp(0.5 - (plan.spot[0] + plan.spot[1] / 2) / 1100, 0, 1);
  const totals: Record<string, number> = {};
  let previous: number | undefined;

  function measure(ts: number): Sample | undefined {
    const hours = (ts - startedAt) / HOUR;
    if (-hours < (SILENT_FOR_HOURS[device.name] ?? -Infinity)) return undefined;
    const hourOfDay = (ts / HOUR + position.lon / 15) % 24;
    const signal = withTrouble(
      device.name,
      hours,
      SIGNALS[plan.template]({ hours, hourOfDay, trait, hollow, position }),
    );
    const elapsedHours = (ts - (previous ?? ts)) / HOUR;
    previous = ts;
    const values = device.channels.map(({ key, kind, unit }): [string, number] => {
      if (kind === 'state') return [key, Math.round(signal[key])];
      if (kind === 'gauge') return [key, round(signal[key], unit === '°' ? 6 : 2)];
      const amount = signal[key] * elapsedHours;
      totals[key] = (totals[key] ?? 40_000 * trait) + amount;
      return [key, round(kind === 'amount' ? amount : totals[key], 1)];
    });
    return { ts, values: Object.fromEntries(values) };
  }

  function send(samples: Sample[]): Promise<unknown> {
    const readings = samples.flatMap(({ ts, values }) =>
      Object.entries(values).map(([channel, value]) => ({ channel, value, ts })),
    );
    return gateway.call(postReadings, { readings });
  }

  return { ...device, measure, send };
}

/** Has the devices report in turn for as long as the process lives. */
export function keepReporting(devices: SimulatedDevice[]): void {
  let turn = 0;
  setInterval(() => {
    const device = devices[turn++ % devices.length];
    const sample = device.measure(Date.now());
    // Whoever tries the demo may archive a device, delete it or change its key. It is then refused, as a real one is.
    if (sample) device.send([sample]).catch(() => {});
  }, LIVE_REPORT_EVERY / devices.length);
}
