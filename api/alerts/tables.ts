import type { Generated } from 'kysely';

import type { Flag } from '@/api/platform/tables';
import type { AlertState, Trigger } from '@/domain/alerts/schemas';

export interface RuleRow extends Trigger {
  id: string;
  org_id: string;
  device_id: string;
  slot: number | null;
  group_rule_id: string | null;
  notify: string;
  recipient_user_ids: string;
  repeat_s: number;
  enabled: Flag;
  created_at: number;
}

export interface AlertTables {
  rules: RuleRow;
  /** An alert keeps a copy of what its rule said, so that it still reads properly once the rule is gone. */
  alerts: Omit<Trigger, 'duration_s'> & {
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
  };
}
