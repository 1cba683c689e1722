import type { ScreenList } from '../navigation/screenList';

export const memberScreens: ScreenList = {};
