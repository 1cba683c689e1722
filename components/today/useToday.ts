import { useMemo, useState } from 'react';

import { MAX_PAGE_SIZE } from '@/domain/fields';
import {
  getGroupToday,
  getOrgToday,
  getProjectToday,
  getSiteToday,
  type Today,
  type TodayItem,
} from '@/domain/today/calls';
import { useRead, type Read } from '@/hooks/useRead';
import { useSiteChanges } from '@/hooks/useSiteChanges';

/** The most urgent come first, so on a poor signal the rest can wait until they are asked for. */
const FIRST_LOAD = 100;
const MOST_DUE_SOON = 30;
const MOST_DUE_SOON_TO_FILTER = 300;
const MOST_SITE_LEADS = 300;
const CALLS = { site: getSiteToday, group: getGroupToday, project: getProjectToday };

export interface TodayRead extends Read<Today> {
  loadAll?(): void;
}

/** Today for a site or one of its areas, a group or a project. It is stored for use offline. */
export function useToday(kind: keyof typeof CALLS, id: string, areaId?: string): TodayRead {
  const [limit, setLimit] = useState(FIRST_LOAD);
  const input = { params: { id }, query: { limit, area_id: areaId } };
  const read = useRead(CALLS[kind], input, { cache: `today/${areaId ?? id}` });
  useSiteChanges(kind === 'site' ? id : undefined, read.reload);
  const hasMore = limit < MAX_PAGE_SIZE && (read.data?.total ?? 0) > limit;
  return { ...read, loadAll: hasMore ? () => setLimit(MAX_PAGE_SIZE) : undefined };
}

function useOrgToday(show: 'due_soon' | 'site_leads', limit: number): TodayItem[] | undefined {
  const read = useRead(getOrgToday, { query: { show, limit } }, { cache: `today/${show}` });
  useSiteChanges(undefined, read.reload);
  return read.data?.items;
}

/** A list that is to be filtered is loaded further, as what it keeps may not be among the most urgent. */
export function useDueSoon(isFiltered: boolean): TodayItem[] {
  return useOrgToday('due_soon', isFiltered ? MOST_DUE_SOON_TO_FILTER : MOST_DUE_SOON) ?? [];
}

/** The first place of each site, by the site's id. */
export function useSiteLeads(): Map<string, TodayItem> {
  const items = useOrgToday('site_leads', MOST_SITE_LEADS);
  return useMemo(() => new Map(items?.map((item) => [item.site_id, item])), [items]);
}
