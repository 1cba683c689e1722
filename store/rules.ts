import { createRule, deleteRule, setRuleAudiences, updateRule } from '@/domain/alerts/calls';
import type { Audience, Rule } from '@/domain/alerts/schemas';
import { countOf } from '@/domain/measures/format';

import { newId } from './ids';
import { store } from './index';
import { afterRuleSaved } from './push';
import { submit } from './queue/sender';
import { toastShown } from './toasts';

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
