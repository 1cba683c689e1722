import { useState, type ReactNode } from 'react';

import { OrgHeader } from '@/components/OrgHeader';
import { SavedList } from '@/components/SavedList';
import { FloatingButton } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { listDashboards, listGraphs } from '@/domain/dashboards/calls';
import { VIEW_KINDS, VISIBILITIES, type Dashboard, type SavedGraph, type ViewKind } from '@/domain/dashboards/schemas';
import { countOf } from '@/domain/measures/format';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useHasRole } from '@/hooks/useSession';
import type { MaybePending } from '@/hooks/useWithQueued';

const LISTS = {
  dashboard: {
    label: 'Dashboards',
    icon: 'view-dashboard',
    call: listDashboards,
    screen: 'Dashboard',
    editor: 'DashboardEditor',
    invitation: 'Make one to put graphs, values and statuses from any of your sites on one page.',
  },
  graph: {
    label: 'Graphs',
    icon: 'chart-line',
    call: listGraphs,
    screen: 'Graph',
    editor: 'GraphEditor',
    invitation: 'Make one to compare channels from any devices over time.',
  },
} as const;

function describe(view: MaybePending<Dashboard | SavedGraph>): string {
  const size = 'widgets' in view ? countOf(view.widgets.length, 'widget') : countOf(view.channel_ids.length, 'channel');
  return [size, VISIBILITIES[view.visibility].label, view.pending].filter(Boolean).join(' · ');
}

export function DashboardsScreen({ navigation }: ScreenProps<'Dashboards'>): ReactNode {
  const [kind, setKind] = useState<ViewKind>('dashboard');
  const mayEdit = useHasRole('operator');
  const { icon, call, screen, editor, invitation } = LISTS[kind];
  const emptyText = mayEdit ? invitation : 'Those that your team shares with the organisation appear here.';
  return (
    <Screen
      title="Dashboards"
      header={<OrgHeader />}
      holdsList
      floating={mayEdit && <FloatingButton label={`Add ${kind}`} onPress={() => navigation.navigate(editor)} />}
    >
      <Segmented<ViewKind>
        label="List"
        options={VIEW_KINDS.map((value) => ({ value, label: LISTS[value].label }))}
        value={kind}
        onChange={setKind}
      />
      <SavedList<Dashboard | SavedGraph>
        key={kind}
        call={call}
        empty={<EmptyState icon={icon} title={`No ${kind}s yet`} text={emptyText} />}
      >
        {(view) => (
          <ListRow
            icon={icon}
            title={view.name}
            detail={describe(view)}
            onPress={() => navigation.navigate(screen, { id: view.id })}
          />
        )}
      </SavedList>
    </Screen>
  );
}
