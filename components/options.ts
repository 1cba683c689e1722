import { useMemo } from 'react';

import { DEVICE_TYPE_NAMES, DEVICE_TYPES } from '@/domain/devices/schemas';
import { STATUS_INFO, STATUSES } from '@/domain/devices/status';
import { QUANTITIES, QUANTITY_NAMES, type Quantity } from '@/domain/measures/quantities';
import { DIMENSIONS } from '@/domain/measures/units';
import { sortByName } from '@/domain/search';
import { USE_NAMES, USES } from '@/domain/sites/uses';
import { useListing } from '@/hooks/useEstate';

import type { Option } from './ui/Choices';

export const USE_OPTIONS = USE_NAMES.map((value) => ({
  value,
  label: USES[value].label,
  icon: USES[value].icon,
  detail: USES[value].examples,
}));

export const STATUS_OPTIONS = STATUSES.map((value) => ({ value, tone: value, ...STATUS_INFO[value] }));

export const DEVICE_TYPE_OPTIONS = DEVICE_TYPE_NAMES.map((value) => ({ value, ...DEVICE_TYPES[value] }));

export const QUANTITY_OPTIONS = QUANTITY_NAMES.map((value) => ({
  value,
  label: QUANTITIES[value].label,
  icon: QUANTITIES[value].icon,
}));

export function namedOptions(items: Iterable<{ id: string; name: string }>): Option<string>[] {
  return sortByName(items).map((item) => ({ value: item.id, label: item.name }));
}

/** Sites that another organisation shares are left out unless asked for, since nothing can be put on them. */
export function useSiteOptions(which: 'own' | 'all' = 'own'): Option<string>[] {
  const { all } = useListing('sites');
  return useMemo(
    () =>
      all
        .filter((site) => which === 'all' || !site.shared_by)
        .map((site) => ({
          value: site.id,
          label: site.name,
          detail: site.shared_by ? `Shared by ${site.shared_by}` : site.location_label,
          icon: USES[site.use].icon,
        })),
    [all, which],
  );
}

export const QUANTITY_OR_NONE: Option<Quantity | null>[] = [
  { value: null, label: 'Something else', icon: 'dots-horizontal' },
  ...QUANTITY_OPTIONS,
];

export function unitOptions(quantity: Quantity, current: string): Option<string>[] {
  const symbols = new Set([...DIMENSIONS[QUANTITIES[quantity].dimension].map(({ symbol }) => symbol), current]);
  return [...symbols].map((value) => ({ value, label: value || 'None' }));
}
