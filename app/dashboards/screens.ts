import type { ScreenList } from '../navigation/screenList';
import { DashboardsScreen } from './DashboardsScreen';

export const dashboardScreens: ScreenList = { Dashboards: { component: DashboardsScreen, path: '' } };
