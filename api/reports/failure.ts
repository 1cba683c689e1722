import type { Logger } from 'pino';

import { toApiError } from '@/api/platform/http/errors';

/** What to tell the user of a job that failed. One that a shutdown cut short has not failed, and is run again. */
export function reasonOfFailure(error: unknown, signal: AbortSignal, log: Logger): string {
  signal.throwIfAborted();
  const known = toApiError(error);
  if (known !== error) log.error({ err: error }, 'A file could not be built');
  return known.message;
}
