import type { ScreenList } from '../navigation/screenList';
import { AlertsScreen } from './AlertsScreen';
import { RuleEditorScreen } from './RuleEditorScreen';
import { UnheardRulesScreen } from './UnheardRulesScreen';

export const alertScreens: ScreenList = {
  Alerts: { component: AlertsScreen, path: '' },
  RuleEditor: { component: RuleEditorScreen, path: 'rule/:deviceId', role: 'operator' },
  UnheardRules: { component: UnheardRulesScreen, path: 'unheard-rules', role: 'operator' },
};
