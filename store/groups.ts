import type { BodyInputOf } from '@/domain/call';
import * as calls from '@/domain/groups/calls';
import type { Group, GroupRule } from '@/domain/groups/schemas';

import { newId } from './ids';
import { afterRuleSaved } from './push';
import { submit } from './queue/sender';
import { newIdentity } from './sites';

export async function addGroup(fields: BodyInputOf<typeof calls.createGroup>): Promise<string> {
  const group = { device_ids: [], filter: null, ...fields, ...newIdentity() };
  const { id, name } = group;
  await submit(
    calls.createGroup,
    { body: { ...fields, id } },
    { label: `Add ${name}`, edits: [{ kind: 'groups', id, create: group }] },
  );
  return id;
}

export async function changeGroup({ id, name }: Group, body: BodyInputOf<typeof calls.updateGroup>): Promise<void> {
  await submit(
    calls.updateGroup,
    { params: { id }, body },
    { label: `Edit ${name}`, edits: [{ kind: 'groups', id, patch: body }] },
  );
}

export async function removeGroup({ id, name }: Group): Promise<void> {
  await submit(
    calls.deleteGroup,
    { params: { id } },
    { label: `Delete ${name}`, edits: [{ kind: 'groups', id, remove: true }] },
  );
}

/** Without an id, the rule is new. */
export async function saveGroupRule({
  id,
  group_id: groupId,
  ...body
}: Omit<GroupRule, 'id'> & { id?: string }): Promise<void> {
  const options = { label: `Save the rule ${body.name}` };
  if (id) await submit(calls.updateGroupRule, { params: { id }, body }, options);
  else await submit(calls.createGroupRule, { body: { ...body, id: newId(), group_id: groupId } }, options);
  void afterRuleSaved(body);
}

export async function removeGroupRule({ id, name }: GroupRule): Promise<void> {
  await submit(calls.deleteGroupRule, { params: { id } }, { label: `Delete the rule ${name}` });
}
