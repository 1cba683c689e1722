export const messages = `
create table last_messages (
  device_id text primary key references devices (id) on delete cascade,
  detail text not null
);

create index devices_external_folded
  on devices (lower(replace(replace(replace(external_id, ' ', ''), ':', ''), '-', '')), org_id)
  where external_id is not null;
`;
