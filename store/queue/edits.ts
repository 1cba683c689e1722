import type { Call } from '@/domain/call';
import { withWholeLists, type Patch } from '@/domain/patches';

/** What a queued write is expected to do to one thing, shown until the server has answered. */
export type EditOf<Thing> = { id: string } & ({ create: Thing } | { patch: Patch<Thing> } | { remove: true });

/** The edit of a thing outside the estate, whose kind is the path of its list, as in `/rules`. */
export type ListedEdit<Thing = object> = { kind: `/${string}` } & EditOf<Thing>;

export function listPathOf({ path }: Call): ListedEdit['kind'] {
  return `/${path.slice(1).split('/:')[0]}`;
}

export function applyEdit<Thing extends object>(thing: Thing | undefined, edit: EditOf<Thing>): Thing | undefined {
  if ('create' in edit) return thing ?? edit.create;
  return thing && 'patch' in edit ? { ...thing, ...withWholeLists(thing, edit.patch) } : undefined;
}

/** `pending` is also what a list says of the item. One that the server has never seen holds only what was sent. */
export type MaybePending<Item> = Item & { pending?: 'pending' | 'removal pending' };

function editList<Item extends { id: string }>(items: Item[], edit: EditOf<Item>): Item[] {
  if ('create' in edit && !items.some(({ id }) => id === edit.id)) return [edit.create, ...items];
  return items.flatMap((item) => (item.id === edit.id ? (applyEdit(item, edit) ?? []) : item));
}

/** What is removed stays listed while the write waits: until then a member has access, and a rule still alarms. */
export function listWithEdits<Item extends { id: string }>(
  items: Item[],
  delivered: EditOf<Item>[],
  pending: EditOf<Item>[],
): MaybePending<Item>[] {
  const edited = [...delivered, ...pending.filter((edit) => !('remove' in edit))].reduce(editList, items);
  const remarks = new Map(pending.map((edit) => [edit.id, 'remove' in edit ? 'removal pending' : 'pending'] as const));
  return edited.map((item) => (remarks.has(item.id) ? { ...item, pending: remarks.get(item.id) } : item));
}
