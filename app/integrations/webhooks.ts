import type { Tone } from '@/constants/theme';
import { getWebhook, listWebhooks, type Webhook } from '@/domain/integrations/webhooks';
import { formatInterval } from '@/domain/measures/format';
import type { MaybePending } from '@/hooks/useWithQueued';

export const WEBHOOK = { title: 'Webhook', list: listWebhooks, get: getWebhook };

export function standingOf(webhook: MaybePending<Webhook>): { label: string; tone: Tone } {
  if (webhook.pending) return { label: 'Pending', tone: 'info' };
  if (!webhook.enabled)
    return webhook.stopped_at ? { label: 'Disabled after failures', tone: 'alarm' } : { label: 'Off', tone: 'offline' };
  if (webhook.failing_since) return { label: 'Failing', tone: 'warning' };
  return webhook.last_status ? { label: 'Delivering', tone: 'ok' } : { label: 'Awaiting readings', tone: 'info' };
}

export function describeBatch(seconds: number): string {
  return seconds === 0 ? 'As readings arrive' : `Every ${formatInterval(seconds)}`;
}
