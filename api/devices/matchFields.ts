import { uniq } from 'es-toolkit';

import { hasHistory } from '@/api/fleet/monitor/history';
import { lockMonitors } from '@/api/fleet/monitor/monitors';
import { requireOwned } from '@/api/fleet/store';
import type { Tx } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import type { Scope } from '@/api/platform/scope';
import { adaptedTo } from '@/domain/devices/arrivals';
import { channelIdOf } from '@/domain/devices/channelId';
import { withChannel } from '@/domain/devices/channels';
import { matchFields, type Answer } from '@/domain/devices/questions';

import { editDevices } from './edit';
import { followMerge } from './followMerge';
import { mergeChannels } from './merge';

/** Does nothing where the channel has been fed meanwhile or the field has not come, so it is safe to repeat. */
export async function applyAnswer(tx: Tx, scope: Scope, id: string, answer: Answer): Promise<void> {
  const monitor = (await lockMonitors(tx, [id])).at(0);
  if (!monitor) return;
  const { channels } = monitor.config;
  const [channel, field] = [answer.channel, answer.field].map((key) => channels.find((entry) => entry.key === key));
  if (!channel || channel === field || monitor.state.times[channel.slot]) return;
  if (answer.field === null)
    await editDevices(tx, scope, [id], () => ({ channels: withChannel(channels, channel.slot, { not_sent: true }) }));
  if (!field) return;

  // Imported history fixes the channel's unit, and the merge then converts the field to it.
  if (!(await hasHistory(tx.db, monitor, channel.slot)))
    await editDevices(tx, scope, [id], () => ({
      channels: withChannel(channels, channel.slot, adaptedTo(channel, field)),
    }));
  const [sourceId, targetId] = [field, channel].map(({ slot }) => channelIdOf(id, slot));
  await mergeChannels(tx, scope, sourceId, targetId);
  await followMerge(tx, { sourceId, targetId });
}

/** Each answer has a write of its own, so that readings get in between. */
export const matchFieldsRoute = route(matchFields, async ({ body, scope, db, services }) => {
  const ids = uniq(body.ids);
  await requireOwned(db, scope, 'device', ids);
  for (const id of ids)
    for (const answer of body.answers) await services.database.write((tx) => applyAnswer(tx, scope, id, answer));
  return { count: ids.length };
});
