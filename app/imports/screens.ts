import type { ScreenList } from '../navigation/screenList';
import { ImportScreen } from './ImportScreen';

export const importScreens: ScreenList = { Import: { component: ImportScreen, path: 'import', role: 'admin' } };
