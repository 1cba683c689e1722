import { isPlainObject } from 'es-toolkit';

import { runInSlices } from '../slices';
import { draftDocument, readDocument, removeDocument, writeDocument } from './documents';

/** Kept data is a copy of the server's. A change to its shape takes a new version and a migration here. */
const FORMAT_VERSION = 1;
const MOST_ANSWERS = 500;
const ANSWER_LIST = 'answers';
const ENTRIES_A_STEP = 500;

/** Whose data it is. Nothing kept for one user or organisation is ever shown to another. */
export interface Owner {
  userId: string;
  orgId: string;
}

export interface Kept<Data> {
  data: Data;
  /** When the server gave the data. */
  asOf: number;
}

export function folderOf({ userId, orgId }: Owner): string {
  return `${userId}_${orgId}`;
}

export function keyOf(owner: Owner, name: string): string {
  return `${folderOf(owner)}/v${FORMAT_VERSION}/${name}`;
}

/** A copy that cannot be read is as good as none: the server has the original. */
export async function readKept<Data>(owner: Owner, name: string): Promise<Kept<Data> | undefined> {
  try {
    const text = await readDocument(keyOf(owner, name));
    return text ? (JSON.parse(text) as Kept<Data>) : undefined;
  } catch {
    return undefined;
  }
}

/** A full phone keeps the older copy, whose "as of" time stays true. */
export async function keep<Data>(owner: Owner, name: string, kept: Kept<Data>): Promise<void> {
  await writeDocument(keyOf(owner, name), JSON.stringify(kept)).catch(() => {});
}

/** Writes the text of `JSON.stringify`, a few hundred entries of a list at a step. */
function* writeJson(value: unknown, write: (text: string) => void): Generator<void> {
  if (Array.isArray(value) && value.length > ENTRIES_A_STEP) {
    for (let start = 0; start < value.length; start += ENTRIES_A_STEP)
      yield write((start === 0 ? '[' : ',') + JSON.stringify(value.slice(start, start + ENTRIES_A_STEP)).slice(1, -1));
    write(']');
  } else if (isPlainObject(value)) {
    const fields = Object.entries(value).filter(([, field]) => field !== undefined);
    write('{');
    for (const [index, [name, field]] of fields.entries()) {
      write(`${index === 0 ? '' : ','}${JSON.stringify(name)}:`);
      yield* writeJson(field, write);
    }
    write('}');
  } else write(JSON.stringify(value));
}

/** As `keep`, for what is too large to write in one task. Once `signal` is aborted, the older copy stays. */
export async function keepInSlices<Data>(
  owner: Owner,
  name: string,
  kept: Kept<Data>,
  signal: AbortSignal,
): Promise<void> {
  await draftDocument(keyOf(owner, name))
    .then(async (draft) => {
      await runInSlices(writeJson(kept, draft.append), signal);
      if (!signal.aborted) await draft.finish();
    })
    .catch(() => {});
}

let lastListing = Promise.resolve();

/** Keeps the answer of a read, and forgets those read longest ago, since every graph ever opened would pile up. */
export async function keepAnswer<Data>(owner: Owner, name: string, kept: Kept<Data>): Promise<void> {
  await keep(owner, name, kept);
  lastListing = lastListing.then(async () => {
    const names = [...new Set([name, ...((await readKept<string[]>(owner, ANSWER_LIST))?.data ?? [])])];
    await Promise.allSettled(names.splice(MOST_ANSWERS).map((old) => removeDocument(keyOf(owner, old))));
    await keep(owner, ANSWER_LIST, { data: names, asOf: kept.asOf });
  });
  return lastListing;
}
