import type { ScreenList } from '../navigation/screenList';
import { ImportScreen } from './ImportScreen';
import { ImportReadingsScreen } from './readings/ImportReadingsScreen';

export const importScreens: ScreenList = {
  Import: { component: ImportScreen, path: 'import', role: 'admin' },
  ImportReadings: { component: ImportReadingsScreen, path: 'import/readings', role: 'admin' },
};
