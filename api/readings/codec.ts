/**
 * Packs columns of numbers without losing a bit. This is a stored format:
 *
 *     a byte, 1 if the rest is deflated; the number of rows; then for each column, its decimal places and its tokens
 *
 * All numbers are base-128 varints. A token is the difference from the row before, counted in the column's last
 * decimal place and zigzagged, or one of the two marks below.
 */
import assert from 'node:assert';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

import { sumBy } from 'es-toolkit';

const { abs, floor, round } = Math;
const { isNaN } = Number;

/** Followed by the eight bytes, little-endian, of a number that the column's decimal places cannot hold. */
const FLOAT = 0;
/** Followed by how many rows repeat the last decimal. */
const RUN = 1;
const FIRST_DIFFERENCE = 2;

const SHORTEST_RUN = 8;
const SCALES = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9];
/** Keeps every token an exact integer. */
const MOST_UNITS = 2 ** 50;
const MOST_BYTES_A_NUMBER = 9;
/** Holds most blocks, and is small enough for Node to take it from its pool of buffers. */
const POOLED_BYTES = 2700;

/** Tells 0 from -0, as `Object.is` does much more slowly. */
function isSame(a: number, b: number): boolean {
  return a === b && (a !== 0 || 1 / a === 1 / b);
}

/** The value in units of its last decimal place, or NaN if it would not come back from that exactly. */
function scaled(value: number, scale: number): number {
  const units = floor(value * scale + 0.5);
  return isSame(units / scale, value) && abs(units) <= MOST_UNITS ? units : NaN;
}

/** The fewest that hold every value which is a decimal at all. */
function decimalPlacesOf(column: Float64Array): number {
  let places = 0;
  for (let row = 0; row < column.length; row++) {
    if (row > 0 && column[row] === column[row - 1]) continue;
    let needed = places;
    while (needed < SCALES.length && isNaN(scaled(column[row], SCALES[needed]))) needed++;
    if (needed < SCALES.length) places = needed;
  }
  return places;
}

class Cursor {
  at = 0;

  constructor(readonly bytes: Buffer) {}

  writeVarint(value: number): void {
    let rest = value;
    for (; rest >= 128; rest = floor(rest / 128)) {
      this.bytes[this.at] = (rest & 127) | 128;
      this.at++;
    }
    this.bytes[this.at] = rest;
    this.at++;
  }

  readVarint(): number {
    let byte = this.bytes[this.at];
    this.at++;
    let value = byte & 127;
    for (let weight = 128; byte >= 128; weight *= 128) {
      byte = this.bytes[this.at];
      this.at++;
      value += (byte & 127) * weight;
    }
    return value;
  }
}

/** A column as it was read, which is all that adding rows to it takes. */
export interface PackedColumn {
  bytes: Uint8Array;
  places: number;
  lastUnits: number;
}

function writeTokens(cursor: Cursor, column: Float64Array, places: number, lastUnits: number): void {
  const scale = SCALES[places];
  let previous = lastUnits;
  for (let row = 0; row < column.length; row++) {
    const value = column[row];
    const units = scaled(value, scale);
    if (isNaN(units)) {
      cursor.writeVarint(FLOAT);
      cursor.at = cursor.bytes.writeDoubleLE(value, cursor.at);
      continue;
    }
    const difference = units - previous;
    cursor.writeVarint(FIRST_DIFFERENCE + 2 * abs(difference) - (difference < 0 ? 1 : 0));
    previous = units;

    let repeats = 0;
    while (row + repeats + 1 < column.length && isSame(column[row + repeats + 1], value)) repeats++;
    if (repeats < SHORTEST_RUN) continue;
    cursor.writeVarint(RUN);
    cursor.writeVarint(repeats);
    row += repeats;
  }
}

