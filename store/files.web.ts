import { getDocumentAsync } from 'expo-document-picker';

import { MINUTE } from '@/domain/time';

import type { PickedFile } from './files';

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  return file && { name: file.name, size: file.size, read: async () => file, formPart: file };
}

export async function saveFile(name: string, mimeType: string, content: ArrayBuffer | string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
