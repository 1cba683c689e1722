import { groupBy, meanBy, sortBy, sumBy, uniqBy } from 'es-toolkit';

import type { Quantity } from '../../measures/quantities';
import type { Figure, LeftOut, Source } from './calls';
import { FIGURES, type Combine, type FigureId } from './specs';

/** Where "good" ends and where "poor" begins, in metric units. They only rank unlike readings; alerts come from rules. */
const QUALITY_BANDS: Partial<Record<Quantity, [good: number, poor: number][]>> = {
  dissolved_oxygen: [[6.5, 5]],
  ph: [
    [6.5, 6],
    [8.5, 9],
  ],
  turbidity: [[10, 50]],
  pm25: [[15, 35]],
};

/** Up to 0 is good, and over 1 is poor. */
function badness({ quantity, value }: Pick<Source, 'quantity' | 'value'>): number {
  const bands = (quantity && QUALITY_BANDS[quantity]) ?? [];
  return Math.max(...bands.map(([good, poor]) => (value - good) / (poor - good)));
}

export function gradeOf(source: Pick<Source, 'quantity' | 'value'>): 'Good' | 'Fair' | 'Poor' {
  return badness(source) <= 0 ? 'Good' : badness(source) <= 1 ? 'Fair' : 'Poor';
}

interface Combiner {
  /** The source with the least rank is listed first. */
  rank(source: Source): number;
  merge(sorted: Source[]): Pick<Figure, 'value' | 'high' | 'trend'>;
}

const ascending = ({ value }: Source): number => value;
const descending = ({ value }: Source): number => -value;
const first: Combiner['merge'] = ([{ value, trend }]) => ({ value, trend });

const COMBINERS: Record<Combine, Combiner> = {
  lowest: { rank: ascending, merge: first },
  highest: { rank: descending, merge: first },
  worst: { rank: (source) => -badness(source), merge: first },
  mean: { rank: ascending, merge: (sorted) => ({ value: sumBy(sorted, ascending) / sorted.length }) },
  sum: { rank: descending, merge: (sorted) => ({ value: sumBy(sorted, ascending) }) },
  count: { rank: ascending, merge: (sorted) => ({ value: sorted.filter(({ value }) => value !== 0).length }) },
  range: { rank: ascending, merge: (sorted) => ({ value: sorted[0].value, high: sorted[sorted.length - 1].value }) },
};

/** Without its dry top, a probe would read as wet. So it counts only with all of its depths. */
function meanOfEachDevice(sources: Source[], leftOut: LeftOut[]): Source[] {
  const incomplete = new Set(leftOut.filter(({ reason }) => reason === 'stale').map((each) => each.device_id));
  const complete = sources.filter((source) => !incomplete.has(source.device_id));
  const byDevice = Object.values(groupBy(complete, (source) => source.device_id));
  return byDevice.map((depths) => ({ ...depths[0], value: meanBy(depths, ascending) }));
}

/** A source without last season's readings is a gap in it. */
function lastSeasonOf(sources: Source[], merge: Combiner['merge']): Figure['last_season'] {
  const known = sources.flatMap((source) => (source.last_season ? { ...source, ...source.last_season } : []));
  if (known.length === 0) return undefined;
  return { value: merge(known).value ?? 0, gaps: known.length < sources.length || known.some(({ gaps }) => gaps) };
}

export function combineSources(id: FigureId, unsorted: Source[], channelsLeftOut: LeftOut[]): Figure {
  const { rank, merge } = COMBINERS[FIGURES[id].combine];
  const sources = sortBy(FIGURES[id].perProbe ? meanOfEachDevice(unsorted, channelsLeftOut) : unsorted, [
    rank,
    'channel_id',
  ]);
  const leftOut = FIGURES[id].perProbe ? uniqBy(channelsLeftOut, (each) => each.device_id) : channelsLeftOut;
  const lists = { id, sources, source_count: sources.length, left_out: leftOut, left_out_count: leftOut.length };
  if (sources.length === 0) return { ...lists, value: null, quantity: null, unit: '' };
  const [{ quantity, unit }] = sources;
  const doubts = { gaps: sources.some(({ gaps }) => gaps), flagged: sources.some(({ flagged }) => flagged) };
  return { ...lists, quantity, unit, ...doubts, ...merge(sources), last_season: lastSeasonOf(sources, merge) };
}
