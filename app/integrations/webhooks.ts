import { intersection, upperFirst } from 'es-toolkit';

import type { Tone } from '@/constants/theme';
import { getWebhook, listWebhooks, type Webhook } from '@/domain/integrations/webhooks';
import { countOf, formatInterval } from '@/domain/measures/format';
import type { MaybePending } from '@/hooks/useWithQueued';

export const WEBHOOK = { title: 'Webhook', list: listWebhooks, get: getWebhook };

/** One that waits in the queue, or was stored by an earlier release, has no such list. */
export function countLostChannels({ channel_ids: chosen = [], lost_channel_ids: lost = [] }: Partial<Webhook>): number {
  return intersection(chosen, lost).length;
}

function hasNothingToSend(webhook: Webhook): boolean {
  return !webhook.alerts && countLostChannels(webhook) > 0 && countLostChannels(webhook) === webhook.channel_ids.length;
}

export function standingOf(webhook: MaybePending<Webhook>): { label: string; tone: Tone } {
  if (webhook.pending) return { label: upperFirst(webhook.pending), tone: 'info' };
  if (!webhook.enabled)
    return webhook.stopped_at ? { label: 'Disabled after failures', tone: 'alarm' } : { label: 'Off', tone: 'offline' };
  if (hasNothingToSend(webhook)) return { label: 'Nothing to send', tone: 'warning' };
  if (webhook.failing_since) return { label: 'Failing', tone: 'warning' };
  return webhook.last_status
    ? { label: 'Delivering', tone: 'ok' }
    : { label: webhook.channel_ids.length > 0 ? 'Awaiting readings' : 'Awaiting alerts', tone: 'info' };
}

export function describeContent(webhook: Webhook): string {
  const count = webhook.channel_ids.length - countLostChannels(webhook);
  if (!webhook.alerts) return count > 0 ? countOf(count, 'channel') : 'No channels';
  return count > 0 ? `Alerts and ${countOf(count, 'channel')}` : 'Alerts';
}

export function describeBatch(seconds: number): string {
  return seconds === 0 ? 'As readings arrive' : `Every ${formatInterval(seconds)}`;
}
