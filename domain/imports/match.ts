import type { Position } from '../devices/view';
import { nameKey } from './cells';

/** What a row and an existing thing are recognised by. */
interface Identity {
  id: string | undefined;
  externalId: string | null | undefined;
  name: string;
  /** Its site or, for a site, its position. */
  home: string | undefined;
  /** Its position or its shape. */
  spot: string | undefined;
  /** Set on a row whose name is only its number, which changes when a row is added above it. */
  unnamed?: boolean;
}

type Key = (identity: Identity) => (string | null | undefined)[];

type Test = (identity: Identity) => boolean;

const hasNoId: Test = ({ externalId }) => !externalId;

/** To about a metre, so that a position survives a spreadsheet's rounding. */
export function positionKey({ lat, lon }: Position): string {
  return `${Math.round(lat * 1e5)} ${Math.round(lon * 1e5)}`;
}

/**
 * For each row, the index of the thing that it updates. The surest likeness is tried first, repeats are paired in
 * order, and no thing is matched twice. `things` are in the order in which they were made.
 */
export function matchRows(rows: Identity[], things: Identity[], idsAreLocal: boolean): (number | undefined)[] {
  const matches = new Array<number | undefined>(rows.length).fill(undefined);
  if (things.length === 0) return matches;
  const folded = (identities: Identity[]): Map<number, Identity> =>
    new Map(
      identities.map((one, index) => [
        index,
        { ...one, name: nameKey(one.name), externalId: one.externalId?.toLowerCase() },
      ]),
    );
  const [openRows, openThings] = [folded(rows), folded(things)];

  function pairBy(keyOf: Key, only: { row?: Test; thing?: Test } = {}): void {
    const asking = [...openRows].filter(([, row]) => only.row?.(row) !== false && !keyOf(row).includes(undefined));
    if (asking.length === 0) return;
    const waiting = new Map<string, number[]>();
    for (const [index, thing] of [...openThings].reverse()) {
      const parts = keyOf(thing);
      if (parts.includes(undefined) || only.thing?.(thing) === false) continue;
      const key = parts.join('\0');
      if (!waiting.get(key)?.push(index)) waiting.set(key, [index]);
    }
    for (const [index, row] of asking) {
      const match = waiting.get(keyOf(row).join('\0'))?.pop();
      if (match === undefined) continue;
      matches[index] = match;
      openRows.delete(index);
      openThings.delete(match);
    }
  }

  // A row that was copied in a spreadsheet carries the id of its original.
  pairBy(({ id, name }) => [id, name]);
  pairBy(({ id }) => [id]);
  if (idsAreLocal) pairBy(({ externalId, home, spot }) => [externalId, home, spot]);
  pairBy(({ externalId, home }) => [externalId, home]);
  // A site's home is its spot, so one that has moved is known by its name.
  pairBy(({ externalId, home, spot, name }) => [externalId, spot === home ? name : spot]);
  if (!idsAreLocal) pairBy(({ externalId }) => [externalId]);
  // Two different ids are two things, even under one name.
  const pairUnlessIdsDiffer = (keyOf: Key): void =>
    [{ thing: hasNoId }, { row: hasNoId }].forEach((only) => pairBy(keyOf, only));
  pairUnlessIdsDiffer(({ home, name, spot }) => [home, name, spot]);
  pairBy(({ home, spot }) => [home, spot], { row: (row) => !!row.unnamed && hasNoId(row), thing: hasNoId });
  pairUnlessIdsDiffer(({ home, name }) => [home, name]);
  return matches;
}
