import { RULE_FIELDS } from '@/domain/alerts/bulkCalls';
import { createRule, deleteRule, setRuleRecipients, updateRule } from '@/domain/alerts/calls';
import { withEscalationBefore } from '@/domain/alerts/escalationEdits';
import type { NotificationPolicy, Rule } from '@/domain/alerts/schemas';
import { countOf } from '@/domain/measures/format';
import { changesBetween } from '@/domain/patches';

import { store } from '../index';
import { offerToOthers } from '../offer/offerToOthers';
import { afterRuleSaved } from '../platform/push';
import { submitChange, submitNew, submitRemoval } from '../queue/listed';
import { submit } from '../queue/sender';
import { toastShown } from '../toasts/slice';
import { newId } from './ids';

type RuleFields = Omit<Rule, 'id' | 'group_rule_id'> & { channel_key?: string };

/** A threshold means something only with its channel and condition. */
const WATCH = ['channel_id', 'condition', 'threshold', 'clear_threshold', 'follows_mark'] as const;

/** Makes a new rule, or sends how the fields differ from the `original` that the form showed. */
export async function saveRule(fields: RuleFields, original?: Rule): Promise<void> {
  const body =
    fields.condition === 'offline' ? { ...fields, channel_id: null, threshold: 0, only_while: null } : fields;
  const label = `Save the rule ${body.name}`;
  const id = original?.id ?? newId();
  const changes = original && withEscalationBefore(original, changesBetween(original, body, [WATCH]));
  const saved = changes
    ? await submitChange(updateRule, id, changes, label)
    : await submitNew(createRule, { ...body, id }, label);
  const warnings = saved.pending ? [] : saved.data.warnings;
  store.dispatch(
    saved.pending
      ? toastShown('The rule takes effect when it reaches the server.', 'info')
      : toastShown(['Rule saved.', ...warnings].join(' '), warnings.length > 0 ? 'warning' : 'ok'),
  );
  void afterRuleSaved(body);
  const edit = original && {
    earlier_name: original.name,
    fields: RULE_FIELDS.filter((field) => field in (changes ?? {})),
  };
  if (edit?.fields.length !== 0) offerToOthers(body.device_id, { kind: 'rule', id, name: body.name, edit });
}

export async function saveRecipients(ruleIds: string[], policy: NotificationPolicy): Promise<void> {
  const label = `Choose who is told for ${countOf(ruleIds.length, 'rule')}`;
  await submit(setRuleRecipients, { body: { ...policy, rule_ids: ruleIds } }, { label });
  void afterRuleSaved(policy);
}

export async function removeRule({ id, name }: Rule): Promise<void> {
  await submitRemoval(deleteRule, id, `Delete the rule ${name}`);
}
