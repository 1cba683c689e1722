import type { Option } from '@/components/ui/Choices';
import { STATUS_INFO, STATUSES } from '@/domain/devices/status';
import { sortByName } from '@/domain/search';
import { USE_NAMES, USES } from '@/domain/sites/uses';

export const USE_OPTIONS = USE_NAMES.map((value) => ({
  value,
  label: USES[value].label,
  icon: USES[value].icon,
  detail: USES[value].examples,
}));

export const STATUS_OPTIONS = STATUSES.map((value) => ({ value, tone: value, ...STATUS_INFO[value] }));

export function namedOptions<Item extends { id: string; name: string }>(
  items: Iterable<Item>,
  detailOf?: (item: Item) => string | undefined,
): Option<string>[] {
  return sortByName(items).map((item) => ({ value: item.id, label: item.name, detail: detailOf?.(item) }));
}
