import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';

import { parseChannels } from '@/api/fleet/load';
import { devicesIn, mayHaveChannel } from '@/api/fleet/select';
import { visitReadings } from '@/api/graphs/sums';
import type { Db } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { type Scope } from '@/api/platform/scope';
import { toPoints } from '@/api/readings/read';
import type { SeriesRef } from '@/api/readings/series';
import type { QueryOf } from '@/domain/call';
import { pinChannel } from '@/domain/map/measuring';
import {
  frameValues,
  getReplayStatuses,
  getReplayValues,
  MAX_REPLAYED_CHANNELS,
  RANKED_STANDINGS,
  replayWindow,
  statusRuns,
  type ReplayQuery,
  type ReplayWindow,
  type StatusRuns,
} from '@/domain/map/replay';

/** Reading in parts bounds the rows held at once, and lets ingest and the sockets run in between. */
const DEVICES_A_QUERY = 500;

const RANK = sql<number>`case ${sql.join(
  RANKED_STANDINGS.map(
    ({ status, alert_level: level }, rank) =>
      sql`when status = ${sql.lit(status)} and alert_level = ${sql.lit(level)} then ${sql.lit(rank)}`,
  ),
  sql` `,
)} end`;
const RANKS = sql.lit(RANKED_STANDINGS.length);

function windowOf({ span, to }: ReplayQuery, now: number): ReplayWindow {
  return replayWindow(span, to ? Date.parse(to) : now);
}

function mappedDevices(db: Db, scope: Scope) {
  return devicesIn(db, scope).where('archived', '=', 0);
}

async function readRuns(db: Db, scope: Scope, { from, step, to }: ReplayWindow): Promise<Record<string, StatusRuns>> {
  const devices = await mappedDevices(db, scope)
    .select((eb) => [
      'id',
      eb
        .selectFrom('status_changes')
        .select(RANK.as('rank'))
        .whereRef('device_id', '=', 'devices.id')
        .where('at', '<', from)
        .orderBy('at', 'desc')
        .limit(1)
        .as('rank_before'),
    ])
    .execute();
  const runs: Record<string, StatusRuns> = {};
  for (const part of chunk(devices, DEVICES_A_QUERY)) {
    const rows = await db
      .selectFrom('status_changes')
      .select([
        'device_id',
        sql<number>`(at - cast(${from} as bigint)) / cast(${step} as bigint)`.as('frame'),
        sql<number>`min(${RANK})`.as('worst'),
        // The rank rides below the time, as the engines share no aggregate for "the last".
        sql<number>`max(at * ${RANKS} + ${RANK}) % ${RANKS}`.as('last'),
      ])
      .where(
        'device_id',
        'in',
        part.map(({ id }) => id),
      )
      .where('at', '>=', from)
      .where('at', '<=', to)
      .groupBy(['device_id', 'frame'])
      .orderBy('frame')
      .execute();
    const changes = groupBy(rows, (row) => row.device_id);
    for (const device of part) runs[device.id] = statusRuns(device.rank_before, changes[device.id] ?? []);
  }
  return runs;
}

async function nearestChannels(
  db: Db,
  scope: Scope,
  { lat, lon, quantity }: QueryOf<typeof getReplayValues>,
): Promise<{ channels: (SeriesRef & { expected_interval_s: number })[]; complete: boolean }> {
  // PostgreSQL fails a product that is too small to represent.
  const north = sql`(abs(coalesce(devices.lat, sites.lat) - ${lat}) + 1e-9)`;
  const east = sql`((180 - abs(180 - abs(coalesce(devices.lon, sites.lon) - ${lon}))) * ${Math.cos((lat * Math.PI) / 180)})`;
  let devices = mappedDevices(db, scope);
  if (quantity) devices = devices.where(await mayHaveChannel(devices, (channel) => channel.quantity === quantity));
  const rows = await devices
    .innerJoin('sites', 'sites.id', 'devices.site_id')
    .select(['devices.id', 'no', 'expected_interval_s', 'channels'])
    .orderBy(sql`${north} * ${north} + ${east} * ${east}`)
    .limit(MAX_REPLAYED_CHANNELS + 1)
    .execute();
  const channels = rows.slice(0, MAX_REPLAYED_CHANNELS).flatMap((row) => {
    const channel = pinChannel(parseChannels(row.channels), quantity);
    if (!channel) return [];
    const intervalS = channel.expected_interval_s ?? row.expected_interval_s;
    return { device_id: row.id, device_no: row.no, slot: channel.slot, expected_interval_s: intervalS };
  });
  return { channels, complete: rows.length <= MAX_REPLAYED_CHANNELS };
}

export const replayRoutes = [
  route(getReplayStatuses, async ({ db, scope, query, services }) => {
    const window = windowOf(query, services.now());
    return { ...window, runs: await readRuns(db, scope, window) };
  }),
  route(getReplayValues, async ({ db, scope, query, services: { database, now } }) => {
    const window = windowOf(query, now());
    const { channels, complete } = await nearestChannels(db, scope, query);
    const values: Record<string, (number | null)[]> = {};
    await visitReadings(database, channels, window, (channel, readings) => {
      values[channel.device_id] = frameValues(window, toPoints(readings), channel.expected_interval_s);
    });
    return { ...window, values, complete };
  }),
];
