import type { ScreenList } from '../navigation/screenList';

export const integrationScreens: ScreenList = {};
