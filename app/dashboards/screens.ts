import type { ScreenList } from '../navigation/screenList';
import { DashboardsScreen } from './DashboardsScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    /** `deviceIds` are those of the graph, separated by commas. */
    EventEditor: { id?: string; deviceIds?: string; at?: string } | undefined;
  }
}

export const dashboardScreens: ScreenList = { Dashboards: { component: DashboardsScreen, path: '' } };
