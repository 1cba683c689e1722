import { difference, isEqual, isPlainObject, isString, mapValues, union } from 'es-toolkit';
import * as z from 'zod';

import { MAX_IDS_IN_A_CALL } from './fields';

/** Stands in a PATCH for a list of ids or names, and leaves the list's other items as they are. */
export interface ListChange<Item = string> {
  add?: Item[];
  remove?: Item[];
}

type ChangeOf<Value> = Value extends (infer Item extends string)[] ? ListChange<Item> : never;

export type Patch<Fields> = { [Name in keyof Fields]?: Fields[Name] | ChangeOf<Fields[Name]> };
export type WithWholeLists<Changes> = { [Name in keyof Changes]: WholeList<Changes[Name]> };
type WholeList<Value> = Value extends object ? ('add' extends keyof Value ? never : Value) : Value;

type PatchShape<Shape extends z.ZodRawShape> = {
  [Name in keyof Shape]: z.ZodOptional<
    z.ZodType<
      z.output<Shape[Name]> | ChangeOf<z.output<Shape[Name]>>,
      z.input<Shape[Name]> | ChangeOf<z.input<Shape[Name]>>
    >
  >;
};

export function listChangeOf<Item extends z.core.SomeType>(
  item: Item,
): z.ZodObject<Record<keyof ListChange, z.ZodOptional<z.ZodArray<Item>>>, z.core.$strict> {
  const items = z.array(item).max(MAX_IDS_IN_A_CALL).optional();
  return z.strictObject({ add: items, remove: items });
}

function listOrChange(list: z.ZodArray): z.ZodType {
  return z.union([list, listChangeOf(list.element)], {
    error: ({ input, errors }) => errors[isPlainObject(input) ? 1 : 0][0].message,
  });
}

function patchField(field: z.core.SomeType): z.ZodType {
  const given = field instanceof z.ZodOptional ? field.unwrap() : field;
  const listsText = given instanceof z.ZodArray && ['string', 'enum'].includes((given.element as z.ZodType).type);
  return z.optional(listsText ? listOrChange(given) : given);
}

/** The body of a PATCH: any of these fields, with each list of ids or names either whole or as a `ListChange`. */
export function patchOf<Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>): z.ZodObject<PatchShape<Shape>> {
  return z.object(mapValues(fields.shape, patchField) as PatchShape<Shape>);
}

export function isListChange(value: ListChange | string[] | string | undefined): value is ListChange {
  return isPlainObject(value);
}

export function changeList<Item>(list: readonly Item[], { add = [], remove = [] }: ListChange<Item>): Item[] {
  return difference(union(list, add), remove);
}

function patchedValue(present: unknown, given: unknown): unknown {
  return Array.isArray(present) && isPlainObject(given) ? changeList(present, given) : given;
}

/** The patch's fields as they will be stored: each `ListChange` is applied to the thing's present list. */
export function withWholeLists<Changes extends object>(thing: object, patch: Changes): WithWholeLists<Changes> {
  const present = thing as Record<string, unknown>;
  const given = Object.entries(patch).filter(([, value]) => value !== undefined);
  return Object.fromEntries(
    given.map(([name, value]) => [name, patchedValue(present[name], value)]),
  ) as WithWholeLists<Changes>;
}

/** As `withWholeLists`, and a list that has become too long or too short is refused as if it had been sent whole. */
export function resolvePatch<Changes extends object>(
  call: { body: z.ZodType<Changes> },
  thing: object,
  patch: NoInfer<Changes>,
): WithWholeLists<Changes> {
  return call.body.parse(withWholeLists(thing, patch)) as WithWholeLists<Changes>;
}

function isTextList(value: unknown): value is string[] {
  return Array.isArray(value) && value.every(isString);
}

function changeBetween(before: unknown, after: unknown): unknown {
  if (!isTextList(before) || !isTextList(after)) return isEqual(before, after) ? undefined : after;
  const change = { add: difference(after, before), remove: difference(before, after) };
  return change.add.length + change.remove.length > 0 ? change : undefined;
}

/**
 * What a person changed in a form. An edit can wait hours for a signal, and must not undo what others did meanwhile.
 * Fields that mean something only `together`, such as a threshold and its channel, are all sent when one has changed.
 */
export function changesBetween<Fields extends object>(
  before: { [Name in keyof NoInfer<Fields>]?: unknown },
  after: Fields,
  together: readonly (readonly (keyof NoInfer<Fields>)[])[] = [],
): Patch<Fields> {
  const patch: { [Name in keyof Fields]?: unknown } = {};
  for (const name of Object.keys(after) as (keyof Fields)[]) {
    const change = changeBetween(before[name], after[name]);
    if (change !== undefined) patch[name] = change;
  }
  for (const names of together.filter((group) => group.some((name) => name in patch))) {
    for (const name of names) patch[name] = after[name];
  }
  return patch as Patch<Fields>;
}
