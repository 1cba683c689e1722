import { deferred } from '../navigation/deferred';
import type { ScreenList } from '../navigation/screenList';

declare module '@/constants/screens' {
  interface ScreenParams {
    CalculationEditor: { id: string; channel?: string; type?: string };
    DeviceKey: { id: string };
    MatchFields: { id: string };
  }
}

export const deviceScreens: ScreenList = {
  DeviceDetail: { component: deferred('DeviceDetailScreen'), path: 'device/:id' },
  DeviceKey: { component: deferred('DeviceKeyScreen'), path: 'device/:id/connect' },
  MatchFields: { component: deferred('MatchFieldsScreen'), path: 'device/:id/fields', role: 'admin' },
  CalculationEditor: { component: deferred('CalculationEditorScreen'), path: 'device/:id/calculation', role: 'admin' },
  DeviceEditor: { component: deferred('DeviceEditorScreen'), path: 'edit-device', role: 'admin' },
};
