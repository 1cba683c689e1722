// Large data goes to files, because AsyncStorage on Android allows 2 MB an entry and 6 MB in all.
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.document, 'stored');

async function fileOf(key: string): Promise<File> {
  return new File(folder(), `${await digestStringAsync(CryptoDigestAlgorithm.SHA256, key)}.json`);
}

export async function readDocument(key: string): Promise<string | undefined> {
  const file = await fileOf(key);
  return file.exists ? file.text() : undefined;
}

/** Written beside the old file and then moved, so that a phone that dies meanwhile keeps the old one. */
export async function writeDocument(key: string, text: string): Promise<void> {
  const file = await fileOf(key);
  folder().create({ idempotent: true });
  const draft = new File(`${file.uri}.draft`);
  draft.write(text);
  draft.moveSync(file, { overwrite: true });
}

export async function removeDocument(key: string): Promise<void> {
  const file = await fileOf(key);
  if (file.exists) file.delete();
}

export async function clearDocuments(): Promise<void> {
  if (folder().exists) folder().delete();
}
