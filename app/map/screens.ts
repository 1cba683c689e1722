import type { ScreenList } from '../navigation/screenList';
import { MapScreen } from './MapScreen';

export const mapScreens: ScreenList = { Map: { component: MapScreen, path: '' } };
