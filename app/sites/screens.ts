import type { ScreenList } from '../navigation/screenList';
import { SitesScreen } from './SitesScreen';

export const siteScreens: ScreenList = { Sites: { component: SitesScreen, path: '' } };
