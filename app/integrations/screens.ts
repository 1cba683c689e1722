import type { ScreenList } from '../navigation/screenList';
import { IntegrationsScreen } from './IntegrationsScreen';
import { WebhookEditorScreen } from './WebhookEditorScreen';
import { WebhookScreen } from './WebhookScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    Webhook: { id: string };
    WebhookEditor: { id?: string } | undefined;
  }
}

export const integrationScreens: ScreenList = {
  Integrations: { component: IntegrationsScreen, path: 'integrations', role: 'admin' },
  Webhook: { component: WebhookScreen, path: 'webhook/:id', role: 'admin' },
  WebhookEditor: { component: WebhookEditorScreen, path: 'edit-webhook', role: 'admin' },
};
