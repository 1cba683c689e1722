import type { Batch } from '@/map/protocol';

/** Where a map gets its sites, areas and pins. */
export interface MapSource {
  /** Sends everything to a page that has just started, and from then on what changes. */
  connect(send: (batch: Batch) => void): () => void;
  /** Told which pins need their labels. */
  watch?(deviceIds: string[]): void;
  /** The devices whose new values would change the picture. */
  readonly valuesShown?: Iterable<{ id: string }>;
}

/** Things that never change, such as the rows of a file. */
export function fixedSource(batch: Batch): MapSource {
  return {
    connect(send) {
      send({ ...batch, reset: true });
      return () => undefined;
    },
  };
}
