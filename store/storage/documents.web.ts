import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { Draft } from './documents';

/** IndexedDB copies a text in one task, and a blob not at all, so a long draft is gathered in blobs. */
const BLOB_FROM = 250_000;

const documents = createStore('lapwing', 'documents');

export async function readDocument(key: string): Promise<string | undefined> {
  const stored = await get<string | Blob>(key, documents);
  return stored instanceof Blob ? stored.text() : stored;
}

export async function draftDocument(key: string): Promise<Draft> {
  const blobs: Blob[] = [];
  let rest = '';
  return {
    append(text) {
      rest += text;
      if (rest.length < BLOB_FROM) return;
      blobs.push(new Blob([rest]));
      rest = '';
    },
    finish: () => set(key, blobs.length > 0 ? new Blob([...blobs, rest]) : rest, documents),
  };
}

export function writeDocument(key: string, text: string): Promise<void> {
  return set(key, text, documents);
}

export function removeDocument(key: string): Promise<void> {
  return del(key, documents);
}

export async function clearDocuments(sparedFolders: readonly string[] = []): Promise<void> {
  const others = (await keys<string>(documents)).filter((key) => !sparedFolders.includes(key.split('/')[0]));
  await delMany(others, documents);
}
