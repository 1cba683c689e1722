import type { Summary } from '@/domain/readings/summaries';

/** `series` is a channel's number (see `seriesOf`), so `(series, ts)` is the unique key of a reading. */
export interface ReadingTables {
  readings: { series: number; ts: number; value: number };
  summaries: Summary & { series: number; width: number };
}
