import { mapValues } from 'es-toolkit';
import type * as z from 'zod';

import type { BodyOf } from '../call';
import { changesBetween, withWholeLists } from '../patches';
import type { filterChangeSchema, updateGroup } from './calls';
import { deviceFilterSchema, type DeviceFilter, type Group } from './schemas';

type FilterChange = z.output<typeof filterChangeSchema>;
type GroupFields = Pick<Group, 'name' | 'device_ids' | 'filter'>;

const LIST_NAMES = deviceFilterSchema.keyof().options;

function withEveryList(filter: DeviceFilter): DeviceFilter {
  return mapValues(deviceFilterSchema.shape, (_field, name) => filter[name] ?? []) as DeviceFilter;
}

export function changeFilter(filter: DeviceFilter, change: FilterChange): DeviceFilter {
  return { ...filter, ...withWholeLists(withEveryList(filter), change) };
}

/** Two people may each remove a different item. An empty list lets every device pass, which neither of them meant. */
export function emptiesAList(filter: DeviceFilter, change: FilterChange): boolean {
  const changed = changeFilter(filter, change);
  return LIST_NAMES.some((name) => !Array.isArray(change[name]) && filter[name]?.length && !changed[name]?.length);
}

/** As `changesBetween`, in the terms of a group's PATCH. A list that is cleared on purpose is sent whole. */
export function groupChangesBetween(before: GroupFields, after: GroupFields): BodyOf<typeof updateGroup> {
  if (!before.filter && !after.filter) return changesBetween(before, after);
  const renaming = changesBetween(before, { name: after.name });
  if (!before.filter || !after.filter) return { ...renaming, filter: after.filter, device_ids: after.device_ids };

  const lists = withEveryList(after.filter);
  const cleared = LIST_NAMES.filter((name) => lists[name]?.length === 0).map((name) => [name]);
  const change = changesBetween(withEveryList(before.filter), lists, cleared);
  return Object.keys(change).length === 0 ? renaming : { ...renaming, change_filter: change };
}
