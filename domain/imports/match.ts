import { countBy } from 'es-toolkit';

import { foldExternalId } from '../devices/externalId';
import type { Position } from '../devices/view';
import { CLUES, type Clue } from './calls';
import { nameKey } from './cells';
import { Pairing, type Conditions } from './pairing';
import { areNear, mostlyOverlap, type Extent } from './places';

/** What a row and an existing thing are recognised by. What is not known is undefined. */
export interface Evidence {
  /** Lapwing's own id, which an export carries. */
  id?: string;
  externalId?: string;
  /** An id that may only count the rows, and so decides nothing by itself. */
  number?: string;
  name?: string;
  site?: string;
  /** The row names no site, so this one is from the file's name or the row's position. */
  siteIsGuess?: boolean;
  /** Equal for the same outline. That of a point is worked out from its position. */
  place?: string;
  position?: Position;
  extent?: Extent;
  template?: string;
}

/** The index of the thing that a row updates, or those that it might, with what they share. With neither, it is new. */
export interface Match {
  thing?: number;
  candidates?: { thing: number; shares: Clue[] }[];
}

type Item = Evidence & { index: number; spelling?: string };
type Fields = (keyof Item)[];

/** To about a metre, so that a position survives a spreadsheet's rounding. */
export function positionKey({ lat, lon }: Position): string {
  return `${Math.round(lat * 1e5)} ${Math.round(lon * 1e5)}`;
}

/** A spreadsheet turns 0041 into 41. */
function withoutLeadingZeros(id: string): string {
  return id.replace(/^0+(?=\d+$)/, '');
}

function itemOf(evidence: Evidence, index: number): Item {
  const { id, externalId, number, name, site, siteIsGuess, place, position, extent, template } = evidence;
  const spelling = externalId && foldExternalId(externalId);
  return {
    index,
    id,
    site,
    siteIsGuess,
    position,
    extent,
    template,
    place: place ?? (position && positionKey(position)),
    spelling,
    externalId: spelling && withoutLeadingZeros(spelling),
    number: number && withoutLeadingZeros(foldExternalId(number)),
    name: name && nameKey(name),
  };
}

function differ(field: keyof Item, row: Item, thing: Item): boolean {
  return row[field] !== undefined && thing[field] !== undefined && row[field] !== thing[field];
}

const hasNoId = (item: Item): boolean => item.externalId === undefined;
const hasOnlyAName = (row: Item): boolean => hasNoId(row) && row.place === undefined;
/** Any id that it has may be a row's number. */
const cameFromAName = ({ spelling = '', place }: Item): boolean => /^\d{0,3}$/.test(spelling) && place === undefined;
const sameSpot = (row: Item, thing: Item): boolean => !differ('place', row, thing);
const sameMake = (row: Item, thing: Item): boolean => !differ('template', row, thing);
const extentsOverlap = (row: Item, thing: Item): boolean =>
  !!row.extent && !!thing.extent && mostlyOverlap(row.extent, thing.extent);
/** Every farm has a "devices.csv" with a "Tank 1" in it. */
const sameFarm = (row: Item, thing: Item): boolean =>
  !row.siteIsGuess || !row.position || !thing.position || areNear(row.position, thing.position);

/** Two different ids are two things, so the weaker evidence counts where the thing has none, or else the row. */
function unlessIdsDiffer(conditions: Conditions<Item>): Conditions<Item>[] {
  return [
    { ...conditions, thing: (thing) => hasNoId(thing) && conditions.thing?.(thing) !== false },
    { ...conditions, row: (row) => hasNoId(row) && conditions.row?.(row) !== false },
  ];
}

/**
 * Finds the thing that each row updates. The surest evidence is tried first, and each step sees only the rows and
 * things that are left. `things` are in the order in which they were made, by which rows alike are paired.
 */
