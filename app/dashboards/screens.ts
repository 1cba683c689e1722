import type { ScreenList } from '../navigation/screenList';
import { CompareScreen } from './CompareScreen';
import { DashboardEditorScreen } from './DashboardEditorScreen';
import { DashboardScreen } from './DashboardScreen';
import { DashboardsScreen } from './DashboardsScreen';
import { EventEditorScreen } from './EventEditorScreen';
import { GraphEditorScreen } from './GraphEditorScreen';
import { GraphScreen } from './GraphScreen';
import { WidgetEditorScreen } from './WidgetEditorScreen';

// Lists of ids are separated by commas.
declare module '@/constants/screens' {
  interface ScreenParams {
    Dashboard: { id: string };
    DashboardEditor: { id?: string } | undefined;
    WidgetEditor: { dashboardId: string; id?: string };
    Graph: { id: string };
    GraphEditor:
      { id?: string; name?: string; channelIds?: string; range?: string; from?: string; to?: string } | undefined;
    EventEditor: { id?: string; deviceIds?: string; at?: string; until?: string } | undefined;
  }
}

export const dashboardScreens: ScreenList = {
  Dashboards: { component: DashboardsScreen, path: '' },
  Dashboard: { component: DashboardScreen, path: 'dashboard/:id' },
  DashboardEditor: { component: DashboardEditorScreen, path: 'edit-dashboard', role: 'operator' },
  WidgetEditor: { component: WidgetEditorScreen, path: 'edit-widget/:dashboardId', role: 'operator' },
  Graph: { component: GraphScreen, path: 'graph/:id' },
  GraphEditor: { component: GraphEditorScreen, path: 'edit-graph', role: 'operator' },
  EventEditor: { component: EventEditorScreen, path: 'event', role: 'operator' },
  Compare: { component: CompareScreen, path: 'compare' },
};
