// Tiles and plans, on their way between the app and the painter.

import { transfer } from 'comlink';

import type { Layer } from '@/domain/layers/schemas';

import { emit } from '../bridge';
import type { FileRequest } from '../background/layerFiles';
import { painter } from './painter';

const kinds = new Map<number, Layer['kind']>();

export function askForFile({ kind, ...file }: FileRequest): void {
  kinds.set(file.request, kind);
  emit({ type: 'needFile', ...file });
}

/** Pictures are decoded here, because in WebKit the worker of a page that was opened as a file can read no blob. */
async function decode(base64: string, kind: Layer['kind'] | undefined): Promise<ImageBitmap | ArrayBuffer> {
  const body = await fetch(`data:application/octet-stream;base64,${base64}`);
  return kind === 'vector' ? body.arrayBuffer() : createImageBitmap(await body.blob());
}

export async function handOverFile(request: number, base64: string | null): Promise<void> {
  // A damaged tile leaves a gap, as a missing one does.
  const file = base64 ? await decode(base64, kinds.get(request)).catch(() => undefined) : undefined;
  kinds.delete(request);
  await painter.receiveFile(request, file && transfer(file, [file]));
}
