import { withThousands } from '../measures/format';

const MEGABYTE = 2 ** 20;

export const MAX_FILE_BYTES = 50 * MEGABYTE;
export const MAX_LOGGER_FILE_BYTES = 250 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
/** Unpacked: about a million cells. A workbook is read whole, in over ten times as much memory. */
export const MAX_LOGGER_WORKBOOK_BYTES = 50 * MEGABYTE;

const MOST = {
  rows: 100_000,
  columns: 1000,
  stations: 2000,
  channels: 20_000,
  dates: 100_000,
  'boundary points': 1_000_000,
  'files inside it': 10_000,
  'levels of nesting': 64,
};
export const MAX_ROWS = MOST.rows;

/** A fault of the file as a whole. Its message names the cause and is shown to the user. */
export class FileError extends Error {}

export function checkLimit(things: keyof typeof MOST, count: number): void {
  if (count > MOST[things])
    throw new FileError(
      `The file has more than ${withThousands(MOST[things])} ${things}, which is the limit. Split or simplify it.`,
    );
}

export function megabytes(bytes: number): string {
  return `${Math.ceil(bytes / MEGABYTE)} MB`;
}
