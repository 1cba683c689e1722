import { isPlainObject } from 'es-toolkit';

import { runInSlices } from '../timeSlicing';
import { draftDocument, readDocument, removeDocument, writeDocument } from './documents';

/** Cached data is a copy of the server's. A change to its shape takes a new version and a migration here. */
const FORMAT_VERSION = 1;
const MOST_ANSWERS = 500;
const ANSWER_LIST = 'answers';
const ENTRIES_A_STEP = 500;

/** Whose data it is. Nothing cached for one user or organisation is ever shown to another. */
export interface Owner {
  userId: string;
  orgId: string;
}

export interface Cached<Data> {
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
export async function readCache<Data>(owner: Owner, name: string): Promise<Cached<Data> | undefined> {
  try {
    const text = await readDocument(keyOf(owner, name));
    return text ? (JSON.parse(text) as Cached<Data>) : undefined;
  } catch {
    return undefined;
  }
}

/** A full phone keeps the older copy, whose "as of" time stays true. */
export async function writeCache<Data>(owner: Owner, name: string, cached: Cached<Data>): Promise<void> {
  await writeDocument(keyOf(owner, name), JSON.stringify(cached)).catch(() => {});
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

/** As `writeCache`, for what is too large to write in one task. Once `signal` is aborted, the older copy stays. */
export async function writeCacheInSlices<Data>(
  owner: Owner,
  name: string,
  cached: Cached<Data>,
  signal: AbortSignal,
): Promise<void> {
  await draftDocument(keyOf(owner, name))
    .then(async (draft) => {
      await runInSlices(writeJson(cached, draft.append), signal);
      if (!signal.aborted) await draft.finish();
    })
    .catch(() => {});
}

let lastListing = Promise.resolve();

/** Caches the answer of a read, and forgets those read longest ago, since every graph ever opened would pile up. */
export async function cacheAnswer<Data>(owner: Owner, name: string, cached: Cached<Data>): Promise<void> {
  await writeCache(owner, name, cached);
  lastListing = lastListing.then(async () => {
    const names = [...new Set([name, ...((await readCache<string[]>(owner, ANSWER_LIST))?.data ?? [])])];
    await Promise.allSettled(names.splice(MOST_ANSWERS).map((old) => removeDocument(keyOf(owner, old))));
    await writeCache(owner, ANSWER_LIST, { data: names, asOf: cached.asOf });
  });
  return lastListing;
}
