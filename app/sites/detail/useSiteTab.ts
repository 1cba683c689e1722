import { useMemo, useState } from 'react';

import { listAlerts } from '@/domain/alerts/calls';
import { MAX_PAGE_SIZE } from '@/domain/fields';
import { listActivity } from '@/domain/sites/calls';
import type { Site } from '@/domain/sites/schemas';
import { useEstate, useListing } from '@/hooks/useEstate';
import { useRead, type Read } from '@/hooks/useRead';
import { useRollups } from '@/hooks/useRollups';
import { useSiteChanges } from '@/hooks/useSiteChanges';
import { rollups } from '@/store/estate/rollups';

import { alertRows, deviceRows, type SiteRow } from './rows';

const PAGE_SIZE = 50;

export const SITE_TABS = [
  { value: 'today', label: 'Today' },
  { value: 'devices', label: 'Devices' },
  { value: 'alerts', label: 'Alerts' },
  { value: 'activity', label: 'Activity' },
] as const;
export type SiteTab = (typeof SITE_TABS)[number]['value'];

interface SiteTabContent {
  rows: SiteRow[];
  activity: Read<unknown>;
  showEarlier: (() => void) | undefined;
}

export function useSiteTab(site: Site, tab: SiteTab, search: string): SiteTabContent {
  const { id } = site;
  const counted = useRollups();
  const { sort } = useListing('devices');
  const alerted = useEstate('alerts', 'devices');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const activity = useRead(listActivity, tab === 'activity' ? { params: { id }, query: { limit } } : null, {
    cache: `activity/${id}`,
  });
  const resolved = useRead(listAlerts, tab === 'alerts' ? { query: { site_id: id, state: 'resolved', limit } } : null, {
    cache: `resolved/${id}`,
  });
  useSiteChanges(id, activity.reload);

  const byName = useMemo(() => sort(rollups.site(id).devices), [sort, id]);
  const rows = useMemo((): SiteRow[] => {
    if (tab === 'today') return [];
    if (tab === 'devices') return deviceRows(site, byName, search, counted);
    if (tab === 'alerts') return alertRows(site, alerted, resolved.data?.items);
    return (activity.data?.items ?? []).map((entry) => ({ type: 'activity', id: entry.id, entry }));
  }, [tab, site, byName, search, counted, alerted, resolved.data, activity.data]);
  const hasEarlier = !!(activity.data ?? resolved.data)?.next_cursor && limit < MAX_PAGE_SIZE;
  return { rows, activity, showEarlier: hasEarlier ? () => setLimit(Math.min(2 * limit, MAX_PAGE_SIZE)) : undefined };
}
