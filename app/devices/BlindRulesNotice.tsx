import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/States';
import { midSentence, watchedChannel } from '@/domain/alerts/describe';
import { FLAG_MESSAGES } from '@/domain/calculations/flags';
import type { ChannelSpec, DeviceProfile, DeviceState } from '@/domain/devices/schemas';
import { latestOf } from '@/domain/devices/view';
import { useEntity } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';

import { useDeviceRules } from '../alerts/useDeviceRules';

function adviceFor({ slot, kind }: ChannelSpec, state: DeviceState | undefined): string | undefined {
  const flag = state?.flags?.[slot];
  if (flag) return FLAG_MESSAGES[flag];
  const mayBeSentOnChange = kind === 'state' && state?.times[slot];
  return mayBeSentOnChange ? 'If it is sent only when it changes, lengthen the channel’s “Sent every”.' : undefined;
}

/** Names the rules of a reporting device that get no data, since it matters whether the frost rule is one. */
export function BlindRulesNotice({ device }: { device: DeviceProfile }): ReactNode {
  const state = useEntity('states', device.id);
  const now = useNow();
  const rules = useDeviceRules(device.id).data ?? [];
  const blindRules = rules.flatMap((rule) => {
    const silent = [rule.channel_id, rule.only_while?.channel_id]
      .flatMap((id) => (id && watchedChannel(device, id)) || [])
      .find((channel) => state && latestOf(device, state, channel, now)?.stale !== false);
    return rule.enabled && silent ? { name: rule.name, silent } : [];
  });
  const sentences = uniq(blindRules.map(({ silent }) => silent)).flatMap((channel) => {
    const names = blindRules.filter(({ silent }) => silent === channel).map(({ name }) => `“${name}”`);
    return compact([
      `No ${midSentence(channel.label)} arrives, so ${names.join(' and ')} cannot warn you.`,
      adviceFor(channel, state),
    ]);
  });
  return <Notice tone="warning" text={sentences.join(' ') || 'A rule gets no data, so it cannot warn you.'} />;
}
