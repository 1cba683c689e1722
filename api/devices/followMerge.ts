import { uniq } from 'es-toolkit';

import { reconfigureDevices } from '@/api/fleet/monitor/monitors';
import { containsText, locked } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import type { Widget } from '@/domain/dashboards/schemas';
import { splitChannelId } from '@/domain/devices/channelId';

interface ChannelMerge {
  sourceId: string;
  targetId: string;
}

function redirected(channelIds: string[], { sourceId, targetId }: ChannelMerge): string[] {
  return uniq(channelIds.map((id) => (id === sourceId ? targetId : id)));
}

async function redirectWebhooks(tx: Tx, merge: ChannelMerge): Promise<void> {
  const { deviceId, slot } = splitChannelId(merge.sourceId);
  const subscriptions = await tx.db
    .deleteFrom('webhook_channels')
    .where('device_id', '=', deviceId)
    .where('slot', '=', slot)
    .returning('webhook_id')
    .execute();
  for (const { webhook_id: id } of subscriptions) {
    const byId = tx.db.selectFrom('webhooks').select(['org_id', 'channel_ids']).where('id', '=', id);
    const webhook = await locked(tx, byId).executeTakeFirstOrThrow();
    const channelIds = JSON.stringify(redirected(JSON.parse(webhook.channel_ids) as string[], merge));
    await tx.db.updateTable('webhooks').set({ channel_ids: channelIds }).where('id', '=', id).execute();
    await tx.db
      .insertInto('webhook_channels')
      .values({ device_id: deviceId, webhook_id: id, slot: splitChannelId(merge.targetId).slot })
      .onConflict((clash) => clash.doNothing())
      .execute();
    tx.announce({ topic: 'webhooks', org_id: webhook.org_id });
  }
}

async function redirectViews(tx: Tx, merge: ChannelMerge): Promise<void> {
  const showing = tx.db
    .selectFrom('views')
    .selectAll()
    .where(containsText('widgets', `"${merge.sourceId}"`));
  for (const view of await locked(tx, showing).execute()) {
    const widgets = (JSON.parse(view.widgets) as Widget[]).map((widget) => ({
      ...widget,
      channel_ids: redirected(widget.channel_ids, merge),
    }));
    await tx.db
      .updateTable('views')
      .set({ widgets: JSON.stringify(widgets) })
      .where('id', '=', view.id)
      .execute();
    tx.announce({ topic: `${view.kind}s`, org_id: view.org_id });
  }
}

/** Points the webhooks, dashboards and graphs of a merged channel at the one that took it in, across shares too. */
export async function followMerge(tx: Tx, merge: ChannelMerge): Promise<void> {
  await reconfigureDevices(tx, [splitChannelId(merge.sourceId).deviceId], () => redirectWebhooks(tx, merge));
  await redirectViews(tx, merge);
}
