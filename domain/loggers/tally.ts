import type { Point } from '../monitor/readings';

const MOST_SPANS = 80;

interface Span {
  low: Point;
  high: Point;
}

function joined(first: Span, second = first): Span {
  return {
    low: second.low.value < first.low.value ? second.low : first.low,
    high: second.high.value > first.high.value ? second.high : first.high,
  };
}

/** Counts a column's readings, and keeps the lowest and highest of every so many, so that a graph shows each spike. */
export class Tally {
  count = 0;
  first = Infinity;
  last = -Infinity;
  private spans: Span[] = [];
  private spanLength = 1;

  add(point: Point): void {
    if (this.count === this.spanLength * MOST_SPANS) {
      this.spans = this.spans.flatMap((span, place, all) => (place % 2 === 0 ? joined(span, all[place + 1]) : []));
      this.spanLength *= 2;
    }
    const span = this.spans.at(Math.floor(this.count / this.spanLength));
    if (!span) this.spans.push({ low: point, high: point });
    else if (point.value < span.low.value) span.low = point;
    else if (point.value > span.high.value) span.high = point;
    this.first = Math.min(this.first, point.ts);
    this.last = Math.max(this.last, point.ts);
    this.count++;
  }

  /** In time order. The lowest and the highest of all are among them. */
  points(): Point[] {
    return [...new Set(this.spans.flatMap(({ low, high }) => [low, high]))].sort((a, b) => a.ts - b.ts);
  }
}
