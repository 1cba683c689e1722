import type { ReactNode } from 'react';

import type { Call } from '@/domain/call';
import { useRead } from '@/hooks/useRead';
import { useSavedList, type ListCall } from '@/hooks/useSavedList';
import type { MaybePending } from '@/hooks/useWithQueued';

import { ReadView } from './ReadView';
import { Screen } from './ui/Screen';
import { Loading } from './ui/States';

export interface SavedKind<Item> {
  title: string;
  list: ListCall<Item>;
  get: Call;
}

/** The list may only be behind, so the server is asked whether the thing is really gone. */
function NotListed<Item>({ kind, id }: { kind: SavedKind<Item>; id: string }): ReactNode {
  return (
    <Screen title={kind.title}>
      <ReadView read={useRead(kind.get, { params: { id } })}>{() => <Loading />}</ReadView>
    </Screen>
  );
}

interface WithSavedProps<Item> {
  kind: SavedKind<Item>;
  id: string;
  children(item: MaybePending<Item>): ReactNode;
}

/** The screen of one thing of a stored list, which therefore opens offline too. */
export function WithSaved<Item extends { id: string }>({ kind, id, children }: WithSavedProps<Item>): ReactNode {
  const item = useSavedList(kind.list).data?.find((candidate) => candidate.id === id);
  return item ? children(item) : <NotListed kind={kind} id={id} />;
}
