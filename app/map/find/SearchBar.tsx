import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/TextField';
import { isFiltering } from '@/domain/map/filters';

import { useMapFilters } from '../useMapFilters';
import { FilterDialog } from './FilterDialog';

export function SearchBar(field: { value: string; onChange(text: string): void }): ReactNode {
  const [open, setOpen] = useState(false);
  const filtering = isFiltering({ ...useMapFilters(), statuses: [] });
  const filterButton = (
    <IconButton
      icon={filtering ? 'filter-check' : 'filter-variant'}
      colour={filtering ? 'accentText' : 'text'}
      label="Filters"
      onPress={() => setOpen(true)}
    />
  );
  return (
    <>
      <SearchField label="Search sites and devices" trailing={filterButton} {...field} />
      {open && <FilterDialog onClose={() => setOpen(false)} />}
    </>
  );
}
