import type { IconName } from '@/components/ui/Icon';
import type { TabName } from '@/constants/screens';

import { accountScreens } from '../accounts/screens';
import { alertScreens } from '../alerts/screens';
import { dashboardScreens } from '../dashboards/screens';
import { deviceScreens } from '../devices/screens';
import { importScreens } from '../imports/screens';
import { integrationScreens } from '../integrations/screens';
import { layerScreens } from '../layers/screens';
import { mapScreens } from '../map/screens';
import { memberScreens } from '../members/screens';
import { reportScreens } from '../reports/screens';
import { siteScreens } from '../sites/screens';
import { deferred } from './deferred';
import type { ScreenList } from './screenList';

export const TABS: { name: TabName; icon: IconName }[] = [
  { name: 'Map', icon: 'map' },
  { name: 'Sites', icon: 'file-tree' },
  { name: 'Dashboards', icon: 'chart-line' },
  { name: 'Alerts', icon: 'bell' },
  { name: 'More', icon: 'dots-horizontal' },
];

const SCREENS: ScreenList = {
  ...mapScreens,
  ...layerScreens,
  ...siteScreens,
  ...deviceScreens,
  ...importScreens,
  ...alertScreens,
  ...dashboardScreens,
  ...reportScreens,
  ...memberScreens,
  ...integrationScreens,
  ...accountScreens,
  More: { component: deferred('MoreScreen'), path: '' },
};

/** Every tab can open every screen but the first of another tab, so the tab bar stays in sight and Back stays in the tab. */
export function screensOf(tab: TabName): ScreenList {
  return Object.fromEntries(
    Object.entries(SCREENS).filter(([name]) => name === tab || !TABS.some((other) => other.name === name)),
  );
}
