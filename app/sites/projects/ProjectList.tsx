import { groupBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { countOf } from '@/domain/measures/format';
import { sortByName } from '@/domain/search';
import { worstFirst } from '@/domain/sites/listing';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEstate } from '@/hooks/useEstate';
import { useRollups } from '@/hooks/useRollups';
import { useHasRole, useUnits } from '@/hooks/useSession';

import { sizeOf } from '../list/SiteCard';
import { NamedList } from '../shared/NamedList';
import type { ListProps } from '../shared/opening';

export function ProjectList(list: ListProps): ReactNode {
  const navigation = useAppNavigation();
  const isAdmin = useHasRole('admin');
  const units = useUnits();
  const named = useEstate('sites');
  const counted = useRollups();
  const sitesIn = useMemo(() => groupBy([...named.sites.values()], (site) => site.project_id ?? ''), [named]);
  const projects = useMemo(
    () => worstFirst(sortByName(counted.projects.values()), ({ id }) => counted.rollups.project(id).counts),
    [counted],
  );
  if (projects.length === 0) {
    return (
      <EmptyState
        icon="folder-outline"
        title="No projects yet"
        text={`A project gathers sites, such as those of one region or one customer, and adds up their health.${isAdmin ? '' : ' An admin can add one.'}`}
      >
        {isAdmin && <Button icon="plus" label="Add project" onPress={() => navigation.navigate('ProjectEditor')} />}
      </EmptyState>
    );
  }
  return (
    <NamedList
      {...list}
      kind="project"
      items={projects}
      detailsOf={({ id }) => ({
        icon: 'folder-outline',
        facts: [countOf(sitesIn[id]?.length ?? 0, 'site'), sizeOf(sitesIn[id] ?? [], units)],
      })}
    />
  );
}
