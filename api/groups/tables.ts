import type { RuleColumns } from '@/api/alerts/ruleColumns';
import type { GroupRule } from '@/domain/groups/schemas';

export interface GroupMember {
  group_id: string;
  device_id: string;
}

export interface GroupRuleRow extends Omit<GroupRule, keyof RuleColumns>, RuleColumns {
  org_id: string;
}

export interface GroupTables {
  device_groups: { id: string; org_id: string; name: string; filter: string | null };
  group_members: GroupMember;
  group_rules: GroupRuleRow;
}
