import { deferred } from '../navigation/deferred';
import type { ScreenList } from '../navigation/screenList';

declare module '@/constants/screens' {
  interface ScreenParams {
    Ntfy: undefined;
  }
}

export const alertScreens: ScreenList = {
  Alerts: { component: deferred('AlertsScreen'), path: '' },
  Ntfy: { component: deferred('NtfyScreen'), path: 'ntfy' },
  RuleEditor: { component: deferred('RuleEditorScreen'), path: 'rule/:deviceId', role: 'operator' },
  UnheardRules: { component: deferred('UnheardRulesScreen'), path: 'unheard-rules', role: 'operator' },
};
