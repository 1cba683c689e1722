import { createAnnotation, deleteAnnotation } from '@/domain/graphs/calls';
import { toIso } from '@/domain/time';
import { CHECKED_EVENT } from '@/domain/today/calls';

import { submitNew, submitRemoval } from '../queue/listed';
import { serverNow } from '../server/clock';
import { newId } from './ids';

export async function checkDevice(deviceId: string, name: string): Promise<void> {
  const event = { ...CHECKED_EVENT, id: newId(), scope_id: deviceId, start_ts: toIso(serverNow()), end_ts: null };
  await submitNew(createAnnotation, { ...event, scope: 'device' }, `Tick off ${name}`);
}

export async function uncheckDevice(eventId: string, name: string): Promise<void> {
  await submitRemoval(deleteAnnotation, eventId, `Take the tick off ${name}`);
}
