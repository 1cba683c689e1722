import type { Generated, Selectable } from 'kysely';

import type { Flag } from '@/api/platform/tables';
import type { AlertState, NoticeKind, Outcome, Sender, Severity, Trigger } from '@/domain/alerts/schemas';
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
    started_at: number;
    opened_at: number;
    value: number | null;
    ack_by: string | null;
    /** Who last snoozed it, or resolved it by hand. */
    responded_by: string | null;
    snooze_until: number | null;
    resolved_at: number | null;
    note: Generated<string>;
    /** When the server learnt of it. `opened_at` follows the readings' timestamps. */
    recorded_at: Generated<number>;
    resolve_cause: ResolveCause | null;
    /** `NotifyingProgress` explains these. */
    notified_at: number | null;
    notified_severity: Severity | null;
    held: Generated<Flag>;
    escalated_after_s: number | null;
    paused_at: number | null;
    paused_ms: Generated<number>;
  };
  /** Everyone to whom a message about an alert was addressed. Once one has been sent, the status stays so. */
  alert_recipients: Pick<Outcome, 'status'> & { alert_id: string; user_id: string; way: Sender };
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
    /** The same for the messages of one storm to one person. */
    storm_key: string;
    send_at: number;
    /** It has not gone yet, and further alerts of its storm may join it. */
    gathering: Flag;
    retry_at: number | null;
    give_up_at: number;
  };
  /** What a message is about: alerts, or rules that have gone blind. */
  message_subjects: { message_id: string; rule_id: string; alert_id: string | null };
  acknowledge_links: { token_hash: string; message_id: string; expires_at: number };
  /** Not hashed, because publishing needs it. */
  ntfy_topics: { user_id: string; topic: string; subscribed: Flag };
}

export type AlertRow = Selectable<AlertTables['alerts']>;
export type MessageRow = Selectable<AlertTables['messages']>;
