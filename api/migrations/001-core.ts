export const core = `
create table counters (name text primary key, value bigint not null);
insert into counters values ('device_no', 0);

create table jobs (
  kind text not null,
  key text not null,
  due_at bigint not null,
  attempts integer not null default 0,
  rescheduled integer not null default 0,
  lease text,
  leased_until bigint not null default 0,
  primary key (kind, key)
) without rowid;
create index jobs_due on jobs (kind, due_at, leased_until);
create index jobs_lease on jobs (lease) where lease is not null;

create table users (
  id text primary key,
  email text not null unique,
  password_hash text,
  display_name text not null,
  phone text,
  preferences text not null,
  email_confirmed integer not null,
  created_at bigint not null
);

create table sessions (
  token_hash text primary key,
  user_id text not null references users (id) on delete cascade,
  push_token text,
  created_at bigint not null,
  last_used_at bigint not null
);
create index sessions_user on sessions (user_id);

create table idempotency_records (
  user_id text not null references users (id) on delete cascade,
  key text not null,
  fingerprint text not null,
  answer text not null,
  created_at bigint not null,
  primary key (user_id, key)
);

create table orgs (id text primary key, name text not null, timezone text not null, created_at bigint not null);

create table memberships (
  id text primary key,
  org_id text not null references orgs (id),
  user_id text references users (id) on delete cascade,
  role text not null,
  site_ids text,
  invited_email text not null,
  invite_token_hash text unique,
  invite_expires_at bigint,
  created_at bigint not null,
  unique (user_id, org_id)
);
create index memberships_org on memberships (org_id);

create table api_tokens (
  id text primary key,
  org_id text not null references orgs (id),
  name text not null,
  token_hash text not null unique,
  created_at bigint not null
);

create table projects (id text primary key, org_id text not null references orgs (id), name text not null);
create index projects_org on projects (org_id, name, id);

create table sites (
  id text primary key,
  org_id text not null references orgs (id),
  project_id text references projects (id) on delete set null,
  name text not null,
  location_label text not null,
  lat double precision not null,
  lon double precision not null,
  use text not null,
  timezone text not null,
  notes text not null,
  external_id text,
  created_at bigint not null,
  import_order integer not null default 0
);
create index sites_org on sites (org_id, name, id);
create index sites_project on sites (project_id) where project_id is not null;

create table shares (
  id text primary key,
  site_id text not null references sites (id) on delete cascade,
  from_org_id text not null references orgs (id),
  to_org_id text references orgs (id),
  code_hash text unique,
  created_at bigint not null,
  unique (site_id, to_org_id)
);
create index shares_receiver on shares (to_org_id);

create table areas (
  id text primary key,
  org_id text not null references orgs (id),
  site_id text not null references sites (id) on delete cascade,
  name text not null,
  purpose text not null,
  hectares double precision not null,
  geometry text not null,
  circle text,
  external_id text,
  created_at bigint not null,
  import_order integer not null default 0
);
create index areas_org on areas (org_id, name, id);
create index areas_site on areas (site_id);

create table devices (
  id text primary key,
  no bigint not null,
  org_id text not null references orgs (id),
  site_id text not null references sites (id),
  name text not null,
  type text not null,
  expected_interval_s integer not null,
  key_hash text not null unique,
  lat double precision,
  lon double precision,
  external_id text,
  tags text not null,
  template_id text,
  maintenance_until bigint,
  archived integer not null,
  channels text not null,
  next_slot integer not null,
  created_at bigint not null
);
create index devices_org on devices (org_id, name, id);
create index devices_site on devices (site_id);
create index devices_external on devices (external_id, org_id) where external_id is not null;

create table device_states (
  device_id text primary key references devices (id) on delete cascade,
  config_stamp bigint not null,
  version bigint not null,
  state text not null,
  tail bytea not null
);

create table readings (
  series bigint not null,
  ts bigint not null,
  value double precision not null,
  primary key (series, ts)
) without rowid;

create table summaries (
  series bigint not null,
  width integer not null,
  start bigint not null,
  count integer not null,
  sum double precision not null,
  min double precision not null,
  max double precision not null,
  first_ts bigint not null,
  first double precision not null,
  last_ts bigint not null,
  last double precision not null,
  primary key (series, width, start)
) without rowid;

create table status_changes (
  device_id text not null references devices (id) on delete cascade,
  at bigint not null,
  org_id text not null,
  status text not null,
  alert_level text not null,
  primary key (device_id, at)
) without rowid;
create index status_changes_org on status_changes (org_id, at);

create table device_groups (id text primary key, org_id text not null references orgs (id), name text not null, filter text);
create index device_groups_org on device_groups (org_id, name, id);

create table group_members (
  group_id text not null references device_groups (id) on delete cascade,
  device_id text not null references devices (id) on delete cascade,
  primary key (group_id, device_id)
) without rowid;
create index group_members_device on group_members (device_id);

create table rules (
  id text primary key,
  org_id text not null references orgs (id),
  device_id text not null references devices (id) on delete cascade,
  slot integer,
  group_rule_id text,
  name text not null,
  condition text not null,
  threshold double precision not null,
  duration_s integer not null,
  severity text not null,
  notify text not null,
  recipient_user_ids text not null,
  repeat_s integer not null,
  enabled integer not null,
  created_at bigint not null
);
create index rules_org on rules (org_id, name, id);
create index rules_device on rules (device_id);
create unique index rules_from_group on rules (group_rule_id, device_id, slot) where group_rule_id is not null;

create table alerts (
  id text primary key,
  org_id text not null references orgs (id),
  device_id text not null references devices (id) on delete cascade,
  rule_id text not null,
  slot integer,
  name text not null,
  condition text not null,
  threshold double precision not null,
  severity text not null,
  widget integer not null,
  state text not null,
  opened_at bigint not null,
  value double precision,
  ack_by text references users (id) on delete set null,
  snooze_until bigint,
  resolved_at bigint,
  note text not null default ''
);
create unique index alerts_one_open_per_rule on alerts (rule_id) where resolved_at is null;
create index alerts_open on alerts (org_id) where resolved_at is null;
create index alerts_org on alerts (org_id, opened_at, id);
create index alerts_device on alerts (device_id, opened_at);

create table activity (
  id text primary key,
  org_id text not null references orgs (id),
  site_id text not null references sites (id) on delete cascade,
  user_id text references users (id) on delete set null,
  at bigint not null,
  text text not null
);
create index activity_site on activity (site_id, at, id);

create table files (
  id text primary key,
  org_id text not null references orgs (id),
  name text not null,
  content_type text not null,
  size bigint not null,
  expires_at bigint
);

create table file_parts (
  file_id text not null references files (id) on delete cascade,
  part integer not null,
  bytes bytea not null,
  primary key (file_id, part)
);
`;
