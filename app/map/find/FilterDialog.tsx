import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { MultiSelect } from '@/components/ui/Select';
import { DEVICE_TYPE_NAMES, DEVICE_TYPES } from '@/domain/devices/schemas';
import { isFiltering, type MapFilters } from '@/domain/map/filters';
import { sortByName } from '@/domain/search';
import { USE_NAMES, USES } from '@/domain/sites/uses';
import { useEstate } from '@/hooks/useEstate';
import { rememberMap } from '@/store/map/memory';

import { useMapFilters } from '../useMapFilters';

const USE_OPTIONS = USE_NAMES.map((value) => ({ value, ...USES[value] }));
const TYPE_OPTIONS = DEVICE_TYPE_NAMES.map((value) => ({ value, ...DEVICE_TYPES[value] }));

function optionsOf(named: ReadonlyMap<string, { id: string; name: string }>): Option<string>[] {
  return sortByName(named.values()).map(({ id, name }) => ({ value: id, label: name }));
}

/** Each choice takes effect at once. */
export function FilterDialog({ onClose }: { onClose(): void }): ReactNode {
  const filters = useMapFilters();
  const { groups, projects } = useEstate('groups', 'projects');
  const bind = <Name extends keyof MapFilters>(name: Name) => ({
    placeholder: 'Any',
    value: filters[name],
    onChange: (chosen: MapFilters[Name]) => rememberMap({ filters: { ...filters, [name]: chosen } }),
  });
  const footer = (
    <>
      <Button
        fill
        kind="secondary"
        label="Clear all"
        disabled={!isFiltering(filters)}
        onPress={() => rememberMap({ filters: {} })}
      />
      <Button fill label="Show on the map" onPress={onClose} />
    </>
  );
  return (
    <Dialog title="Filters" footer={footer} onClose={onClose}>
      <MultiSelect label="Group" options={optionsOf(groups)} {...bind('group_ids')} />
      <MultiSelect label="Project" options={optionsOf(projects)} {...bind('project_ids')} />
      <MultiSelect label="Site use" options={USE_OPTIONS} {...bind('uses')} />
      <MultiSelect label="Device type" options={TYPE_OPTIONS} {...bind('types')} />
    </Dialog>
  );
}
