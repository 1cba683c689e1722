import { getDocumentAsync } from 'expo-document-picker';

import { MINUTE } from '@/domain/time';

import { download } from '../server/request';
import type { PickedFile } from './files';

async function pick(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ base64: false, multiple });
  return (assets ?? []).flatMap(({ file }) =>
    file ? { name: file.name, size: file.size, read: async () => file, formPart: file } : [],
  );
}

export async function pickFile(): Promise<PickedFile | undefined> {
  return (await pick(false)).at(0);
}

export function pickFiles(): Promise<PickedFile[]> {
  return pick(true);
}

export async function saveFile(name: string, mimeType: string, content: ArrayBuffer | string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

export async function saveDownload(name: string, mimeType: string, path: string): Promise<void> {
  await saveFile(name, mimeType, await download(path));
}
