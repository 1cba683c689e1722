import type { ScreenList } from '../navigation/screenList';

export const deviceScreens: ScreenList = {};
