import type { BodyInputOf } from '@/domain/call';
import { createLine, deleteLine, updateLine } from '@/domain/lines/calls';
import { metresAlong } from '@/domain/lines/geometry';
import type { Line } from '@/domain/lines/schemas';

import { submit } from '../queue/sender';
import { newId } from './ids';

export async function addLine(fields: Omit<Line, 'id' | 'length_m'>): Promise<string> {
  const id = newId();
  const create = { ...fields, id, length_m: metresAlong(fields.geometry) };
  await submit(
    createLine,
    { body: { ...fields, id } },
    { label: `Add ${fields.name}`, edits: [{ kind: 'lines', id, create }] },
  );
  return id;
}

export async function changeLine({ id, name }: Line, body: BodyInputOf<typeof updateLine>): Promise<void> {
  const patch = { ...body, ...(body.geometry && { length_m: metresAlong(body.geometry) }) };
  await submit(updateLine, { params: { id }, body }, { label: `Edit ${name}`, edits: [{ kind: 'lines', id, patch }] });
}

export async function removeLine({ id, name }: Line): Promise<void> {
  await submit(
    deleteLine,
    { params: { id } },
    { label: `Delete ${name}`, edits: [{ kind: 'lines', id, remove: true }] },
  );
}
