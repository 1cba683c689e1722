import type { BodyOf } from '@/domain/call';
import { createCorrection, deleteCorrection, enterReading, listCorrections } from '@/domain/corrections/calls';

import { submitNew, submitRemoval } from '../queue/listed';
import { submit } from '../queue/sender';
import { newId } from './ids';

export async function addCorrection(fields: BodyOf<typeof createCorrection>, channelLabel: string): Promise<void> {
  await submitNew(createCorrection, { ...fields, id: newId() }, `Correct ${channelLabel}`);
}

export async function undoCorrection(id: string, channelLabel: string): Promise<void> {
  await submitRemoval(deleteCorrection, id, `Undo a correction to ${channelLabel}`);
}

/** It is listed among the corrections, also while it waits to be sent. */
export async function addManualReading(fields: BodyOf<typeof enterReading>, channelLabel: string): Promise<void> {
  const { channel_id, ts, value, reason } = fields;
  const id = newId();
  const create = { id, channel_id, from: ts, to: ts, action: 'enter', amount: value, reason };
  const edits = [{ kind: listCorrections.path, id, create }];
  await submit(enterReading, { body: { ...fields, id } }, { label: `Enter a reading of ${channelLabel}`, edits });
}
