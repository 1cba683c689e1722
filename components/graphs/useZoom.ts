import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { FixedRange, Range } from '@/domain/graphs/ranges';

interface Zoom {
  range: Range;
  zoomIn(range: FixedRange): void;
  /** Returns to the range before the first zoom. */
  zoomOut: (() => void) | undefined;
}

/** A zoom lasts until it is undone, or another range is given. */
export function useZoom(given: Range, onRange?: (range: Range) => void): Zoom {
  const [zoom, setZoom] = useState<{ before: Range; range: FixedRange }>();
  const current = zoom && isEqual(given, onRange ? zoom.range : zoom.before) ? zoom : undefined;
  function zoomIn(range: FixedRange): void {
    setZoom({ before: current?.before ?? given, range });
    onRange?.(range);
  }
  function zoomOut(): void {
    setZoom(undefined);
    onRange?.(current?.before ?? given);
  }
  return { range: current?.range ?? given, zoomIn, zoomOut: current && zoomOut };
}
