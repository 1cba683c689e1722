export const dashboards = `
create table views (
  id text primary key,
  org_id text not null references orgs (id),
  owner_id text references users (id) on delete set null,
  kind text not null,
  name text not null,
  visibility text not null,
  widgets text not null,
  created_at bigint not null
);
create index views_org on views (org_id, kind, created_at, id);

create table annotations (
  id text primary key,
  org_id text not null references orgs (id),
  site_id text references sites (id) on delete cascade,
  device_id text references devices (id) on delete cascade,
  start_ts bigint not null,
  end_ts bigint,
  text text not null,
  category text not null,
  author_id text references users (id) on delete set null
);
create index annotations_org on annotations (org_id, start_ts, id);
create index annotations_site on annotations (site_id) where site_id is not null;
create index annotations_device on annotations (device_id) where device_id is not null;
`;
