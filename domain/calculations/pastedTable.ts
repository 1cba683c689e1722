import Papa from 'papaparse';

import { currentLocale, rivalReadings } from '../locale';
import type { Table } from './methods/table';

const GROUPED = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const NUMERIC = /^-?[.,]?\d[\d.,eE+-]*$/;
/** An expanded USGS rating has a column between level and flow, for a shift that the flow already includes. */
const USGS_SHIFTS = /^INDEP\W+SHIFT\W+DEP/m;

function ambiguity(cell: string): string {
  return `"${cell}" could be read two ways. Paste the numbers without thousands separators`;
}

/** The two columns of rows copied from a spreadsheet, below any headings. Returns why, if they cannot be read. */
export function parsePastedTable(text: string): Table['points'] | string {
  const body = text.slice(Math.max(0, text.search(/^[ \t"]*-?[.,]?\d[\d.,eE+-]*"?[\t;, ]+"?-?[.,]?\d/m)));
  const delimiter = ['\t', ';', ', ', ' ', ','].find((mark) => body.trim().split(/\s*\n/)[0].includes(mark));
  const hasShifts = USGS_SHIFTS.test(text);
  const wholeRows = Papa.parse<string[]>(body, { delimiter, skipEmptyLines: 'greedy' }).data.map((cells) =>
    cells
      .map((cell) => cell.trim())
      .filter(Boolean)
      .filter((_cell, column) => !hasShifts || column !== 1),
  );
  const crowded = wholeRows.findIndex((cells) => cells.slice(2).some((cell) => NUMERIC.test(cell)));
  if (crowded >= 0) return `Row ${crowded + 1} has more than two numbers. Paste only the reading and its result`;

  const rows = wholeRows.map((cells) => cells.slice(0, 2));
  const cells = rows.flat();
  const withCommas = cells.filter((cell) => cell.includes(','));
  const withPoints = cells.filter((cell) => cell.includes('.'));
  const hasOtherMarks = cells.some((cell) => /\.|,.*,/.test(cell));
  const hasDecimalComma =
    withCommas.some((cell) => !GROUPED.test(cell)) || (currentLocale().decimalMark === ',' && !hasOtherMarks);
  if (withCommas.length > 0 && hasDecimalComma === hasOtherMarks) return ambiguity(withCommas[0]);
  if (withPoints.length > 0 && withPoints.every(rivalReadings)) return ambiguity(withPoints[0]);

  const points: Table['points'] = [];
  for (const row of rows) {
    const [input, output] = row.map((cell) => Number(cell.replaceAll(',', hasDecimalComma ? '.' : '')));
    if (!Number.isFinite(input) || !Number.isFinite(output))
      return `Row ${points.length + 1} is not two numbers: ${row.join(' ')}`;
    points.push([input, output]);
  }
  const isTopDown = points.every(([input], index) => index === 0 || input < points[index - 1][0]);
  return isTopDown ? points.reverse() : points;
}
