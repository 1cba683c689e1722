import type { ScreenList } from '../navigation/screenList';
import { AlertsScreen } from './AlertsScreen';

export const alertScreens: ScreenList = { Alerts: { component: AlertsScreen, path: '' } };
