import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/States';
import { midSentence } from '@/domain/alerts/describe';
import { openQuestions } from '@/domain/devices/questions';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';

/** Shown to admins until they have said which of the fields that arrived feed the device's waiting channels. */
export function MatchFieldsNotice({ device }: { device: DeviceProfile }): ReactNode {
  const navigation = useAppNavigation();
  const questions = openQuestions(device.channels, useEntity('states', device.id)?.times ?? []);
  if (!useMayManage(device) || questions.length === 0) return null;
  const names = questions.map(({ channel }) => midSentence(channel.label)).join(', ');
  return (
    <Notice tone="warning" text={`Readings are arriving under other names. Still to match: ${names}.`}>
      <Button
        kind="secondary"
        icon="swap-horizontal"
        label="Match the fields"
        onPress={() => navigation.navigate('MatchFields', { id: device.id })}
      />
    </Notice>
  );
}
