import { useMemo, useState, type ReactNode } from 'react';

import { LiveList } from '@/components/LiveList';
import { AsOf } from '@/components/ReadView';
import { EmptyState } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { countOf } from '@/domain/measures/format';
import { searchTest } from '@/domain/search';

import { HealthCard, type HealthCardProps } from './HealthCard';
import { useOpenFirst, type ListProps } from './opening';

/** A list this short is taken in at a glance, and needs no search or filters. */
export const SHORT_LIST = 3;

interface NamedListProps<Item> extends ListProps {
  kind: 'group' | 'project';
  items: Item[];
  detailsOf(item: Item): Pick<HealthCardProps, 'icon' | 'facts'>;
}

/** Groups or projects, with a search. */
export function NamedList<Item extends { id: string; name: string }>({
  kind,
  items,
  detailsOf,
  ...list
}: NamedListProps<Item>): ReactNode {
  const [search, setSearch] = useState('');
  const shown = useMemo(() => {
    const matches = searchTest(search);
    return items.filter(({ name }) => matches(name));
  }, [items, search]);
  useOpenFirst(list, shown[0]?.id);
  return (
    <>
      {(items.length > SHORT_LIST || !!search) && (
        <SearchField label={`Search ${countOf(items.length, kind)}`} value={search} onChange={setSearch} />
      )}
      <AsOf />
      <LiveList
        data={shown}
        scrollKey={search}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <HealthCard
            kind={kind}
            entity={item}
            {...detailsOf(item)}
            selected={item.id === list.openId}
            onPress={() => list.onOpen(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={`No ${kind} matches`} text="Try fewer or shorter words." />
        }
      />
    </>
  );
}
