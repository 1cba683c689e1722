import { memoize } from 'es-toolkit';

/** A row tries this many things that are alike, so that a fleet of namesakes costs no more than its length. */
const MOST_TRIED = 200;
const MOST_CANDIDATES = 20;

export interface Conditions<Item> {
  row?(row: Item): boolean;
  thing?(thing: Item): boolean;
  both?(row: Item, thing: Item): boolean;
  /** No other row or thing may be alike in the same way. */
  sole?: boolean;
}

interface Alike<Item> {
  rows: Item[];
  /** Last first, so that taking the first is cheap. */
  things: Item[];
}

/** Pairs rows with things that agree in given fields. Each row and each thing is taken once, repeats in order. */
export class Pairing<Item extends object> {
  readonly pairs = new Map<Item, Item>();
  private readonly openRows: Set<Item>;
  private readonly openThings: Set<Item>;

  constructor(rows: Item[], things: Item[]) {
    this.openRows = new Set(rows);
    this.openThings = new Set([...things].reverse());
  }

  private readonly valuesOf = memoize(
    (field: keyof Item) => new Set(Array.from(this.openThings, (thing) => thing[field])),
  );

  private alike(fields: (keyof Item)[], conditions: Conditions<Item>): Alike<Item>[] {
    const keyOf = (item: Item): string => fields.map((field) => item[field] ?? '\x01').join('\0');
    const groups = new Map<string, Alike<Item>>();
    for (const row of this.openRows) {
      const mayAgree = fields.every((field) => row[field] !== undefined && this.valuesOf(field).has(row[field]));
      if (!mayAgree || conditions.row?.(row) === false) continue;
      const key = keyOf(row);
      if (!groups.has(key)) groups.set(key, { rows: [], things: [] });
      groups.get(key)?.rows.push(row);
    }
    if (groups.size === 0) return [];
    for (const thing of this.openThings) {
      if (conditions.thing?.(thing) !== false) groups.get(keyOf(thing))?.things.push(thing);
    }
    return [...groups.values()].filter(({ rows, things }) => !conditions.sole || rows.length * things.length === 1);
  }

  pair(fields: (keyof Item)[], conditions: Conditions<Item> = {}): void {
    for (const { rows, things } of this.alike(fields, conditions)) {
      for (const row of rows) {
        const tried = things.slice(conditions.both ? -MOST_TRIED : -1);
        const thing = tried.findLast((candidate) => conditions.both?.(row, candidate) !== false);
        if (!thing) continue;
        things.splice(things.lastIndexOf(thing), 1);
        this.pairs.set(row, thing);
        this.openRows.delete(row);
        this.openThings.delete(thing);
      }
    }
  }

  /** What each open row could be paired with, without pairing it. */
  candidates(fields: (keyof Item)[], conditions: Conditions<Item> = {}): Map<Item, Item[]> {
    const found = new Map<Item, Item[]>();
    for (const { rows, things } of this.alike(fields, conditions)) {
      const tried = things.slice(-MOST_TRIED).reverse();
      for (const row of rows) {
        const fitting: Item[] = [];
        for (const thing of tried) {
          if (conditions.both?.(row, thing) !== false) fitting.push(thing);
          if (fitting.length === MOST_CANDIDATES) break;
        }
        if (fitting.length > 0) found.set(row, fitting);
      }
    }
    return found;
  }

  setAside(row: Item): void {
    this.openRows.delete(row);
  }
}
