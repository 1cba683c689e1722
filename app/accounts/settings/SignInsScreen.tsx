import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ReadView } from '@/components/ReadView';
import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { deleteSignIn, listSignIns } from '@/domain/accounts/calls';
import type { SignIn } from '@/domain/accounts/schemas';
import { formatClock } from '@/domain/clockText';
import { MAX_PAGE_SIZE } from '@/domain/fields';
import { formatAge } from '@/domain/measures/format';
import { DAY } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { request } from '@/store/server/request';

function SignInRow({ signIn, onEnd }: { signIn: SignIn; onEnd?(): void }): ReactNode {
  const now = useNow();
  const idle = now - Date.parse(signIn.last_used_at);
  const facts = [
    `Since ${formatClock(signIn.created_at, now)}`,
    !signIn.current && (idle < DAY ? 'Used in the last day' : `Last used ${formatAge(idle)} ago`),
    signIn.gets_push && 'Gets push alerts',
  ];
  return (
    <ListRow
      icon={signIn.mobile ? 'cellphone' : 'monitor'}
      title={signIn.client}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={
        onEnd && <IconButton icon="logout" colour="alarm" label={`Sign out ${signIn.client}`} onPress={onEnd} />
      }
    />
  );
}

function SignInList({ signIns }: { signIns: SignIn[] }): ReactNode {
  const [ending, setEnding] = useState<SignIn>();
  const [[current], others] = partition(signIns, (signIn) => signIn.current);
  return (
    <>
      <SectionHeader title="Here" />
      <Card flush>{current && <SignInRow signIn={current} />}</Card>
      <SectionHeader title="Elsewhere" />
      {others.length > 0 ? (
        <Card flush>
          {others.map((signIn) => (
            <SignInRow key={signIn.id} signIn={signIn} onEnd={() => setEnding(signIn)} />
          ))}
        </Card>
      ) : (
        <Text colour="muted">You are signed in nowhere else.</Text>
      )}
      {ending && (
        <ConfirmDialog
          danger
          title={`Sign out ${ending.client}?`}
          message="It loses access and gets no more push alerts. If someone else knows your password, change that too."
          confirmLabel="Sign it out"
          onConfirm={() => request(deleteSignIn, { params: { id: ending.id } })}
          onClose={() => setEnding(undefined)}
        />
      )}
    </>
  );
}

export function SignInsScreen(): ReactNode {
  const read = useRead(listSignIns, { query: { limit: MAX_PAGE_SIZE } });
  return (
    <Screen title="Sign-ins">
      <ReadView read={read}>{({ items }) => <SignInList signIns={items} />}</ReadView>
    </Screen>
  );
}
