/**
 * Packs columns of numbers without losing a bit. This is a stored format:
 *
 *     a byte, 1 if the rest is deflated; the number of rows; then for each column, its decimal places and its tokens
 *
 * All numbers are base-128 varints. A token is the difference from the row before, counted in the column's last
 * decimal place and zigzagged, or one of the two marks below.
 */
import { deflateRawSync, inflateRawSync } from 'node:zlib';

/** Followed by the eight bytes, little-endian, of a number that the column's decimal places cannot hold. */
const FLOAT = 0;
/** Followed by how many rows repeat the last decimal. */
const RUN = 1;
const FIRST_DIFFERENCE = 2;

const SHORTEST_RUN = 8;
const SCALES = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9];
/** Keeps every token an exact integer. */
const LARGEST_SCALED = 2 ** 50;
const MOST_BYTES_A_NUMBER = 9;

function fits(value: number, scale: number): boolean {
  // Adding 0 turns -0 into 0, which is what would come back.
  const scaled = Math.round(value * scale) + 0;
  return Math.abs(scaled) <= LARGEST_SCALED && Object.is(scaled / scale, value);
}

/** The fewest that hold every value which is a decimal at all. */
function decimalPlacesOf(column: number[]): number {
  let places = 0;
  for (const value of column) {
    let needed = places;
    while (needed < SCALES.length && !fits(value, SCALES[needed])) needed++;
    if (needed < SCALES.length) places = needed;
  }
  return places;
}

class Cursor {
  at = 0;

  constructor(readonly bytes: Buffer) {}

  writeVarint(value: number): void {
    let rest = value;
    for (; rest >= 128; rest = Math.floor(rest / 128)) this.bytes[this.at++] = (rest & 127) | 128;
    this.bytes[this.at++] = rest;
  }

  readVarint(): number {
    let value = 0;
    for (let weight = 1; ; weight *= 128) {
      const byte = this.bytes[this.at++];
      value += (byte & 127) * weight;
      if ((byte & 128) === 0) return value;
    }
  }
}

function writeColumn(cursor: Cursor, column: number[]): void {
  const places = decimalPlacesOf(column);
  const scale = SCALES[places];
  cursor.writeVarint(places);
  let previous = 0;
  for (let row = 0; row < column.length; row++) {
    const value = column[row];
    if (!fits(value, scale)) {
      cursor.writeVarint(FLOAT);
      cursor.at = cursor.bytes.writeDoubleLE(value, cursor.at);
      continue;
    }
    const difference = Math.round(value * scale) - previous;
    cursor.writeVarint(FIRST_DIFFERENCE + (difference < 0 ? -2 * difference - 1 : 2 * difference));
    previous += difference;

    let repeats = 0;
    while (row + repeats + 1 < column.length && Object.is(column[row + repeats + 1], value)) repeats++;
    if (repeats < SHORTEST_RUN) continue;
    cursor.writeVarint(RUN);
    cursor.writeVarint(repeats);
    row += repeats;
  }
}

function readColumn(cursor: Cursor, rows: number): number[] {
  const scale = SCALES[cursor.readVarint()];
  const column: number[] = [];
  let scaled = 0;
  while (column.length < rows) {
    const token = cursor.readVarint();
    if (token === FLOAT) {
      column.push(cursor.bytes.readDoubleLE(cursor.at));
      cursor.at += Float64Array.BYTES_PER_ELEMENT;
    } else if (token === RUN) {
      for (let repeats = cursor.readVarint(); repeats > 0; repeats--) column.push(scaled / scale);
    } else {
      const zigzag = token - FIRST_DIFFERENCE;
      scaled += zigzag & 1 ? (-1 - zigzag) / 2 : zigzag / 2;
      column.push(scaled / scale);
    }
  }
  return column;
}

/** The columns are of one length. Deflating takes longer than all the rest, so it is for what will be kept as it is. */
export function pack(columns: number[][], { deflate }: { deflate: boolean }): Uint8Array {
  const rows = columns[0].length;
  const cursor = new Cursor(Buffer.allocUnsafe((rows + 1) * columns.length * MOST_BYTES_A_NUMBER));
  cursor.writeVarint(rows);
  for (const column of columns) writeColumn(cursor, column);
  const plain = cursor.bytes.subarray(0, cursor.at);
  const body = deflate ? deflateRawSync(plain) : plain;
  const packed = new Uint8Array(1 + body.length);
  packed[0] = Number(deflate);
  packed.set(body, 1);
  return packed;
}

export function unpack(packed: Uint8Array): number[][] {
  const body = Buffer.from(packed.buffer, packed.byteOffset + 1, packed.length - 1);
  const cursor = new Cursor(packed[0] ? inflateRawSync(body) : body);
  const rows = cursor.readVarint();
  const columns: number[][] = [];
  while (cursor.at < cursor.bytes.length) columns.push(readColumn(cursor, rows));
  return columns;
}

/** Times are packed as the seconds since the one before, which seldom change. */
export function timesToSteps(times: number[]): number[] {
  return times.map((time, row) => (row === 0 ? time : time - times[row - 1]) / 1000);
}

export function stepsToTimes(steps: number[]): number[] {
  const times: number[] = [];
  let time = 0;
  for (const step of steps) {
    time += Math.round(step * 1000);
    times.push(time);
  }
  return times;
}
