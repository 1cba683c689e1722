import { deferred } from '../navigation/deferred';
import type { ScreenList } from '../navigation/screenList';

declare module '@/constants/screens' {
  interface ScreenParams {
    MqttSource: { id: string };
    MqttSourceEditor: { id?: string } | undefined;
    Webhook: { id: string };
    WebhookEditor: { id?: string } | undefined;
  }
}

export const integrationScreens: ScreenList = {
  Integrations: { component: deferred('IntegrationsScreen'), path: 'integrations', role: 'admin' },
  MqttSource: { component: deferred('MqttSourceScreen'), path: 'mqtt-source/:id', role: 'admin' },
  MqttSourceEditor: { component: deferred('MqttSourceEditorScreen'), path: 'edit-mqtt-source', role: 'admin' },
  Webhook: { component: deferred('WebhookScreen'), path: 'webhook/:id', role: 'admin' },
  WebhookEditor: { component: deferred('WebhookEditorScreen'), path: 'edit-webhook', role: 'admin' },
};
