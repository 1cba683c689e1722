import { useState, type ReactNode } from 'react';

import type { Alert } from '@/domain/alerts/schemas';
import { resolveWarning } from '@/domain/alerts/standing';
import { formatClock } from '@/domain/clockText';
import { formatInterval } from '@/domain/measures/format';
import { SECOND } from '@/domain/time';
import { useAction } from '@/hooks/useAction';
import { useEntity } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { resolve, snooze } from '@/store/writes/alerts';

import { ActionsDialog, ConfirmDialog, type MenuAction } from '../ui/Dialog';
import { Notice } from '../ui/States';
import { TextField } from '../ui/TextField';
import { DeliveriesDialog } from './DeliveriesDialog';

const SNOOZE_SECONDS = [15 * 60, 3600, 4 * 3600, 24 * 3600];

export interface AlertDialogRequest {
  alert: Alert;
  dialog: 'more' | 'snooze' | 'resolve' | 'deliveries';
}

interface DialogProps {
  alert: Alert;
  onClose(): void;
}

function SnoozeDialog({ alert, onClose }: DialogProps): ReactNode {
  const now = useNow();
  const [snoozeFor] = useAction((seconds: number) => snooze(alert, seconds));
  const actions = SNOOZE_SECONDS.map((seconds): MenuAction => ({
    label: formatInterval(seconds),
    detail: `Quiet until ${formatClock(now + seconds * SECOND, now)}`,
    icon: 'bell-sleep',
    onPress: () => snoozeFor(seconds),
  }));
  return <ActionsDialog title={`Snooze ${alert.name}`} actions={actions} onClose={onClose} />;
}

function ResolveDialog({ alert, onClose }: DialogProps): ReactNode {
  const [note, setNote] = useState('');
  const warning = resolveWarning(alert, useEntity('states', alert.device_id));
  return (
    <ConfirmDialog
      title={`Resolve ${alert.name}`}
      confirmLabel="Resolve"
      onConfirm={() => resolve(alert, note.trim())}
      onClose={onClose}
    >
      {!!warning && <Notice tone="warning" text={warning} />}
      <TextField
        label="Note"
        hint="Optional: what was found or done."
        multiline
        maxLength={500}
        value={note}
        onChangeText={setNote}
      />
    </ConfirmDialog>
  );
}

export function AlertDialog({
  alert,
  dialog,
  onChange,
}: AlertDialogRequest & { onChange(request: AlertDialogRequest | undefined): void }): ReactNode {
  const onClose = (): void => onChange(undefined);
  if (dialog === 'snooze') return <SnoozeDialog alert={alert} onClose={onClose} />;
  if (dialog === 'resolve') return <ResolveDialog alert={alert} onClose={onClose} />;
  if (dialog === 'deliveries') return <DeliveriesDialog alertId={alert.id} onClose={onClose} />;
  const actions: MenuAction[] = [
    {
      label: 'Resolve',
      detail: 'Close it, with a note',
      icon: 'check-circle-outline',
      onPress: () => onChange({ alert, dialog: 'resolve' }),
    },
    {
      label: 'Deliveries',
      detail: 'Who was told, and how',
      icon: 'send-check-outline',
      onPress: () => onChange({ alert, dialog: 'deliveries' }),
    },
  ];
  return <ActionsDialog title={alert.name} actions={actions} onClose={onClose} />;
}
