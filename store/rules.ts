import { createRule, deleteRule, setRuleAudiences, updateRule, type WarnedRule } from '@/domain/alerts/calls';
import type { Audience, Rule } from '@/domain/alerts/schemas';
import { fillPath } from '@/domain/call';
import { countOf } from '@/domain/measures/format';

import { newId } from './ids';
import { store } from './index';
import { afterRuleSaved } from './push';
import { submit } from './queue/sender';
import type { QueuedWrite } from './queue/slice';
import { toastShown } from './toasts';

export type ShownRule = WarnedRule & { pending?: true };

/** Creates the rule unless an id is given. */
export async function saveRule(body: Omit<Rule, 'id' | 'group_rule_id'>, id?: string): Promise<void> {
  const options = { label: `Save the rule ${body.name}` };
  const saved = id
    ? await submit(updateRule, { params: { id }, body }, options)
    : await submit(createRule, { body: { ...body, id: newId() } }, options);
  const warnings = saved.pending ? [] : saved.data.warnings;
  store.dispatch(
    saved.pending
      ? toastShown('The rule takes effect when it reaches the server.', 'info')
      : toastShown(['Rule saved.', ...warnings].join(' '), warnings.length > 0 ? 'warning' : 'ok'),
  );
  void afterRuleSaved(body);
}

export async function saveAudiences(ruleIds: string[], audience: Audience): Promise<void> {
  const label = `Choose who is told for ${countOf(ruleIds.length, 'rule')}`;
  await submit(setRuleAudiences, { body: { ...audience, rule_ids: ruleIds } }, { label });
  void afterRuleSaved(audience);
}

export async function removeRule({ id, name }: Rule): Promise<void> {
  await submit(deleteRule, { params: { id } }, { label: `Delete the rule ${name}` });
}

/** Rules are not part of the estate, so their queued writes are laid over them here. */
export function withQueuedChanges(deviceId: string, confirmed: WarnedRule[], writes: QueuedWrite[]): ShownRule[] {
  const urlOf = ({ id }: Rule): string => fillPath(updateRule.path, { id });
  const rules = new Map<string, ShownRule>(confirmed.map((rule) => [urlOf(rule), rule]));
  for (const { method, url, body } of writes) {
    const sent = body as Rule;
    const known = rules.get(url);
    if (method === 'DELETE') rules.delete(url);
    else if (known) rules.set(url, { ...known, ...sent, pending: true });
    else if (url === createRule.path && sent.device_id === deviceId)
      rules.set(urlOf(sent), { ...sent, group_rule_id: null, warnings: [], pending: true });
  }
  return [...rules.values()];
}