export function matchRows(rowEvidence: Evidence[], thingEvidence: Evidence[]): Match[] {
  if (thingEvidence.length === 0) return rowEvidence.map(() => ({}));
  const [rows, things] = [rowEvidence.map(itemOf), thingEvidence.map(itemOf)];
  const pairing = new Pairing(rows, things);
  const doubts = new Map<Item, Item[]>();

  const pair = (fields: Fields, conditions?: Conditions<Item>): void => pairing.pair(fields, conditions);
  const pairWithoutIds = (fields: Fields, conditions: Conditions<Item> = {}): void =>
    unlessIdsDiffer(conditions).forEach((narrowed) => pair(fields, narrowed));
  function doubt(row: Item, candidates: Item[]): void {
    doubts.set(row, candidates);
    pairing.setAside(row);
  }
  const ask = (fields: Fields, conditions?: Conditions<Item>): void =>
    pairing.candidates(fields, conditions).forEach((candidates, row) => doubt(row, candidates));
  const askWithoutIds = (fields: Fields, conditions: Conditions<Item> = {}): void =>
    unlessIdsDiffer(conditions)
      .reverse()
      .forEach((narrowed) => ask(fields, narrowed));
  /** Where some evidence points to one thing, and other evidence to another. */
  function askIfTorn(fields: Fields, rivalFields: Fields, conditions?: Conditions<Item>): void {
    const rivalsOf = pairing.candidates(rivalFields, conditions);
    if (rivalsOf.size === 0) return;
    pairing.candidates(fields).forEach((candidates, row) => {
      const rivals = rivalsOf.get(row);
      const agree = candidates.some((thing) => rivalFields.every((field) => thing[field] === row[field]));
      if (rivals && !agree) doubt(row, [...candidates, ...rivals]);
    });
  }
  /** The share of a thing's site that the file is known to list by now. */
  function listedShare(): (thing: Item) => number {
    const siteOf = ({ site = '' }: Item): string => site;
    const [paired, all] = [countBy([...pairing.pairs.values()], siteOf), countBy(things, siteOf)];
    return (thing) => (paired[siteOf(thing)] ?? 0) / all[siteOf(thing)];
  }

  // 1. Lapwing's id. A row that was copied in a spreadsheet carries that of its original.
  pair(['id', 'name']);
  askIfTorn(['id'], ['name', 'externalId']);
  askIfTorn(['id'], ['name', 'place']);
  pair(['id', 'externalId']);
  pair(['id', 'place']);
  pair(['id']);

  // 2. The external id, unless the name or the position is another's.
  const idsInFile = new Set(rows.map((row) => row.externalId));
  pair(['externalId', 'name', 'place']);
  askIfTorn(['externalId'], ['name', 'place']);
  pair(['spelling', 'name']);
  pair(['externalId', 'name']);
  pair(['externalId', 'place']);
  askIfTorn(['externalId'], ['name', 'site']);
  askIfTorn(['externalId'], ['name'], { thing: (thing) => idsInFile.has(thing.externalId) });
  askIfTorn(['externalId'], ['place']);
  pair(['spelling']);
  ask(['externalId']);

  // 3. The name with the position, on whichever site.
  pair(['number', 'name', 'place']);
  pairWithoutIds(['name', 'place', 'site']);
  pairWithoutIds(['name', 'place']);
  ask(['name', 'place']);

  if (rows.some((row) => row.extent)) {
    // 4. Fields are renamed and redrawn, but they do not move.
    pairWithoutIds(['place']);
    pairWithoutIds(['name'], { both: extentsOverlap });
    pair(['number'], { both: extentsOverlap });
    return matchesOf(rows, pairing.pairs, doubts);
  }

  // 5. The name on its site, unless the position is another's.
  askIfTorn(['name', 'site'], ['place'], { both: (row, thing) => !differ('externalId', row, thing) });
  pair(['number', 'name', 'site']);
  pairWithoutIds(['name', 'site'], { both: sameFarm });

  // 6. A file that lists most of a site has not dropped one of its things and gained a lookalike: it is an edit.
  const shareOf = listedShare();
  const isListed = (thing: Item): boolean => shareOf(thing) >= 0.5;
  askIfTorn(['name'], ['place'], { both: (row, thing) => !differ('externalId', row, thing) });
  pairWithoutIds(['name'], {
    thing: isListed,
    both: (row, thing) => (row.siteIsGuess ? sameFarm(row, thing) : sameSpot(row, thing)),
    sole: true,
  });
  pair(['number', 'place']);
  pairWithoutIds(['place'], { row: (row) => row.name === undefined });
  pairWithoutIds(['place'], { thing: isListed, both: sameMake, sole: true });
  pair(['number'], { row: (row) => row.name === undefined && row.place === undefined, sole: true });

  // 7. Any likeness that is left is too weak to act on, and too strong to ignore.
  askWithoutIds(['name', 'site']);
  ask(['name', 'site'], { both: (row, thing) => isListed(thing) || sameSpot(row, thing), sole: true });
  askWithoutIds(['name'], {
    both: (row, thing) => shareOf(thing) > 0 || sameSpot(row, thing) || (!!row.siteIsGuess && sameFarm(row, thing)),
  });
  askWithoutIds(['place'], { both: sameMake });
  ask(['number', 'site'], { row: (row) => row.name === undefined });
  if (pairing.pairs.size > 0)
    ask(['site'], { row: hasOnlyAName, thing: (thing) => isListed(thing) || cameFromAName(thing), both: sameMake });
  return matchesOf(rows, pairing.pairs, doubts);
}

function sharedClues(row: Item, thing: Item): Clue[] {
  const fields = { id: row.id ? 'id' : 'externalId', name: 'name', position: 'place' } as const;
  return CLUES.filter((clue) => row[fields[clue]] !== undefined && row[fields[clue]] === thing[fields[clue]]);
}

/** A thing that one row is in doubt about is not given to another without asking. */
function matchesOf(rows: Item[], pairs: Map<Item, Item>, doubts: Map<Item, Item[]>): Match[] {
  const disputed = new Set([...doubts.values()].flat());
  return rows.map((row) => {
    const thing = pairs.get(row);
    if (thing && !disputed.has(thing)) return { thing: thing.index };
    const candidates = thing ? [thing] : doubts.get(row);
    return {
      candidates: candidates?.map((candidate) => ({ thing: candidate.index, shares: sharedClues(row, candidate) })),
    };
  });
}
