import type { ReactNode } from 'react';

import { ReadView } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { Card, Column } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useHasRole, useMembership } from '@/hooks/useSession';

import { RuleEntry } from './RuleEntry';
import { useDeviceRules } from './useDeviceRules';

function OwnRules({ deviceId }: { deviceId: string }): ReactNode {
  const navigation = useAppNavigation();
  const mayEdit = useHasRole('operator');
  const read = useDeviceRules(deviceId);
  const add = (
    <Button kind="quiet" icon="plus" label="Add rule" onPress={() => navigation.navigate('RuleEditor', { deviceId })} />
  );
  return (
    <Column gap="s">
      <SectionHeader title="Alert rules" action={mayEdit && add} />
      <ReadView read={read}>
        {(rules) =>
          rules.length > 0 ? (
            rules.map((rule) => <RuleEntry key={rule.id} rule={rule} />)
          ) : (
            <Card>
              <Text variant="small" colour="muted">
                No rule watches this device.{mayEdit && ' Add one to be told when something is wrong.'}
              </Text>
            </Card>
          )
        }
      </ReadView>
    </Column>
  );
}

/** The rules section of Device Detail. A device that another organisation shares has none to show. */
export function DeviceRules({ deviceId }: { deviceId: string }): ReactNode {
  const site = useEntity('sites', useEntity('devices', deviceId)?.site_id);
  return useMembership()?.org_id === site?.org_id && <OwnRules deviceId={deviceId} />;
}
