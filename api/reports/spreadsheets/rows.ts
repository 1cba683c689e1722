import { csvFile, csvLines } from '@/domain/csv';
import { isoWithOffset } from '@/domain/reports/isoWithOffset';

import type { Slice } from './slices';

export const COLUMNS = ['time', 'site', 'device', 'channel', 'value', 'unit', 'channel_id'];

export type FileContent = (slices: AsyncIterable<Slice>) => AsyncIterable<string | Uint8Array>;

/** Each row has a cell for each of `COLUMNS`. Users' text is the same in all of them, and so is escaped only once. */
export function rowsOf(
  { channel, times, values }: Slice,
  escape: (text: string) => string,
  timeCell: (ts: number) => string | number = isoWithOffset(channel.timezone),
): (string | number)[][] {
  const texts = [channel.site_name, channel.device_name, channel.label || channel.key, channel.unit, channel.id];
  const [site, device, label, unit, id] = texts.map(escape);
  return Array.from(times, (ts, index) => [timeCell(ts), site, device, label, values[index], unit, id]);
}

export const csvContent: FileContent = async function* (slices) {
  const escape = (text: string): string => csvLines([[text]]).slice(0, -'\r\n'.length);
  yield csvFile(COLUMNS);
  for await (const slice of slices)
    yield `${rowsOf(slice, escape)
      .map((row) => row.join(','))
      .join('\r\n')}\r\n`;
};

export const jsonContent: FileContent = async function* (slices) {
  const escape = (text: string): string => JSON.stringify(text).slice(1, -1);
  const field = (cell: string | number, column: number): string =>
    `"${COLUMNS[column]}":${typeof cell === 'number' ? cell : `"${cell}"`}`;
  let before = '[\n';
  for await (const slice of slices) {
    yield (
      before +
      rowsOf(slice, escape)
        .map((row) => `{${row.map(field).join(',')}}`)
        .join(',\n')
    );
    before = ',\n';
  }
  yield '\n]\n';
};
