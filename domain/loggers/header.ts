import { range, takeRightWhile, uniq } from 'es-toolkit';

import { FileError } from '../imports/limits';
import { numbering } from '../imports/table';
import { QUANTITIES, type Quantity } from '../measures/quantities';
import type { Body } from './body';
import { MAKERS, MISSING_NUMBERS, type Maker } from './makers';
import { knownUnit, splitUnit, unitInCell } from './names';
import { folded, MENTIONS_TIME, STATISTIC } from './vocabulary';

/** What a file says of one of its columns or, in a long table, of one of its variables. */
export interface Heading {
  /** The header as written, which a new channel takes as its key. */
  key: string;
  label: string;
  /** The part of the label that says what is measured. */
  name: string;
  unit?: string;
  quantity?: Quantity;
  depth_cm?: number;
  /** The logger added it up over each interval. */
  isTotal?: boolean;
  missing: number[];
}

export interface Header {
  headings: Heading[];
  /** The row of names, and all that stands above the data as text. */
  names: string[];
  text: string;
  format: string | null;
}

/** Leaves room for the number of a repeat. */
export const LONGEST_KEY = 94;
const LONGEST_LINE = 500;
const MOST_HEADER_ROWS = 5;

/** A line of dashes, or the widths of an RDB file. */
const RULE = /^([-=_+: ]*|\d+[sdn])$/;
const TIME_FORMAT = /^(TS|#yr|[[(].*[\])]|[YMDHSymdhs]{2,4}([-/.: ][YMDHSymdhs]{2,4})+)$/;

function tidy(cell = ''): string {
  return cell.slice(0, LONGEST_LINE).replace(/[\s\0]+/g, ' ');
}

function mostly(cells: string[], test: (cell: string) => unknown): boolean {
  const filled = cells.filter(Boolean);
  return filled.filter(test).length >= filled.length / 2;
}

const isStatistics = (cells: string[]): boolean => mostly(cells, (cell) => STATISTIC.test(folded(cell)));
const isUnits = (cells: string[]): boolean =>
  TIME_FORMAT.test(cells[0]) || mostly(cells, (cell) => knownUnit(cell) ?? /^[[(].*[\])]$|^\S+\/\S+$/.test(cell));

/** Finds the row of names among the rows just above the data, of which the others may give groups, units or statistics. */
function headerRows(above: string[][], { kinds }: Body): { over: string[][]; names: string[]; under: string[][] } {
  const rows = above.filter((cells) => !cells.every((cell) => RULE.test(cell))).slice(-MOST_HEADER_ROWS);
  const used = range(kinds.length).filter((column) => kinds[column] !== 'missing');
  const isWide = (cells: string[]): boolean => used.filter((column) => cells[column]).length > used.length / 2;
  const namesTime = (cells: string[]): boolean =>
    (kinds.includes('date') ? [cells[kinds.indexOf('date')] ?? ''] : cells).some(
      (cell) => MENTIONS_TIME.test(folded(cell)) && !TIME_FORMAT.test(cell) && !cell.endsWith(':'),
    );
  const wide = rows.filter(isWide);
  const names =
    wide.findLast(namesTime) ?? wide.findLast((cells) => !isUnits(cells) && !isStatistics(cells)) ?? wide.at(-1);
  if (!names) throw new FileError('The file has no header. Add a row above the readings that names each column.');
  const place = rows.indexOf(names);
  return { over: takeRightWhile(rows.slice(0, place), isWide), names, under: rows.slice(place + 1) };
}

function describe(header: string, maker: Maker | undefined, notes: Record<string, string>[]): Omit<Heading, 'key'> {
  const note = notes.find(({ column }) => folded(column) === folded(header));
  const clutter = maker?.clutter?.exec(header);
  const { name, unit } = splitUnit(note?.description ?? header.replace(clutter?.[0] ?? '', ''));
  const own = maker?.columns?.find((column) => column.header.test(header));
  const depth = own?.header.exec(header)?.groups?.depth;
  // A description goes on to the method: "Turbidity, water, unfiltered, monochrome near infra-red LED light".
  const shortName = note?.description ? name.replace(/^(temperature, \w+|[^,]+).*/i, '$1') : name;
  return {
    name: shortName,
    label: own?.quantity
      ? `${QUANTITIES[own.quantity].label} at ${depth} cm`
      : `${shortName} ${clutter?.groups?.label ?? ''}`.trim(),
    unit: unitInCell(note?.unit) ?? unit ?? own?.unit,
    quantity: own?.quantity,
    depth_cm: depth === undefined ? undefined : Number(depth),
    missing: [...MISSING_NUMBERS, ...(own?.missing ?? [])],
  };
}

export function readHeader(grid: string[][], body: Body): Header {
  const above = grid.slice(0, body.start).map((cells) => cells.map(tidy));
  const lines = above.map((cells) => tidy(cells.join(' ')).trim());
  const text = lines.filter(Boolean).join('\n');
  const [format = null, maker] = Object.entries(MAKERS).find(([, { mark }]) => mark.test(text)) ?? [];
  const notes = maker?.note ? Array.from(text.matchAll(maker.note), ({ groups = {} }) => groups) : [];

  const { over, names, under } = headerRows(above, body);
  const statistics = under.find(isStatistics);
  const others = under.filter((cells) => cells !== statistics);
  const units = others.find(isUnits) ?? others.find((cells) => cells.some(knownUnit));
  const measured = names.filter((name, column) => name && body.kinds[column] === 'number');
  const { rows, joint } = maker?.names ?? { rows: uniq(measured).length < measured.length ? 3 : 1, joint: ' / ' };
  const groups = rows > 1 ? over.slice(1 - rows) : [];

  const [distinctKey, distinctLabel] = [numbering(), numbering()];
  const headings = names.map((name, column): Heading => {
    const cell = name || (under.at(-1)?.[column] ?? '');
    const parts = [...groups.map((cells) => cells[column]), cell.replace(/^# ?(?=\S)/, '')].filter(Boolean);
    const key = parts.join(joint) || `Column ${column + 1}`;
    const [own = key, ...groupNames] = joint === ' ' ? [key] : parts.toReversed();
    const heading = describe(own, maker, notes);
    const label = groupNames.length > 0 ? `${heading.label}, ${groupNames.at(-1)}` : heading.label;
    return {
      ...heading,
      // A database calls the level in one export "Value", and the flow in the next.
      key: distinctKey((/^value$/i.test(key) ? label : key).slice(0, LONGEST_KEY).trim()),
      label: distinctLabel(label.slice(0, LONGEST_KEY).trim()),
      unit: unitInCell(units?.[column]) ?? heading.unit,
      isTotal: /^(tot|total|sum)$/i.test(statistics?.[column] ?? ''),
    };
  });
  return { headings, names, text, format };
}
