import { DAY, localDaysFrom, SECOND } from '../time';
import { MAX_GRAPH_POINTS } from './calls';

const ROUND_WIDTHS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 21_600, 43_200].map(
  (seconds) => seconds * SECOND,
);

export interface Buckets {
  width: number;
  /** Each bucket runs from one edge up to the next. The first and last can lie outside the range. */
  edges: number[];
}

function edgesOf(from: number, to: number, width: number, timeZone: string): number[] {
  const days = width / DAY;
  const midnightAfter = localDaysFrom(from, timeZone);
  // Buckets within a day are counted from the epoch; whole days follow the site's midnights, over clock changes too.
  const edgeAt = Number.isInteger(days)
    ? (index: number): number => midnightAfter(index * days)
    : (index: number): number => (Math.floor(from / width) + index) * width;
  const edges = [edgeAt(0)];
  while (edges[edges.length - 1] < to) edges.push(edgeAt(edges.length));
  return edges;
}

/** The wanted width if it gives at most 500 buckets, else the next round width that does. */
export function bucketsFor(from: number, to: number, timeZone: string, wanted = SECOND): Buckets {
  const narrowest = (to - from) / MAX_GRAPH_POINTS;
  const roundUp = (width: number): number =>
    ROUND_WIDTHS.find((round) => round >= width) ?? Math.ceil(width / DAY) * DAY;
  for (let width = wanted >= narrowest ? wanted : roundUp(narrowest); ; width = roundUp(width + 1)) {
    const edges = edgesOf(from, to, width, timeZone);
    if (edges.length <= MAX_GRAPH_POINTS + 1) return { width, edges };
  }
}
