import type { ReactNode } from 'react';

import { SharedWithYouScreen } from '@/components/NotAllowedScreen';
import { MissingScreen, ReadView } from '@/components/ReadView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';

import { RuleForm } from './RuleForm';
import { useDeviceRules } from './useDeviceRules';

export function RuleEditorScreen({ route: { params } }: ScreenProps<'RuleEditor'>): ReactNode {
  const device = useEntity('devices', params.deviceId);
  const site = useEntity('sites', device?.site_id);
  const rules = useDeviceRules(params.deviceId);
  const rule = rules.data?.find(({ id }) => id === params.id);
  if (!device) return <MissingScreen thing="Device" />;
  if (site?.shared_by) return <SharedWithYouScreen sharedBy={site.shared_by} />;
  if (rule || !params.id) return <RuleForm key={params.id} device={device} rule={rule} />;
  if (rules.data) return <MissingScreen thing="Rule" />;
  return (
    <Screen title="Alert rule">
      <ReadView read={rules}>{() => null}</ReadView>
    </Screen>
  );
}
