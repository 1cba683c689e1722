import { deferred } from '../navigation/deferred';
import type { ScreenList } from '../navigation/screenList';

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
  Dashboards: { component: deferred('DashboardsScreen'), path: '' },
  Dashboard: { component: deferred('DashboardScreen'), path: 'dashboard/:id' },
  DashboardEditor: { component: deferred('DashboardEditorScreen'), path: 'edit-dashboard', role: 'operator' },
  WidgetEditor: { component: deferred('WidgetEditorScreen'), path: 'edit-widget/:dashboardId', role: 'operator' },
  Graph: { component: deferred('GraphScreen'), path: 'graph/:id' },
  GraphEditor: { component: deferred('GraphEditorScreen'), path: 'edit-graph', role: 'operator' },
  EventEditor: { component: deferred('EventEditorScreen'), path: 'event', role: 'operator' },
  Compare: { component: deferred('CompareScreen'), path: 'compare' },
};
