import { listRules } from '@/domain/alerts/calls';
import { MAX_PAGE_SIZE } from '@/domain/fields';
import { useRead, type Read } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import { withQueuedChanges, type ShownRule } from '@/store/rules';
import { selectPendingWrites } from '@/store/selectors';

/** A device's rules as they will be once the queued writes have gone through. */
export function useDeviceRules(deviceId: string): Read<ShownRule[]> {
  const read = useRead(listRules, { query: { device_id: deviceId, limit: MAX_PAGE_SIZE } }, { keep: true });
  const rules = withQueuedChanges(deviceId, read.data?.items ?? [], useAppSelector(selectPendingWrites));
  return { ...read, data: read.data || rules.length > 0 ? rules : undefined };
}
