import { useMemo, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { sortByName } from '@/domain/search';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEstate } from '@/hooks/useEstate';
import { useHasRole } from '@/hooks/useSession';

import { NamedList } from '../sites/shared/NamedList';
import type { ListProps } from '../sites/shared/opening';
import { describeMembership } from './filterParts';

/** By name, so that only the groups in sight have their members counted. */
export function GroupList(list: ListProps): ReactNode {
  const navigation = useAppNavigation();
  const isAdmin = useHasRole('admin');
  const estate = useEstate('groups', 'sites', 'projects', 'devices');
  const groups = useMemo(() => sortByName(estate.groups.values()), [estate]);
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="group"
        title="No groups yet"
        text={`A group gathers devices from any sites, such as all your pumps, to compare them and give them one alert rule.${isAdmin ? '' : ' An admin can add one.'}`}
      >
        {isAdmin && <Button icon="plus" label="Add group" onPress={() => navigation.navigate('GroupEditor')} />}
      </EmptyState>
    );
  }
  return (
    <NamedList
      {...list}
      kind="group"
      items={groups}
      detailsOf={(group) => ({
        icon: group.filter ? 'filter-outline' : 'group',
        facts: [describeMembership(group, estate)],
      })}
    />
  );
}
