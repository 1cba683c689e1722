import { rateHistoryFor } from '@/api/fleet/monitor/history';
import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import { queueForWebhooks } from '@/api/fleet/monitor/webhookQueue';
import type { Db, Tx } from '@/api/platform/database/types';
import { correctReadings } from '@/api/readings/corrections';
import { readPoints } from '@/api/readings/read';
import { channelOf } from '@/api/readings/series';
import { isBeyondTable, isFailure, type Flag } from '@/domain/calculations/flags';
import { isStopped, type PlannedCalculation } from '@/domain/calculations/plan';
import type { Point } from '@/domain/monitor/readings';
import { fedUntil, reviseLatest, setFlag } from '@/domain/monitor/revise';
import { startOfLocalDay } from '@/domain/time';

import { adjustmentsFrom, loadPlan, resultsFor } from './inputs';

interface Latest {
  point: Point | undefined;
  flag?: Flag;
}

async function storedUpTo(db: Db, monitor: DeviceMonitor, slot: number, time: number): Promise<Point | undefined> {
  return (await readPoints(db, channelOf(monitor, slot), { from: 0, to: time + 1 }, 1, 'last')).at(0);
}

/** It goes by the lead's latest value, so history that was imported or entered never makes the channel look fed. */
async function calculatedLatest(db: Db, monitor: DeviceMonitor, settings: PlannedCalculation[]): Promise<Latest> {
  const { config, state } = monitor;
  const planned = settings.at(-1);
  if (!planned) return { point: undefined };
  const { slot } = planned.channel;
  if (isStopped(planned)) return { point: await storedUpTo(db, monitor, slot, fedUntil(state, slot)), flag: 'stopped' };

  const leadSlot = planned.lead.channel.slot;
  const ts = state.times[leadSlot];
  if (!ts || ts < planned.from) return calculatedLatest(db, monitor, settings.slice(0, -1));
  if (!planned.perReading)
    return { point: await storedUpTo(db, monitor, slot, startOfLocalDay(ts, config.timezone, 1)) };

  const leadFlag = state.flags?.[leadSlot];
  const lead = {
    slot: leadSlot,
    ts,
    value: state.values[leadSlot] ?? NaN,
    flag: isBeyondTable(leadFlag) ? leadFlag : undefined,
  };
  const adjustments = await adjustmentsFrom(db, monitor, ts);
  const [result] = await resultsFor(db, monitor, planned, [lead], { arrived: [], adjustments });
  const corrected = isFailure(result.flag) ? undefined : correctReadings([result], adjustments).at(0);
  return { point: corrected ?? (await storedUpTo(db, monitor, slot, ts)), flag: result.flag };
}

/** Brings a channel's latest value, and so its pin and rules, in line with its corrections and its calculation. */
export async function refreshLatest(tx: Tx, monitor: DeviceMonitor, slot: number): Promise<void> {
  const { config, state } = monitor;
  const settings = (await loadPlan(tx.db, config)).filter(({ channel }) => channel.slot === slot);
  const newestBefore = fedUntil(state, slot);
  const { point, flag }: Latest =
    settings.length > 0
      ? await calculatedLatest(tx.db, monitor, settings)
      : { point: await storedUpTo(tx.db, monitor, slot, newestBefore) };
  const isSame = point?.ts === (state.times[slot] ?? undefined) && point?.value === (state.values[slot] ?? undefined);
  if (isSame && flag === state.flags?.[slot]) return;

  const readings = point ? [{ slot, ts: point.ts, value: point.value }] : [];
  if (!isSame) reviseLatest(monitor, slot, point, tx.now, await rateHistoryFor(tx.db, monitor, readings));
  setFlag(state, slot, flag, (point?.ts ?? 0) + 1);
  if (point && point.ts > newestBefore && !flag) await queueForWebhooks(tx, [{ ...monitor, accepted: readings }]);
  tx.announce({ topic: 'statuses', org_id: config.org_id, ids: [config.id] });
}
