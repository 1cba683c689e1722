import type { ReactNode } from 'react';

import { DEVICE_TYPE_OPTIONS, namedOptions, USE_OPTIONS } from '@/components/options';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { MultiSelect } from '@/components/ui/Select';
import { isFiltering, type MapFilters } from '@/domain/map/filters';
import { useEstate } from '@/hooks/useEstate';

import { useMapFilters, useSetMapFilters } from '../useMapFilters';

/** Each choice takes effect at once. */
export function FilterDialog({ onClose }: { onClose(): void }): ReactNode {
  const filters = useMapFilters();
  const setFilters = useSetMapFilters();
  const { groups, projects } = useEstate('groups', 'projects');
  const bind = <Name extends keyof MapFilters>(name: Name) => ({
    placeholder: 'Any',
    value: filters[name],
    onChange: (chosen: MapFilters[Name]) => setFilters({ ...filters, [name]: chosen }),
  });
  const footer = (
    <>
      <Button fill kind="secondary" label="Clear all" disabled={!isFiltering(filters)} onPress={() => setFilters({})} />
      <Button fill label="Show on the map" onPress={onClose} />
    </>
  );
  return (
    <Dialog title="Filters" footer={footer} onClose={onClose}>
      <MultiSelect label="Group" options={namedOptions(groups.values())} {...bind('group_ids')} />
      <MultiSelect label="Project" options={namedOptions(projects.values())} {...bind('project_ids')} />
      <MultiSelect label="Site use" options={USE_OPTIONS} {...bind('uses')} />
      <MultiSelect label="Device type" options={DEVICE_TYPE_OPTIONS} {...bind('types')} />
    </Dialog>
  );
}
