import type { JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';

import { readingConversion } from './conversion';
import { readingPurges } from './purge';
import { summaryBuilding } from './summaryJob';
import { undoExpiry } from './undo';

export function readingJobs(services: Services): JobHandler[] {
  return [summaryBuilding(services), readingPurges(services), undoExpiry(services), readingConversion(services)];
}
