export interface GroupTables {
  device_groups: { id: string; org_id: string; name: string; filter: string | null };
  group_members: { group_id: string; device_id: string };
}
