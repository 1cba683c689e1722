import { listRules, type RuleWithWarnings } from '@/domain/alerts/calls';
import { MAX_PAGE_SIZE } from '@/domain/fields';
import { useRead, type Read } from '@/hooks/useRead';
import { useWithQueued, type MaybePending } from '@/hooks/useWithQueued';

/** What a new rule lacks while it waits in the queue. */
const SET_BY_SERVER = { group_rule_id: null, warnings: [] };

/** A device's rules as they will be once the queued writes have gone through. */
export function useDeviceRules(deviceId: string): Read<MaybePending<RuleWithWarnings>[]> {
  const read = useRead(listRules, { query: { device_id: deviceId, limit: MAX_PAGE_SIZE } }, { cache: true });
  const rules = useWithQueued(listRules.path, read.data?.items, read.asOf)
    .filter((rule) => rule.device_id === deviceId)
    .map((rule) => ({ ...SET_BY_SERVER, ...rule }));
  return { ...read, data: read.data || rules.length > 0 ? rules : undefined };
}
