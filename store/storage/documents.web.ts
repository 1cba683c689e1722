import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const documents = createStore('lapwing', 'documents');

export function readDocument(key: string): Promise<string | undefined> {
  return get<string>(key, documents);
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
