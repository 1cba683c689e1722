import { deferred } from '../navigation/deferred';
import type { ScreenList } from '../navigation/screenList';

export const importScreens: ScreenList = {
  Import: { component: deferred('ImportScreen'), path: 'import', role: 'admin' },
  ImportReadings: { component: deferred('ImportReadingsScreen'), path: 'import/readings', role: 'admin' },
};
