export const map = `
create table map_views (
  id text primary key,
  org_id text not null references orgs (id),
  owner_id text not null references users (id) on delete cascade,
  name text not null,
  shared integer not null,
  settings text not null
);
create index map_views_org on map_views (org_id, name, id);
`;
