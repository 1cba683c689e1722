import type { ScreenList } from '../navigation/screenList';
import { AlertsScreen } from './AlertsScreen';
import { NtfyScreen } from './NtfyScreen';
import { RuleEditorScreen } from './RuleEditorScreen';
import { UnheardRulesScreen } from './UnheardRulesScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    Ntfy: undefined;
  }
}

export const alertScreens: ScreenList = {
  Alerts: { component: AlertsScreen, path: '' },
  Ntfy: { component: NtfyScreen, path: 'ntfy' },
  RuleEditor: { component: RuleEditorScreen, path: 'rule/:deviceId', role: 'operator' },
  UnheardRules: { component: UnheardRulesScreen, path: 'unheard-rules', role: 'operator' },
};
