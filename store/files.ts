import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharingFolder } from './storage/documents';

/** Undefined when the user chose nothing. */
export async function pickFile(): Promise<
  { name: string; size: number; read(): Promise<Blob | ArrayBuffer> } | undefined
> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  return asset && { name: asset.name, size: asset.size ?? 0, read: () => new File(asset.uri).arrayBuffer() };
}

/** Opens the system's share sheet. Only the last file is kept, since it can hold keys or another user's data. */
export async function saveFile(name: string, mimeType: string, content: ArrayBuffer | string): Promise<void> {
  const folder = sharingFolder();
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  const file = new File(folder, name.replace(/[\\/:*?"<>|#%]/g, '_'));
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
