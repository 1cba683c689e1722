import { clamp, pick, range, round } from 'es-toolkit';

import type { Device } from '@/domain/devices/schemas';
import type { Position } from '@/domain/devices/view';
import type { Period } from '@/domain/graphs/ranges';
import { postReadings } from '@/domain/readings/calls';
import { HOUR, SECOND } from '@/domain/time';

import { Client } from '../client';
import type { Equipment } from './equipment';
import type { DevicePlan } from './plans';
import { SIGNALS, type Values } from './signals';
import { SILENT_FOR_HOURS, withTrouble } from './troubles';

/** Far more often than they need to, so that the map is seen to move. */
const LIVE_REPORT_EVERY = 20 * SECOND;
/** Its multiples spread evenly between 0 and 1. */
const GOLDEN_RATIO = 0.618_034;
/** What every meter read a week ago, which is more than any counts in a season. */
const FIRST_COUNT = 2_000_000;

/** From 0 to 1, and far from those of its neighbours. */
export function traitOf(index: number): number {
  return (0.2 + index * (1 - GOLDEN_RATIO)) % 1;
}

export interface Sample {
  ts: number;
  /** Those of calculated channels only tell when an alert is due, and are never sent. */
  values: Values;
}

export interface SimulatedDevice extends Device {
  equipment: Equipment;
  /** What it measures, or nothing once it has gone silent. Times must not go backwards, as its counters add up. */
  measure(ts: number): Sample | undefined;
  /** What these channels measured at each step of a period that ended before its first measurement. */
  recall(keys: string[], period: Period, step: number): Sample[];
  send(samples: Sample[]): Promise<unknown>;
}

interface Setting {
  serverUrl: string;
  startedAt: number;
  plan: DevicePlan;
  position: Position;
  equipment: Equipment;
  trait: number;
  fieldTrait: number;
}

export function simulate(
  device: Device & { key?: string },
  { serverUrl, startedAt, plan, position, equipment, trait, fieldTrait }: Setting,
): SimulatedDevice {
  const gateway = new Client(serverUrl, device.key);
  const hollow = clamp(0.5 - (plan.spot[0] + plan.spot[1] / 2) / 1100, 0, 1);
  const sensors = device.channels.filter(({ calculation }) => !calculation);
  const latestTotals: Values = {};
  let previous: number | undefined;

  function usualAt(hours: number): Values {
    const hourOfDay = (startedAt / HOUR + hours + position.lon / 15) % 24;
    return SIGNALS[plan.model]({ hours, hourOfDay, trait, fieldTrait, hollow, position });
  }

  /** With a negative `elapsed`, the totals are counted back. */
  function sampleAt(ts: number, elapsed: number, totals: Values): Sample | undefined {
    const hours = (ts - startedAt) / HOUR;
    if (-hours < (SILENT_FOR_HOURS[device.name] ?? -Infinity)) return undefined;
    const values = withTrouble(device.name, hours, usualAt);
    Object.assign(values, equipment.sense?.(values));
    for (const { key, kind, unit } of sensors) {
      if (kind === 'state') values[key] = Math.round(values[key]);
      else if (kind === 'gauge') values[key] = round(values[key], unit === '°' ? 6 : 2);
      else {
        const amount = (values[key] * elapsed) / HOUR;
        totals[key] = (totals[key] ?? FIRST_COUNT) + amount;
        values[key] = round(kind === 'amount' ? Math.abs(amount) : totals[key], 1);
      }
    }
    return { ts, values };
  }

  function measure(ts: number): Sample | undefined {
    const elapsed = ts - (previous ?? ts);
    previous = ts;
    return sampleAt(ts, elapsed, latestTotals);
  }

  function recall(keys: string[], { from, to }: Period, step: number): Sample[] {
    const totals: Values = {};
    return range(to - step, from - 1, -step)
      .flatMap((ts) => sampleAt(ts, -step, totals) ?? [])
      .map(({ ts, values }) => ({ ts, values: pick(values, keys) }))
      .reverse();
  }

  function send(samples: Sample[]): Promise<unknown> {
    const readings = samples.flatMap(({ ts, values }) =>
      sensors.filter(({ key }) => key in values).map(({ key }) => ({ channel: key, value: values[key], ts })),
    );
    return gateway.call(postReadings, { readings });
  }

  return { ...device, equipment, measure, recall, send };
}

/** Has the devices report in turn for as long as the process lives. */
export function keepReporting(devices: SimulatedDevice[]): void {
  let turn = 0;
  setInterval(() => {
    const device = devices[turn % devices.length];
    turn++;
    const sample = device.measure(Date.now());
    // Whoever tries the demo may archive a device, delete it or change its key. It is then refused, as a real one is.
    if (sample) device.send([sample]).catch(() => {});
  }, LIVE_REPORT_EVERY / devices.length);
}
