import type { ScreenList } from '../navigation/screenList';

export const reportScreens: ScreenList = {};
