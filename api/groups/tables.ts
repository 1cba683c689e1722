import type { Flag } from '@/api/platform/tables';
import type { GroupRule } from '@/domain/groups/schemas';

export interface GroupMember {
  group_id: string;
  device_id: string;
}

export interface GroupRuleRow extends Omit<GroupRule, 'notify' | 'recipient_user_ids' | 'enabled'> {
  org_id: string;
  notify: string;
  recipient_user_ids: string;
  enabled: Flag;
}

export interface GroupTables {
  device_groups: { id: string; org_id: string; name: string; filter: string | null };
  group_members: GroupMember;
  group_rules: GroupRuleRow;
}
