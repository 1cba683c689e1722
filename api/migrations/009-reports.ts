export const reports = `
create table exports (
  id text primary key,
  org_id text not null references orgs (id),
  user_id text not null references users (id) on delete cascade,
  channel_ids text not null,
  from_ts bigint not null,
  to_ts bigint not null,
  format text not null,
  status text not null,
  error text,
  written_rows bigint not null,
  expected_rows bigint not null,
  created_at bigint not null
);
create index exports_user on exports (user_id);

create table reports (
  id text primary key,
  org_id text not null references orgs (id),
  owner_id text references users (id) on delete set null,
  name text not null,
  source_type text not null,
  source_id text not null,
  format text not null,
  schedule text not null,
  custom_interval_min integer,
  first_run_local text not null,
  timezone text not null,
  next_run_at bigint not null,
  last_run_at bigint,
  last_status text,
  created_at bigint not null
);
create index reports_org on reports (org_id, created_at, id);

create table report_recipients (
  report_id text not null references reports (id) on delete cascade,
  email text not null,
  user_id text,
  primary key (report_id, email)
) without rowid;

create table report_runs (
  id text primary key,
  report_id text not null references reports (id) on delete cascade,
  ts bigint not null,
  status text not null,
  note text not null,
  settled text not null default '{}'
);
create index report_runs_report on report_runs (report_id, ts, id);

create table downloads (
  file_id text primary key references files (id) on delete cascade,
  made_for text not null,
  part integer not null,
  row_count bigint,
  unpacked_size bigint not null,
  access text not null
);
create index downloads_made_for on downloads (made_for);
`;
