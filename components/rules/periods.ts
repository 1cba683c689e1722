import { uniq } from 'es-toolkit';

import { formatInterval } from '@/domain/measures/format';

import type { Option } from '../ui/Choices';

/** The usual lengths of time, and the rule's own if it was given another through the API. */
export function periodOptions(usualMinutes: number[], currentS: number): Option<number>[] {
  return uniq([...usualMinutes.map((minutes) => minutes * 60), currentS])
    .sort((a, b) => a - b)
    .map((seconds) => ({ value: seconds, label: seconds === 0 ? 'At once' : formatInterval(seconds) }));
}
