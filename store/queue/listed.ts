import type { BodyInputOf, Call, ResponseOf } from '@/domain/call';

import type { CallInput } from '../server/http';
import { listPathOf } from './edits';
import { submit, type Submitted } from './sender';

// The three writes of a thing outside the estate. Its list shows them as pending, through `useWithQueued`.

export function submitNew<C extends Call & { method: 'POST' }>(
  call: C,
  body: BodyInputOf<C> & { id: string },
  label: string,
): Promise<Submitted<ResponseOf<C>>> {
  const create: { id: string } = body;
  const edit = { kind: listPathOf(call), id: create.id, create };
  return submit(call, { body } as unknown as CallInput<C>, { label, edits: [edit] });
}

/** `body` holds only what the user changed, as `changesBetween` gives it. */
export function submitChange<C extends Call & { method: 'PATCH' }>(
  call: C,
  id: string,
  body: BodyInputOf<C> & object,
  label: string,
): Promise<Submitted<ResponseOf<C>>> {
  const edit = { kind: listPathOf(call), id, patch: body };
  return submit(call, { params: { id }, body } as unknown as CallInput<C>, { label, edits: [edit] });
}

export function submitRemoval(call: Call & { method: 'DELETE' }, id: string, label: string): Promise<Submitted<void>> {
  return submit(call, { params: { id } }, { label, edits: [{ kind: listPathOf(call), id, remove: true }] });
}
