// Large data goes to files, because AsyncStorage on Android allows 2 MB an entry and 6 MB in all.
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const root = (): Directory => new Directory(Paths.document, 'stored');

/** Among the documents, so that signing out clears it too. */
export const sharingFolder = (): Directory => new Directory(root(), 'shared');

/** What comes before a key's first slash names its folder. */
async function fileOf(key: string): Promise<File> {
  return new File(root(), key.split('/')[0], `${await digestStringAsync(CryptoDigestAlgorithm.SHA256, key)}.json`);
}

export async function readDocument(key: string): Promise<string | undefined> {
  const file = await fileOf(key);
  return file.exists ? file.text() : undefined;
}

/** A document being written in parts. The old one stays until it is finished. A key has one draft at a time. */
export interface Draft {
  append(text: string): void;
  finish(): Promise<void>;
}

/** Written beside the old file and then moved, so that a phone that dies meanwhile keeps the old one. */
export async function draftDocument(key: string): Promise<Draft> {
  const file = await fileOf(key);
  const draft = new File(`${file.uri}.draft`);
  let started = false;
  return {
    append(text) {
      if (!started) file.parentDirectory.create({ idempotent: true, intermediates: true });
      draft.write(text, { append: started });
      started = true;
    },
    finish: async () => draft.moveSync(file, { overwrite: true }),
  };
}

export async function writeDocument(key: string, text: string): Promise<void> {
  const draft = await draftDocument(key);
  draft.append(text);
  await draft.finish();
}

export async function removeDocument(key: string): Promise<void> {
  const file = await fileOf(key);
  if (file.exists) file.delete();
}

export async function clearDocuments(sparedFolders: readonly string[] = []): Promise<void> {
  for (const folder of root().exists ? root().list() : []) if (!sparedFolders.includes(folder.name)) folder.delete();
}
