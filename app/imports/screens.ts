import type { ScreenList } from '../navigation/screenList';

export const importScreens: ScreenList = {};
