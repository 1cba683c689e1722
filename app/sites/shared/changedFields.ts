import { isEqual, pickBy } from 'es-toolkit';

/** An edit can wait hours for a signal. Sending only what changed keeps it from undoing what others did meanwhile. */
export function changedFields<Fields extends Record<string, unknown>>(
  before: Partial<NoInfer<Fields>>,
  after: Fields,
): Partial<Fields> {
  return pickBy(after, (value, key) => value !== undefined && !isEqual(value, before[key]));
}
