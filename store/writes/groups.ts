import { withEscalationBefore } from '@/domain/alerts/escalationEdits';
import type { BodyInputOf } from '@/domain/call';
import * as calls from '@/domain/groups/calls';
import { changeFilter } from '@/domain/groups/changes';
import type { Group, GroupRule } from '@/domain/groups/schemas';
import { changesBetween } from '@/domain/patches';

import { afterRuleSaved } from '../platform/push';
import { submitChange, submitNew, submitRemoval } from '../queue/listed';
import { submit } from '../queue/sender';
import { newId } from './ids';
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

export async function changeGroup(
  { id, name, filter }: Group,
  body: BodyInputOf<typeof calls.updateGroup>,
): Promise<void> {
  const { change_filter: change, ...patch } = body;
  if (change && filter) patch.filter = changeFilter(filter, change);
  await submit(
    calls.updateGroup,
    { params: { id }, body },
    { label: `Edit ${name}`, edits: [{ kind: 'groups', id, patch }] },
  );
}

export async function removeGroup({ id, name }: Group): Promise<void> {
  await submit(
    calls.deleteGroup,
    { params: { id } },
    { label: `Delete ${name}`, edits: [{ kind: 'groups', id, remove: true }] },
  );
}

/** A threshold means something only with its quantity, unit and condition. */
const WATCH = ['quantity', 'unit', 'condition', 'threshold', 'clear_threshold', 'follows_mark'] as const;

/** Makes a new rule, or sends how the fields differ from the `original` that the form showed. */
export async function saveGroupRule(fields: Omit<GroupRule, 'id'>, original?: GroupRule): Promise<void> {
  const body =
    fields.condition === 'offline' ? { ...fields, quantity: null, unit: '', threshold: 0, only_while: null } : fields;
  const label = `Save the rule ${body.name}`;
  const changes = original && withEscalationBefore(original, changesBetween(original, body, [WATCH]));
  if (changes) await submitChange(calls.updateGroupRule, original.id, changes, label);
  else await submitNew(calls.createGroupRule, { ...body, id: newId() }, label);
  void afterRuleSaved(body);
}

export async function removeGroupRule({ id, name }: GroupRule): Promise<void> {
  await submitRemoval(calls.deleteGroupRule, id, `Delete the rule ${name}`);
}
