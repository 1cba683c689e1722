import { useMemo } from 'react';

import { useSiteOptions } from '@/components/options';
import type { SelectProps } from '@/components/ui/Select';

const ALL_SITES = { value: 'all', label: 'All sites', detail: 'Every member sees it, also viewers of a single site' };

export function useSiteField(isPlan: boolean): SelectProps<string> {
  const sites = useSiteOptions();
  return {
    label: 'Site',
    hint: 'Only members who can see the site get its layers.',
    options: useMemo(() => (isPlan ? sites : [ALL_SITES, ...sites]), [isPlan, sites]),
  };
}
