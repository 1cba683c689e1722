import { useState, type ReactNode } from 'react';

import { KeySheet, type KeyRow } from '@/components/KeySheet';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { renewKeys } from '@/domain/devices/calls';
import { useAction } from '@/hooks/useAction';
import { useEstate } from '@/hooks/useEstate';
import { failureOf } from '@/store/server/http';
import { request } from '@/store/server/request';

import { nameOf, type ChangeProps } from './ChangeDialogs';

export function NewKeysDialog({ devices, onChanged, onClose }: ChangeProps): ReactNode {
  const { sites } = useEstate('sites');
  const [rows, setRows] = useState<KeyRow[]>();
  const [saved, setSaved] = useState(false);
  const [problem, setProblem] = useState<string>();

  const [issue, issuing] = useAction(async () => {
    try {
      const answer = await request(renewKeys, { body: { ids: devices.map(({ id }) => id) } });
      const keys = new Map(answer.keys?.map(({ id, key }) => [id, key]));
      setRows(
        devices.map((device) => ({
          ...device,
          site: sites.get(device.site_id)?.name ?? '',
          key: keys.get(device.id) ?? '',
        })),
      );
      setProblem(undefined);
    } catch (error) {
      setProblem(failureOf(error).message);
    }
  });

  function close(): void {
    if (issuing) return;
    if (rows && !saved && !problem) return setProblem('The keys are not saved yet. Close again to lose them.');
    if (rows) onChanged?.();
    onClose();
  }

  const question = (
    <>
      <Button fill kind="secondary" label="Cancel" onPress={close} />
      <Button fill kind="danger" label="Issue new keys" busy={issuing} onPress={issue} />
    </>
  );
  return (
    <Dialog
      title={`New keys for ${nameOf(devices)}`}
      shownOnce={!!rows}
      onClose={close}
      footer={rows ? saved && <Button fill label="Done" onPress={close} /> : question}
    >
      {rows ? (
        <KeySheet rows={rows} onSaved={() => (setSaved(true), setProblem(undefined))} />
      ) : (
        <Text>The old keys stop working at once. Each device is refused until you give it its new key.</Text>
      )}
      {!!problem && <Notice tone="alarm" text={problem} />}
    </Dialog>
  );
}
