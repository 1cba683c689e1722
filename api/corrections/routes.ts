import { randomUUID } from 'node:crypto';

import { addCorrection, followCorrection } from '@/api/calculations/corrections';
import { refreshLatest } from '@/api/calculations/latest';
import { visibleChannels, type VisibleChannel } from '@/api/fleet/channels';
import { selectCorrections, toCorrection } from '@/api/fleet/corrections';
import { withMonitors } from '@/api/fleet/monitor/monitors';
import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import { recordActivity } from '@/api/places/activity';
import { paginate } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { found, owned, type Scope } from '@/api/platform/scope';
import type { CorrectionRow } from '@/api/readings/tables';
import { requireConverted } from '@/api/readings/unconverted';
import { addMissing, replaceRange } from '@/api/readings/write';
import {
  createCorrection,
  deleteCorrection,
  enterReading,
  listCorrections,
  type Correction,
} from '@/domain/corrections/calls';
import { IN_THE_FUTURE, manualReadingProblem } from '@/domain/corrections/manual';
import { activityText } from '@/domain/corrections/wording';
import { channelIdOf, splitChannelId } from '@/domain/devices/channelId';
import { FUTURE_ALLOWANCE } from '@/domain/monitor/readings';
import { raiseHighWater } from '@/domain/monitor/revise';

type Work = (monitor: DeviceMonitor, channel: VisibleChannel) => Promise<CorrectionRow>;

/** Does the work with the device locked. Then the pin follows, and Activity says who did it. */
async function changeChannel(
  tx: Tx,
  scope: Scope,
  channelId: string,
  step: 'made' | 'undone',
  work: Work,
): Promise<Correction> {
  const channel = owned(scope, (await visibleChannels(tx.db, scope, [channelId])).at(0), 'channel', 'channel_id');
  await requireConverted(tx.db, [channel], 0);
  const correction = await withMonitors(tx, [channel.device_id], async (monitors) => {
    const monitor = found(monitors.at(0), 'device');
    const row = await work(monitor, channel);
    await refreshLatest(tx, monitor, channel.slot);
    return toCorrection(row);
  });
  await recordActivity(tx, scope, [{ site_id: channel.site_id, text: activityText(correction, channel, step) }]);
  return correction;
}

/** A phone's clock may be a little ahead. */
function notInFuture(time: string, latest: number, field: string): number {
  if (Date.parse(time) > latest + FUTURE_ALLOWANCE) throw invalid(field, IN_THE_FUTURE);
  return Math.max(0, Math.min(Date.parse(time), latest));
}

export const correctionRoutes: Route[] = [
  route(createCorrection, ({ body, scope, write }) =>
    write((tx) =>
      changeChannel(tx, scope, body.channel_id, 'made', (monitor, { slot }) => {
        const { id = randomUUID(), action, amount, reason = '' } = body;
        const span = {
          from_ts: notInFuture(body.from, tx.now + 1, 'from'),
          to_ts: notInFuture(body.to, tx.now + 1, 'to'),
        };
        if (span.from_ts >= span.to_ts) throw invalid('from', 'Choose a span that has begun');
        return addCorrection(tx, monitor, { id, slot, ...span, action, amount: amount ?? 0, gain: 1, reason });
      }),
    ),
  ),

  route(enterReading, ({ body, scope, write }) =>
    write((tx) =>
      changeChannel(tx, scope, body.channel_id, 'made', async (monitor, channel) => {
        const { id = randomUUID(), value, reason = '' } = body;
        const { slot, label } = channel;
        const ts = notInFuture(body.ts, tx.now, 'ts');
        const problem = manualReadingProblem(channel, body, tx.now);
        if (problem) throw invalid(problem.field, problem.message);
        const added = await addMissing(tx, monitor, [{ slot, ts, value }]);
        if (added.length === 0) throw invalid('ts', `${label} has a reading at that very time. Choose a minute later`);
        raiseHighWater(monitor.state, ts);
        const span = { from_ts: ts, to_ts: ts + 1 };
        return addCorrection(tx, monitor, { id, slot, ...span, action: 'enter', amount: value, gain: 1, reason });
      }),
    ),
  ),

  route(listCorrections, ({ query, scope, db }) => {
    let matching = selectCorrections(db, scope);
    if (query.device_id) matching = matching.where('device_id', '=', query.device_id);
    if (query.channel_id) {
      const { deviceId, slot } = splitChannelId(query.channel_id);
      matching = matching.where('device_id', '=', deviceId).where('slot', '=', slot);
    }
    return paginate(matching, query, { newestFirst: 'corrections.created_at' }, toCorrection);
  }),

  route(deleteCorrection, ({ params: { id }, scope, write }) =>
    write(async (tx) => {
      const row = found(
        await selectCorrections(tx.db, scope).where('corrections.id', '=', id).executeTakeFirst(),
        'correction',
      );
      await changeChannel(tx, scope, channelIdOf(row.device_id, row.slot), 'undone', async (monitor) => {
        await tx.db.deleteFrom('corrections').where('id', '=', id).execute();
        if (row.action === 'enter') await replaceRange(tx, monitor, row.slot, { from: row.from_ts, to: row.to_ts }, []);
        await followCorrection(tx, monitor, row);
        return row;
      });
    }),
  ),
];
