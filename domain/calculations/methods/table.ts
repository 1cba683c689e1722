import type { Flagged } from '../flags';

export interface Table {
  points: [number, number][];
  log_offset?: number | null;
}

export function tableProblem({ points, log_offset: offset }: Table): string | undefined {
  const misplaced = points.findIndex(([input], row) => row > 0 && input <= points[row - 1][0]);
  if (misplaced > 0)
    return `Row ${misplaced + 1} is out of order: ${points[misplaced][0]} must be more than the ${points[misplaced - 1][0]} above it`;
  if (typeof offset !== 'number') return undefined;
  // A creek that dries up has rows of no flow, down to its bed.
  const firstFlow = Math.max(
    0,
    points.findIndex(([, output]) => output !== 0),
  );
  const unfit = points.findIndex(([input, output], row) => row >= firstFlow && (input <= offset || output <= 0));
  if (unfit < 0) return undefined;
  return `Row ${unfit + 1} does not fit a rating: its reading must be above the offset, and its result above 0`;
}

/** The last row that is not above the input. */
function rowAt(points: Table['points'], input: number): number {
  let low = 0;
  for (let high = points.length - 1; low < high;) {
    const middle = Math.ceil((low + high) / 2);
    if (points[middle][0] <= input) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** What lies past an end of a table is known only to be over or under that end's value. */
export function lookUp({ points, log_offset: offset }: Table, input: number): number | Flagged {
  const first = points[0];
  const last = points[points.length - 1];
  const rises = last[1] >= first[1];
  if (input < first[0]) return { value: first[1], flag: rises ? 'under' : 'over' };
  if (input > last[0]) return { value: last[1], flag: rises ? 'over' : 'under' };

  const row = rowAt(points, input);
  const [lowIn, lowOut] = points[row];
  if (input === lowIn) return lowOut;
  const [highIn, highOut] = points[row + 1];
  // No flow has no logarithm, so a rating that begins there has a straight first stretch.
  if (typeof offset !== 'number' || lowOut === 0)
    return lowOut + ((highOut - lowOut) * (input - lowIn)) / (highIn - lowIn);
  const share = Math.log((input - offset) / (lowIn - offset)) / Math.log((highIn - offset) / (lowIn - offset));
  return lowOut * (highOut / lowOut) ** share;
}
