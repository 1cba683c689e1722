import { clear, createStore, del, get, set } from 'idb-keyval';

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

export function clearDocuments(): Promise<void> {
  return clear(documents);
}
