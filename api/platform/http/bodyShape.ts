import { countOf } from '@/domain/measures/format';

import { invalid } from './errors';

const DEEPEST_NESTING = 64;
/** A boundary of 100,000 points fits. Validation spends memory on each wrong value, and 4 MB can hold two million. */
const MOST_VALUES = 360_000;

/** Refuses parsed JSON that is too deep to write out again, or has too many parts to validate. */
export function checkBodyShape(body: unknown): void {
  let values = 0;
  function visit(part: unknown, depth: number): void {
    if (typeof part !== 'object' || part === null) return;
    if (depth > DEEPEST_NESTING) throw invalid('body', `Use at most ${DEEPEST_NESTING} levels of nesting`);
    const inner: unknown[] = Array.isArray(part) ? part : Object.values(part);
    values += inner.length;
    if (values > MOST_VALUES) throw invalid('body', `Send at most ${countOf(MOST_VALUES, 'value')} in one request`);
    for (const value of inner) visit(value, depth + 1);
  }
  visit(body, 1);
}
