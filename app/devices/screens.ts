import type { ScreenList } from '../navigation/screenList';
import { DeviceDetailScreen } from './DeviceDetailScreen';
import { DeviceEditorScreen } from './DeviceEditorScreen';
import { DeviceKeyScreen } from './DeviceKeyScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    DeviceKey: { id: string };
  }
}

export const deviceScreens: ScreenList = {
  DeviceDetail: { component: DeviceDetailScreen, path: 'device/:id' },
  DeviceKey: { component: DeviceKeyScreen, path: 'device/:id/connect' },
  DeviceEditor: { component: DeviceEditorScreen, path: 'edit-device', role: 'admin' },
};
