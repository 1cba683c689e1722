import { uniqBy } from 'es-toolkit';

import { DEVICE_TYPE_OPTIONS, namedOptions, QUANTITY_OPTIONS, STATUS_OPTIONS, USE_OPTIONS } from '@/components/options';
import type { Option } from '@/components/ui/Choices';
import type { DeviceFilter, Group } from '@/domain/groups/schemas';
import { directories } from '@/store/estate/directory';
import type { EstateMaps } from '@/store/estate/replica';

export type Named = Pick<EstateMaps, 'sites' | 'projects' | 'devices'>;

export interface FilterPart {
  key: keyof DeviceFilter;
  label: string;
  optionsIn(estate: Named): readonly Option<string>[];
  nameOf(value: string, estate: Named): string;
}

const NAMES_IN_SUMMARY = 3;

function fixed(key: keyof DeviceFilter, label: string, options: readonly Option<string>[]): FilterPart {
  return {
    key,
    label,
    optionsIn: () => options,
    nameOf: (value) => options.find((option) => option.value === value)?.label ?? value,
  };
}

function tagOptions({ devices }: Named): Option<string>[] {
  const tags = uniqBy(
    [...devices.values()].flatMap((device) => device.tags),
    (tag) => tag.toLowerCase(),
  );
  return namedOptions(tags.map((tag) => ({ id: tag, name: tag })));
}

export const FILTER_PARTS: FilterPart[] = [
  fixed('types', 'Type', DEVICE_TYPE_OPTIONS),
  fixed('quantities', 'Measures', QUANTITY_OPTIONS),
  {
    key: 'site_ids',
    label: 'Site',
    optionsIn: () =>
      directories.sites.listing.all.map((site) => ({ value: site.id, label: site.name, detail: site.location_label })),
    nameOf: (id, { sites }) => sites.get(id)?.name ?? 'A site that is gone',
  },
  {
    key: 'project_ids',
    label: 'Project',
    optionsIn: ({ projects }) => namedOptions(projects.values()),
    nameOf: (id, { projects }) => projects.get(id)?.name ?? 'A deleted project',
  },
  fixed('uses', 'Use of site', USE_OPTIONS),
  { key: 'tags', label: 'Tag', optionsIn: tagOptions, nameOf: (tag) => tag },
  fixed('statuses', 'Status', STATUS_OPTIONS),
];

/** "Pump or Irrigation · Home Orchard". */
export function describeMembership({ filter }: Pick<Group, 'filter'>, estate: Named): string {
  if (!filter) return 'Picked by hand';
  const parts = FILTER_PARTS.map(({ key, nameOf }) => {
    const values = filter[key] ?? [];
    const names = values.slice(0, NAMES_IN_SUMMARY).map((value) => nameOf(value, estate));
    return (
      (key === 'tags' && names.length > 0 ? 'Tagged ' : '') +
      names.concat(values.length > names.length ? `${values.length - names.length} more` : []).join(' or ')
    );
  });
  return parts.filter(Boolean).join(' · ') || 'Every device';
}
