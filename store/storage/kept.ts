import { readDocument, removeDocument, writeDocument } from './documents';

/** Kept data is a copy of the server's. A change to its shape takes a new version and a migration here. */
const FORMAT_VERSION = 1;
const MOST_ANSWERS = 500;
const ANSWER_LIST = 'answers';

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
