export const layers = `
create table layer_contents (id text primary key, file_id text, spared_until bigint not null);

create table layer_tiles (
  content_id text not null references layer_contents (id),
  tile bigint not null,
  bytes bytea not null,
  primary key (content_id, tile)
);

create table layers (
  id text primary key references layer_contents (id),
  org_id text not null references orgs (id),
  site_id text references sites (id) on delete cascade,
  name text not null,
  kind text not null,
  attribution text not null,
  bytes bigint not null,
  tiles text not null,
  corners text not null
);
create index layers_org on layers (org_id, name, id);
create index layers_site on layers (site_id);
`;
