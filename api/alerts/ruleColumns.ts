import { sortBy, uniq } from 'es-toolkit';

import { toFlag, type Flag } from '@/api/platform/tables';
import type { Schedule } from '@/domain/alerts/schedule';
import type { NotificationPolicy, EscalationStep } from '@/domain/alerts/schemas';
import type { MarkSide } from '@/domain/marks/marks';

/** What the rules of devices and of groups store in the same way. Lists and objects are JSON. */
export interface RuleColumns {
  clear_threshold: number | null;
  follows_mark: MarkSide | null;
  only_while: string | null;
  schedule: string | null;
  notify: string;
  recipient_user_ids: string;
  repeat_s: number;
  escalation: string;
  enabled: Flag;
}

interface RuleSettings<OnlyWhile> extends NotificationPolicy {
  clear_threshold?: number | null;
  follows_mark?: MarkSide | null;
  only_while?: OnlyWhile | null;
  schedule?: Schedule | null;
  enabled?: boolean;
}

export function toRuleColumns(rule: RuleSettings<object>): RuleColumns {
  return {
    clear_threshold: rule.clear_threshold ?? null,
    follows_mark: rule.follows_mark ?? null,
    only_while: rule.only_while ? JSON.stringify(rule.only_while) : null,
    schedule: rule.schedule?.months || rule.schedule?.hours ? JSON.stringify(rule.schedule) : null,
    notify: JSON.stringify(uniq(rule.notify)),
    recipient_user_ids: JSON.stringify(uniq(rule.recipient_user_ids)),
    repeat_s: rule.repeat_s,
    escalation: JSON.stringify(sortBy(rule.escalation ?? [], ['after_s'])),
    enabled: toFlag(rule.enabled ?? true),
  };
}

export function policyOf(row: Pick<RuleColumns, keyof NotificationPolicy>): Required<NotificationPolicy> {
  return {
    notify: JSON.parse(row.notify) as NotificationPolicy['notify'],
    recipient_user_ids: JSON.parse(row.recipient_user_ids) as string[],
    repeat_s: row.repeat_s,
    escalation: JSON.parse(row.escalation) as EscalationStep[],
  };
}

export function fromRuleColumns<OnlyWhile>(row: RuleColumns): Required<RuleSettings<OnlyWhile>> {
  return {
    clear_threshold: row.clear_threshold,
    follows_mark: row.follows_mark,
    only_while: JSON.parse(row.only_while ?? 'null') as OnlyWhile | null,
    schedule: JSON.parse(row.schedule ?? 'null') as Schedule | null,
    enabled: row.enabled === 1,
    ...policyOf(row),
  };
}
