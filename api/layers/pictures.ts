import { attempt } from 'es-toolkit';
import { imageSize } from 'image-size';

/** The size of a picture that every browser can draw. Null for anything else, SVG too, which can hold scripts. */
export function pictureSize(bytes: Uint8Array): { width: number; height: number } | null {
  const start = Buffer.from(bytes.subarray(0, 12)).toString('latin1');
  const size = /^(\x89PNG|\xff\xd8\xff|RIFF[^]{4}WEBP)/.test(start) ? attempt(() => imageSize(bytes))[1] : null;
  // EXIF's orientations 5 to 8 are quarter turns, which browsers apply.
  return size && (size.orientation ?? 1) >= 5 ? { width: size.height, height: size.width } : size;
}

const JPEG_SCAN = 0xffda;
const JPEG_END = Buffer.from([0xff, 0xd9]);

/** Whether a picture that has a size ends before its last part, as after a broken download. */
export function isCutOff(bytes: Uint8Array): boolean {
  const picture = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (picture.toString('latin1', 0, 4) === 'RIFF') return picture.length < picture.readUInt32LE(4) + 8;
  if (picture.toString('latin1', 1, 4) === 'PNG') return !picture.includes('\0\0\0\0IEND');
  // The segments before the scan can hold a thumbnail, with an end of its own.
  let segment = 2;
  while (segment + 4 <= picture.length && picture.readUInt16BE(segment) !== JPEG_SCAN) {
    const isPadding = picture[segment + 1] === 0xff;
    segment += isPadding ? 1 : 2 + picture.readUInt16BE(segment + 2);
  }
  return !picture.includes(JPEG_END, segment);
}
