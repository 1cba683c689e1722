import { useState, type ReactElement, type ReactNode } from 'react';

import { SPACE } from '@/constants/theme';
import { searchTest, sortByName } from '@/domain/search';
import { useSavedList, type ListCall } from '@/hooks/useSavedList';
import type { MaybePending } from '@/hooks/useWithQueued';

import { LiveList } from './LiveList';
import { ReadView } from './ReadView';
import { Card } from './ui/Layout';
import { Text } from './ui/Text';
import { SearchField } from './ui/TextField';

const SEARCH_FROM = 8;

interface SavedListProps<Item> {
  call: ListCall<Item>;
  empty: ReactNode;
  children(item: MaybePending<Item>): ReactElement;
}

/** Dashboards, graphs or reports by name, with a search once there are many. It belongs in a `holdsList` screen. */
export function SavedList<Item extends { id: string; name: string }>({
  call,
  empty,
  children,
}: SavedListProps<Item>): ReactNode {
  const [search, setSearch] = useState('');
  const matches = searchTest(search);
  const listOf = (items: MaybePending<Item>[]): ReactNode => (
    <>
      {(items.length >= SEARCH_FROM || !!search) && (
        <SearchField label="Search by name" value={search} onChange={setSearch} />
      )}
      <LiveList
        data={sortByName(items.filter(({ name }) => matches(name)))}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<Text colour="muted">Nothing matches this search.</Text>}
        renderItem={({ item }) => (
          <Card flush style={{ marginBottom: SPACE.s }}>
            {children(item)}
          </Card>
        )}
      />
    </>
  );
  return <ReadView read={useSavedList(call)}>{(items) => (items.length > 0 ? listOf(items) : empty)}</ReadView>;
}
