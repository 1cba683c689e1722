import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { store } from '../index';
import { CallError, UNREACHABLE } from '../server/http';
import { sharingFolder } from '../storage/documents';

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

/** Only the last file is kept, since it can hold keys or another user's data. */
function fileToShare(name: string): File {
  const folder = sharingFolder();
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  // Beyond what file systems refuse, Android fails on the characters that Expo leaves unescaped in an address.
  return new File(folder, name.replace(/[\\/:*?"<>|#%[\]^`{}\p{Cc}]/gu, '_'));
}

/** Opens the system's share sheet. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = fileToShare(name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** The same for a file on the server. The system writes it to disk as it comes, so it need not fit in memory. */
export async function saveDownload(name: string, mimeType: string, path: string): Promise<void> {
  const { session, credentials } = store.getState();
  const headers = { Authorization: `Bearer ${credentials.token}`, 'X-Org-Id': session.orgId ?? '' };
  const file = fileToShare(name);
  // On Android a task bears a minute of silence, and `File.downloadFileAsync` only ten seconds.
  const task = File.createDownloadTask(session.serverUrl + path, file, { headers, sessionType: 'foreground' });
  await task.downloadAsync().catch((error: Error) => {
    if (!/HTTP 4\d\d/.test(error.message)) throw new CallError(UNREACHABLE);
    throw new Error('The server no longer offers you this file. Export it again.');
  });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