function readColumn(cursor: Cursor, column: Float64Array): PackedColumn {
  const start = cursor.at;
  const places = cursor.readVarint();
  const scale = SCALES[places];
  let units = 0;
  for (let row = 0; row < column.length; row++) {
    const token = cursor.readVarint();
    if (token === FLOAT) {
      column[row] = cursor.bytes.readDoubleLE(cursor.at);
      cursor.at += Float64Array.BYTES_PER_ELEMENT;
    } else if (token === RUN) {
      const repeats = cursor.readVarint();
      column.fill(units / scale, row, row + repeats);
      row += repeats - 1;
    } else {
      const isNegative = token & 1;
      units += (token - FIRST_DIFFERENCE + isNegative) * (0.5 - isNegative);
      column[row] = units / scale;
    }
  }
  return { bytes: cursor.bytes.subarray(start, cursor.at), places, lastUnits: units };
}

function finish(cursor: Cursor, deflate: boolean): Uint8Array {
  const plain = cursor.bytes.subarray(0, cursor.at);
  const body = deflate ? deflateRawSync(plain) : plain;
  const packed = new Uint8Array(1 + body.length);
  packed[0] = Number(deflate);
  packed.set(body, 1);
  return packed;
}

/** The columns are of one length. Deflating takes longer than all the rest, so it is for what will be kept as it is. */
export function pack(columns: Float64Array[], { deflate }: { deflate: boolean }): Uint8Array {
  const rows = columns[0].length;
  const cursor = new Cursor(Buffer.allocUnsafe((rows + 1) * columns.length * MOST_BYTES_A_NUMBER));
  cursor.writeVarint(rows);
  for (const column of columns) {
    const places = decimalPlacesOf(column);
    cursor.writeVarint(places);
    writeTokens(cursor, column, places, 0);
  }
  return finish(cursor, deflate);
}

/** Adds rows after `oldRows` that stay packed. Undefined if a new number has more decimal places than its column. */
export function packMore(old: PackedColumn[], oldRows: number, columns: Float64Array[]): Uint8Array | undefined {
  if (columns.some((column, index) => decimalPlacesOf(column) > old[index].places)) return undefined;
  const rows = columns[0].length;
  const room = sumBy(old, ({ bytes }) => bytes.length + (rows + 1) * MOST_BYTES_A_NUMBER);
  const cursor = new Cursor(Buffer.allocUnsafe(room));
  cursor.writeVarint(oldRows + rows);
  old.forEach(({ bytes, places, lastUnits }, index) => {
    cursor.bytes.set(bytes, cursor.at);
    cursor.at += bytes.length;
    writeTokens(cursor, columns[index], places, lastUnits);
  });
  return finish(cursor, false);
}

function cursorOver(packed: Uint8Array): Cursor {
  const body = Buffer.from(packed.buffer, packed.byteOffset + 1, packed.length - 1);
  return new Cursor(packed[0] ? inflateRawSync(body, { chunkSize: POOLED_BYTES }) : body);
}

export function unpack(packed: Uint8Array): Float64Array[] {
  const cursor = cursorOver(packed);
  const rows = cursor.readVarint();
  const columns: Float64Array[] = [];
  while (cursor.at < cursor.bytes.length) {
    const column = new Float64Array(rows);
    readColumn(cursor, column);
    columns.push(column);
  }
  return columns;
}

/** For a caller that knows the number of rows. Making a column takes about as long as filling it. */
export function unpackInto(columns: Float64Array[], packed: Uint8Array): PackedColumn[] {
  const cursor = cursorOver(packed);
  assert.equal(cursor.readVarint(), columns[0].length);
  return columns.map((column) => readColumn(cursor, column));
}

/** Times are packed as the seconds since the one before, which seldom change. */
export function timesToSteps(times: Float64Array, timeBefore = 0): Float64Array {
  const steps = new Float64Array(times.length);
  for (let row = 0; row < times.length; row++)
    steps[row] = (times[row] - (row > 0 ? times[row - 1] : timeBefore)) / 1000;
  return steps;
}

/** Changes the steps in place. */
export function stepsToTimes(column: Float64Array): Float64Array {
  let time = 0;
  for (let row = 0; row < column.length; row++) {
    time += round(column[row] * 1000);
    column[row] = time;
  }
  return column;
}
