import { upperFirst } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { RecipientFields } from '@/components/rules/RecipientFields';
import { useDefaultPolicy } from '@/components/rules/useDefaultPolicy';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { MultiSelect } from '@/components/ui/Select';
import { SEVERITIES, type NotificationPolicy, type Severity } from '@/domain/alerts/schemas';
import { saveDeviceRecipients } from '@/store/writes/fleet';

import { nameOf, type ChangeProps } from '../ChangeDialogs';

const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({ value, label: upperFirst(value) }));

export function RecipientsDialog({ devices, onChanged, onClose }: ChangeProps): ReactNode {
  const usualPolicy = useDefaultPolicy();
  const [policy = usualPolicy, setPolicy] = useState<NotificationPolicy>();
  const [severities, setSeverities] = useState<Severity[]>([...SEVERITIES]);
  const ids = devices.map(({ id }) => id);
  return (
    <ConfirmDialog
      title={`Who is told about ${nameOf(devices)}`}
      confirmLabel="Save"
      disabled={severities.length === 0}
      onConfirm={() => saveDeviceRecipients(ids, severities, policy).then(onChanged)}
      onClose={onClose}
    >
      <MultiSelect
        label="For rules that are"
        hint="This replaces their people, ways, repeat and escalation. A group’s rules are changed in the group."
        options={SEVERITY_OPTIONS}
        value={severities}
        onChange={setSeverities}
      />
      <RecipientFields value={policy} onChange={setPolicy} />
    </ConfirmDialog>
  );
}
