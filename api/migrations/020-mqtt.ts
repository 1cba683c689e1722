export const mqtt = `
create table mqtt_sources (
  id text primary key,
  org_id text not null references orgs (id) on delete cascade,
  name text not null,
  url text not null,
  username text not null,
  password text not null,
  topic text not null,
  format text not null,
  enabled integer not null,
  version integer not null default 0,
  state text not null,
  problem text,
  subscribed_filter text,
  last_message_at bigint,
  last_unreadable text,
  holder text,
  leased_until bigint not null default 0,
  created_at bigint not null
);
create index mqtt_sources_org on mqtt_sources (org_id, name, id);
`;
