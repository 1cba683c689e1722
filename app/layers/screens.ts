import type { ScreenList } from '../navigation/screenList';

export const layerScreens: ScreenList = {};
