import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/LiveList';
import { ReadView } from '@/components/ReadView';
import { Notice } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { MAX_PAGE_SIZE, type Page } from '@/domain/fields';
import type { listMembers } from '@/domain/members/calls';
import type { listShares } from '@/domain/members/shareCalls';
import { searchTest } from '@/domain/search';
import { useRead } from '@/hooks/useRead';
import { useWithQueued, type MaybePending } from '@/hooks/useWithQueued';

const SEARCH_FROM = 8;

interface SearchedListProps<Item> {
  call: typeof listMembers | typeof listShares;
  textOf(item: Item): string;
  row(item: MaybePending<Item>): ReactNode;
  empty?: ReactElement;
}

/** Searches the stored first page, and asks the server only when there is more than that. */
export function SearchedList<Item extends { id: string }>({
  call,
  textOf,
  row,
  empty,
}: SearchedListProps<Item>): ReactNode {
  const [search, setSearch] = useState('');
  const first = useRead(call, { query: { limit: MAX_PAGE_SIZE } }, { cache: true });
  const found = useRead(call, first.data?.next_cursor && search ? { query: { q: search } } : null);
  const page = (found.data ?? first.data) as Page<Item> | undefined;
  const items = useWithQueued(call.path, page?.items, first.asOf);
  const matches = searchTest(search);
  const shown = items.filter((item) => matches(textOf(item)));
  return (
    <ReadView read={first}>
      {() => (
        <>
          {(!!search || items.length >= SEARCH_FROM) && (
            <SearchField label="Search" value={search} onChange={setSearch} />
          )}
          {!!page?.next_cursor && <Notice text={`These are the first ${items.length}. Search to find the others.`} />}
          {shown.length === 0 && (search ? <Notice text="Nothing matches this search." /> : empty)}
          {shown.length > 0 && (
            <LiveList
              data={shown}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <View style={styles.row}>{row(item)}</View>}
            />
          )}
        </>
      )}
    </ReadView>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACE.s } });
