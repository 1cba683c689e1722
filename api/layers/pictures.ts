import { attempt } from 'es-toolkit';
import { imageSize } from 'image-size';

/** The size of a picture that every browser can draw. Null for anything else, SVG too, which can hold scripts. */
export function pictureSize(bytes: Uint8Array): { width: number; height: number } | null {
  const start = Buffer.from(bytes.subarray(0, 12)).toString('latin1');
  return /^(\x89PNG|\xff\xd8\xff|RIFF[^]{4}WEBP)/.test(start) ? attempt(() => imageSize(bytes))[1] : null;
}
