import { forbidden, invalid, unauthorized, unavailable, type ApiError } from '@/api/platform/http/errors';
import type { IngestResult } from '@/domain/readings/calls';

import type { Intake, Refusal } from './intake';
import type { InboundMessage } from './pipeline';

export const REFUSALS: Record<Refusal, ApiError> = {
  unknown_key: unauthorized('This device key is not known. It may have been replaced by a new one.'),
  archived: forbidden('This device is archived. Restore it to send readings.'),
  overloaded: unavailable('The server is receiving more than it can store. Send this again shortly.', 2),
  not_stored: unavailable('The readings could not be stored. Send them again shortly.'),
};

/** The status of an answer to a device: 422 when it sent readings and none was usable. */
export function ingestStatus({ accepted, duplicates, rejected }: IngestResult): number {
  return rejected.length > 0 && accepted + duplicates === 0 ? 422 : 200;
}

/** A message that cannot be read is submitted too, so that Last message shows it. */
export async function submitOrThrow(intake: Intake, inbound: InboundMessage): Promise<IngestResult> {
  const outcome = await intake.submit(inbound);
  if (typeof outcome === 'string') throw REFUSALS[outcome];
  const { fault, result } = outcome;
  if (fault) throw invalid(fault.field, fault.message);
  return result;
}
