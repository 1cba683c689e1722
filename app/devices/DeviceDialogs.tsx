import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useStore';
import { failureOf } from '@/store/server/http';
import { toastShown } from '@/store/toasts/slice';
import { issueKey } from '@/store/writes/deviceKeys';
import { removeDevice, saveAsTemplate } from '@/store/writes/devices';

interface DeviceDialogProps {
  device: DeviceProfile;
  onClose(): void;
}

export function NewKeyDialog({ device, onIssued, onClose }: DeviceDialogProps & { onIssued(): void }): ReactNode {
  return (
    <ConfirmDialog
      danger
      title="Issue a new key?"
      message={`The old key stops working at once, and ${device.name} is refused until you give it the new one.`}
      confirmLabel="Issue new key"
      onConfirm={() => issueKey(device.id).then(onIssued)}
      onClose={onClose}
    />
  );
}

export function SaveTemplateDialog({ device, onClose }: DeviceDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const [name, setName] = useState('');
  async function save(): Promise<void> {
    await saveAsTemplate(device, name);
    dispatch(toastShown('The template is offered when you add a device.'));
  }
  return (
    <ConfirmDialog
      title="Save as a template"
      message="New devices can then start with this one's type, interval, channels and alert rules."
      confirmLabel="Save template"
      disabled={!name.trim()}
      onConfirm={save}
      onClose={onClose}
    >
      <TextField autoFocus label="Template name" value={name} onChangeText={setName} />
    </ConfirmDialog>
  );
}

export function DeleteDeviceDialog({ device, onClose }: DeviceDialogProps): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  // The device leaves the screen as soon as the write is queued, taking this dialog along, so a refusal is a toast.
  function remove(): void {
    navigation.goBack();
    removeDevice(device).catch((error: unknown) => dispatch(toastShown(failureOf(error).message, 'alarm')));
  }
  return (
    <ConfirmDialog
      danger
      title={`Delete ${device.name}?`}
      message="Its readings, rules and alerts are deleted for good. To keep its history, archive it instead."
      confirmLabel="Delete device"
      disabled={typed.trim() !== device.name}
      onConfirm={remove}
      onClose={onClose}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label="Type the device's name to confirm"
        value={typed}
        onChangeText={setTyped}
      />
    </ConfirmDialog>
  );
}
