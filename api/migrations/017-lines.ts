export const lines = `
create table lines (
  id text primary key,
  org_id text not null references orgs (id),
  site_id text not null references sites (id) on delete cascade,
  name text not null,
  kind text not null,
  length_m double precision not null,
  geometry text not null,
  created_at bigint not null,
  import_order integer not null default 0
);
create index lines_org on lines (org_id, name, id);
create index lines_site on lines (site_id);
`;
