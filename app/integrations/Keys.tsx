import { upperFirst } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { FormText } from '@/components/form/Fields';
import { ReadView } from '@/components/ReadView';
import { SecretBox } from '@/components/SecretBox';
import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmDialog, Dialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/domain/clockText';
import type { KeyCalls, NamedKey } from '@/domain/integrations/keys';
import { useAppForm } from '@/hooks/useAppForm';
import { useSavedList } from '@/hooks/useSavedList';
import type { MaybePending } from '@/hooks/useWithQueued';
import { submitRemoval } from '@/store/queue/listed';
import { serverNow } from '@/store/server/clock';
import { request } from '@/store/server/request';

import { Submit } from '../accounts/fields';

function NewKeyDialog({ calls, onClose }: { calls: KeyCalls; onClose(): void }): ReactNode {
  const [secret, setSecret] = useState<string>();
  const form = useAppForm(calls.create.body, { name: '' }, async (body) =>
    setSecret((await request(calls.create, { body }))[calls.secretField]),
  );
  return (
    <Dialog
      title={`Add ${calls.noun}`}
      shownOnce={!!secret}
      onClose={onClose}
      footer={secret ? <Button fill label="Done" onPress={onClose} /> : undefined}
    >
      {secret ? (
        <SecretBox label={upperFirst(calls.noun)} value={secret} />
      ) : (
        <>
          <FormText form={form} name="name" label="Name" hint="What will use it" onSubmitEditing={form.submit} />
          <Submit form={form} label="Create" />
        </>
      )}
    </Dialog>
  );
}

export function NewKeyButton({ calls }: { calls: KeyCalls }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon="key-plus" label={`Add ${calls.noun}`} onPress={() => setOpen(true)} />
      {open && <NewKeyDialog calls={calls} onClose={() => setOpen(false)} />}
    </>
  );
}

export function KeyList({ calls, title, emptyText }: { calls: KeyCalls; title: string; emptyText: string }): ReactNode {
  const read = useSavedList<NamedKey>(calls.list);
  const [revoking, setRevoking] = useState<NamedKey>();

  const row = (key: MaybePending<NamedKey>): ReactNode => (
    <ListRow
      key={key.id}
      icon="key"
      title={key.name}
      detail={
        key.pending
          ? 'Removal pending: it works until the connection returns'
          : `Made ${formatClock(key.created_at, serverNow())}`
      }
      trailing={
        <IconButton
          icon="delete-outline"
          colour="muted"
          label={`Revoke ${key.name}`}
          disabled={!!key.pending}
          onPress={() => setRevoking(key)}
        />
      }
    />
  );
  return (
    <>
      <SectionHeader title={title} detail={read.data?.length.toString()} />
      <ReadView read={read}>
        {(keys) =>
          keys.length > 0 ? (
            <Card flush>{keys.map(row)}</Card>
          ) : (
            <Text variant="small" colour="muted">
              {emptyText}
            </Text>
          )
        }
      </ReadView>
      {revoking && (
        <ConfirmDialog
          danger
          title={`Revoke ${revoking.name}?`}
          message={`Whatever uses this ${calls.noun} is refused from then on.`}
          confirmLabel="Revoke"
          onConfirm={() => submitRemoval(calls.revoke, revoking.id, `Revoke ${revoking.name}`)}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </>
  );
}
