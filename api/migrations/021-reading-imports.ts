export const readingImports = `
create table reading_imports (
  id text primary key,
  org_id text not null references orgs (id) on delete cascade,
  filename text not null,
  device_ids text not null,
  accepted bigint not null,
  first_ts bigint,
  last_ts bigint,
  state text not null,
  created_at bigint not null
);
create index reading_imports_org on reading_imports (org_id, created_at, id);

create table reading_import_channels (
  import_id text not null references reading_imports (id) on delete cascade,
  device_id text not null references devices (id) on delete cascade,
  old_channels text not null,
  new_channels text not null,
  primary key (import_id, device_id)
);
create index reading_import_channels_device on reading_import_channels (device_id);
`;
