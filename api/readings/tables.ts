import type { Correction } from '@/domain/corrections/calls';

/** `series` is a channel's number: see `seriesOf`. */
export interface Block {
  series: number;
  last_ts: number;
  first_ts: number;
  count: number;
  packed: Uint8Array;
}

/** The hours of a span that begins at `start`. What it says of times from `valid_to` on is out of date. */
export interface SummaryRow {
  series: number;
  start: number;
  valid_to: number;
  packed: Uint8Array;
  /** The same hours, added up by the site's days. */
  days: Uint8Array | null;
}

/** Times that one import added to one channel. */
interface UndoRow {
  undo_id: string;
  series: number;
  first_ts: number;
  last_ts: number;
  device_id: string;
  expires_at: number;
  packed: Uint8Array;
}

export interface CorrectionRow extends Pick<Correction, 'id' | 'action' | 'reason'> {
  device_id: string;
  slot: number;
  from_ts: number;
  to_ts: number;
  amount: number;
  /** Other than 1 only for a change of unit. */
  gain: number;
  created_at: number;
}

export interface ReadingTables {
  corrections: CorrectionRow;
  reading_blocks: Block;
  reading_summaries: SummaryRow;
  reading_undo: UndoRow;
  /** Channels that still have readings in the layout of 0.1, all of them older than `before_ts`. */
  unconverted_series: { series: number; device_id: string; timezone: string; before_ts: number };
}
