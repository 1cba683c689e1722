import type { Generated } from 'kysely';

import type { Flag } from '@/api/platform/tables';
import type { AlertState, NoticeKind, Outcome, Sender, Trigger } from '@/domain/alerts/schemas';
import type { ResolveCause } from '@/domain/monitor/state';

import type { RuleColumns } from './ruleColumns';

export interface RuleRow extends Omit<Trigger, keyof RuleColumns>, RuleColumns {
  id: string;
  org_id: string;
  device_id: string;
  slot: number | null;
  group_rule_id: string | null;
  created_at: number;
}

export interface AlertTables {
  rules: RuleRow;
  /** An alert keeps a copy of what its rule said, so that it still reads properly once the rule is gone. */
  alerts: Pick<Trigger, 'name' | 'condition' | 'threshold' | 'severity'> & {
    id: string;
    org_id: string;
    device_id: string;
    rule_id: string;
    slot: number | null;
    widget: Flag;
    state: AlertState;
    opened_at: number;
    value: number | null;
    ack_by: string | null;
    snooze_until: number | null;
    resolved_at: number | null;
    note: Generated<string>;
    /** When the server learnt of it. `opened_at` follows the readings' timestamps. */
    recorded_at: Generated<number>;
    resolve_cause: ResolveCause | null;
    notified_at: number | null;
    /** Maintenance is keeping it quiet, and it is to be announced when that ends. */
    held: Generated<Flag>;
  };
  /** One message to one person. Its address and its words are worked out when it is sent. */
  messages: Outcome & {
    id: string;
    org_id: string;
    user_id: string;
    way: Sender;
    kind: NoticeKind;
    attempts: Generated<number>;
    /** Hashes of the addresses that have taken it, so that a retry for one phone does not ring the others again. */
    reached: Generated<string>;
    created_at: number;
    retry_at: number | null;
    give_up_at: number;
  };
  /** What a message is about: alerts, or rules that have gone blind. */
  message_subjects: { message_id: string; rule_id: string; alert_id: string | null };
}
