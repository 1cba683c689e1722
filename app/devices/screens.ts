import type { ScreenList } from '../navigation/screenList';
import { CalculationEditorScreen } from './calculations/CalculationEditorScreen';
import { DeviceDetailScreen } from './DeviceDetailScreen';
import { DeviceEditorScreen } from './DeviceEditorScreen';
import { DeviceKeyScreen } from './DeviceKeyScreen';
import { MatchFieldsScreen } from './MatchFieldsScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    CalculationEditor: { id: string; channel?: string; type?: string };
    DeviceKey: { id: string };
    MatchFields: { id: string };
  }
}

export const deviceScreens: ScreenList = {
  DeviceDetail: { component: DeviceDetailScreen, path: 'device/:id' },
  DeviceKey: { component: DeviceKeyScreen, path: 'device/:id/connect' },
  MatchFields: { component: MatchFieldsScreen, path: 'device/:id/fields', role: 'admin' },
  CalculationEditor: { component: CalculationEditorScreen, path: 'device/:id/calculation', role: 'admin' },
  DeviceEditor: { component: DeviceEditorScreen, path: 'edit-device', role: 'admin' },
};
