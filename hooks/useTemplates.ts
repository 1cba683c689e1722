import { useMemo } from 'react';

import { BUILT_IN_TEMPLATES } from '@/domain/devices/builtInTemplates';
import { listTemplates } from '@/domain/devices/calls';
import type { Template } from '@/domain/devices/templates';
import { MAX_PAGE_SIZE } from '@/domain/fields';
import { USES } from '@/domain/sites/uses';

import { useRead } from './useRead';

/** For admins: the organisation's own templates once they have loaded, then those that are built in. */
export function useTemplates(): Template[] {
  const { data } = useRead(listTemplates, { query: { limit: MAX_PAGE_SIZE } }, { cache: true });
  return useMemo(() => [...(data?.items ?? []), ...BUILT_IN_TEMPLATES], [data]);
}

export function useTemplateOptions(): { value: string; label: string; detail: string }[] {
  return useTemplates().map(({ id, name, use }) => ({
    value: id,
    label: name,
    detail: use ? USES[use].label : 'Your own',
  }));
}
