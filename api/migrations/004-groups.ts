export const groups = `
create table group_rules (
  id text primary key,
  org_id text not null references orgs (id),
  group_id text not null references device_groups (id) on delete cascade,
  quantity text,
  unit text not null,
  name text not null,
  condition text not null,
  threshold double precision not null,
  duration_s integer not null,
  severity text not null,
  notify text not null,
  recipient_user_ids text not null,
  repeat_s integer not null,
  enabled integer not null
);
create index group_rules_org on group_rules (org_id, name, id);
create index group_rules_group on group_rules (group_id);
`;
