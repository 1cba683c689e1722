import { useState, type ReactNode } from 'react';

import { MissingScreen, ReadView } from '@/components/ReadView';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useHasRole } from '@/hooks/useSession';

import { RuleForm } from './RuleForm';
import { useDeviceRules } from './useDeviceRules';

export function RuleEditorScreen({ route: { params } }: ScreenProps<'RuleEditor'>): ReactNode {
  const mayEdit = useHasRole('operator');
  const device = useEntity('devices', params.deviceId);
  const rules = useDeviceRules(params.deviceId);
  const current = rules.data?.find(({ id }) => id === params.id);
  // A queued delete hides the rule at once, and the form has to stay to show a refusal.
  const [first, setFirst] = useState(current);
  if (current && current.id !== first?.id) setFirst(current);
  const rule = current ?? (first?.id === params.id ? first : undefined);
  if (!device) return <MissingScreen thing="Device" />;
  if (!mayEdit) {
    return (
      <Screen title="Alert rule">
        <EmptyState
          icon="lock-outline"
          title="Rules are read-only for you"
          text="Ask an operator or admin to change them."
        />
      </Screen>
    );
  }
  if (rule || !params.id) return <RuleForm key={params.id} device={device} rule={rule} />;
  if (rules.data) return <MissingScreen thing="Rule" />;
  return (
    <Screen title="Alert rule">
      <ReadView read={rules}>{() => null}</ReadView>
    </Screen>
  );
}
