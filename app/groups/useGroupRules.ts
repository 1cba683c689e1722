import { memoize } from 'es-toolkit';
import { useMemo } from 'react';

import type { DeviceProfile } from '@/domain/devices/schemas';
import { MAX_PAGE_SIZE } from '@/domain/fields';
import { createGroupRule, listGroupRules } from '@/domain/groups/calls';
import { whyUnfit } from '@/domain/groups/rules';
import type { GroupRule } from '@/domain/groups/schemas';
import { useEstate } from '@/hooks/useEstate';
import { useRead, type Read } from '@/hooks/useRead';
import { useWithQueued, type MaybePending } from '@/hooks/useWithQueued';
import { rollups } from '@/store/estate/rollups';

/** A group's rules, with those that wait in the queue. */
export function useGroupRules(groupId: string | undefined): { rules: MaybePending<GroupRule>[]; read: Read<unknown> } {
  const read = useRead(listGroupRules, groupId ? { query: { group_id: groupId, limit: MAX_PAGE_SIZE } } : null, {
    cache: true,
  });
  const rules = useWithQueued(createGroupRule.path, read.data?.items, read.asOf);
  return { read, rules: rules.filter((rule) => rule.group_id === groupId) };
}

export interface Coverage {
  members: number;
  unfit: { device: DeviceProfile; reason: string }[];
}

/** Which members cannot have a rule. It is worked out on the phone, so it is known before the rule is saved. */
export function useCoverage(
  groupId: string,
  {
    quantity,
    unit,
    condition,
    follows_mark,
    only_while,
  }: Pick<GroupRule, 'quantity' | 'unit' | 'condition' | 'follows_mark' | 'only_while'>,
): Coverage {
  const estate = useEstate('devices', 'sites', 'groups');
  return useMemo(() => {
    const { devices } = rollups.group(groupId);
    const watch = { quantity, unit, condition, follows_mark, only_while };
    const whyMakeIsUnfit = memoize((channels: DeviceProfile['channels']) => whyUnfit(watch, channels, null));
    const unfit: Coverage['unfit'] = [];
    for (const device of devices) {
      const sharedBy = estate.sites.get(device.site_id)?.shared_by;
      const reason = sharedBy ? whyUnfit(watch, device.channels, sharedBy) : whyMakeIsUnfit(device.channels);
      if (reason) unfit.push({ device, reason });
    }
    return { members: devices.length, unfit };
  }, [estate, groupId, quantity, unit, condition, follows_mark, only_while]);
}
