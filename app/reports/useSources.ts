import type { Option } from '@/components/ui/Choices';
import { listDashboards, listGraphs } from '@/domain/dashboards/calls';
import type { ViewKind } from '@/domain/dashboards/schemas';
import { sortByName } from '@/domain/search';
import { useSavedList } from '@/hooks/useSavedList';

type Source = Option<string> & { kind: ViewKind };

/** The dashboards and graphs that a report can be built from. Undefined until one of the lists has loaded. */
export function useSources(): Source[] | undefined {
  const dashboards = useSavedList(listDashboards).data;
  const graphs = useSavedList(listGraphs).data;
  const optionsOf = (
    views: { id: string; name: string }[] = [],
    appearance: Omit<Source, 'value' | 'label'>,
  ): Source[] => sortByName(views).map(({ id, name }) => ({ value: id, label: name, ...appearance }));
  return (
    (dashboards ?? graphs) && [
      ...optionsOf(dashboards, { kind: 'dashboard', detail: 'Dashboard', icon: 'view-dashboard' }),
      ...optionsOf(graphs, { kind: 'graph', detail: 'Graph', icon: 'chart-line' }),
    ]
  );
}
