import { sortBy, union } from 'es-toolkit';
import { useMemo } from 'react';

import { namedOptions } from '@/components/options';
import type { Option } from '@/components/ui/Choices';
import { formatInterval } from '@/domain/measures/format';
import { useEstate } from '@/hooks/useEstate';

export const INTERVAL_HINT = 'A device counts as offline after three missed reports.';

const USUAL_INTERVALS_S = [
  10, 30, 60, 120, 300, 600, 900, 1200, 1800, 3600, 7200, 10_800, 21_600, 43_200, 86_400, 604_800,
];

export function intervalOptions(current?: number | null): Option<number>[] {
  const options = union(USUAL_INTERVALS_S, current ? [current] : []).map((value) => ({
    value,
    label: formatInterval(value),
  }));
  return sortBy(options, ['value']);
}

/** The groups whose members are picked by hand. The others follow their filters. */
export function useGroupOptions(): Option<string>[] {
  const estate = useEstate('groups');
  return useMemo(() => namedOptions([...estate.groups.values()].filter((group) => !group.filter)), [estate]);
}
