import type { ScreenList } from '../navigation/screenList';
import { IntegrationsScreen } from './IntegrationsScreen';
import { MqttSourceEditorScreen } from './MqttSourceEditorScreen';
import { MqttSourceScreen } from './MqttSourceScreen';
import { WebhookEditorScreen } from './WebhookEditorScreen';
import { WebhookScreen } from './WebhookScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    MqttSource: { id: string };
    MqttSourceEditor: { id?: string } | undefined;
    Webhook: { id: string };
    WebhookEditor: { id?: string } | undefined;
  }
}

export const integrationScreens: ScreenList = {
  Integrations: { component: IntegrationsScreen, path: 'integrations', role: 'admin' },
  MqttSource: { component: MqttSourceScreen, path: 'mqtt-source/:id', role: 'admin' },
  MqttSourceEditor: { component: MqttSourceEditorScreen, path: 'edit-mqtt-source', role: 'admin' },
  Webhook: { component: WebhookScreen, path: 'webhook/:id', role: 'admin' },
  WebhookEditor: { component: WebhookEditorScreen, path: 'edit-webhook', role: 'admin' },
};
