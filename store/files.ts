import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharingFolder } from './storage/documents';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Blob | ArrayBuffer>;
  /** The file as `FormData` takes it. */
  formPart: Blob;
}

function toPicked({ name, size = 0, uri }: DocumentPickerAsset): PickedFile {
  // React Native sends a part from its address, and on Android only if it has a type.
  const formPart = { uri, name, type: 'application/octet-stream' } as unknown as Blob;
  return { name, size, read: () => new File(uri).arrayBuffer(), formPart };
}

/** Undefined when the user chose nothing. */
export async function pickFile(): Promise<PickedFile | undefined> {
  return (await getDocumentAsync()).assets?.map(toPicked).at(0);
}

export async function pickFiles(): Promise<PickedFile[]> {
  return (await getDocumentAsync({ multiple: true })).assets?.map(toPicked) ?? [];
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
