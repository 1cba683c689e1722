import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/States';
import { midSentence, watchedChannel } from '@/domain/alerts/describe';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { latestOf } from '@/domain/devices/view';
import { useEntity } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';

import { useDeviceRules } from '../alerts/useDeviceRules';

/** Names the rules of a reporting device that get no data, since it matters whether the frost rule is one. */
export function BlindRulesNotice({ device }: { device: DeviceProfile }): ReactNode {
  const state = useEntity('states', device.id);
  const now = useNow();
  const rules = useDeviceRules(device.id).data ?? [];
  const sentences = rules.flatMap((rule) => {
    const silent = [rule.channel_id, rule.only_while?.channel_id]
      .flatMap((id) => (id && watchedChannel(device, id)) || [])
      .find((channel) => state && latestOf(device, state, channel, now)?.stale !== false);
    return rule.enabled && silent ? `No ${midSentence(silent.label)} arrives, so “${rule.name}” cannot warn you.` : [];
  });
  return <Notice tone="warning" text={sentences.join(' ') || 'A rule gets no data, so it cannot warn you.'} />;
}
