export const integrations = `
create table webhooks (
  id text primary key,
  org_id text not null references orgs (id),
  name text not null,
  url text not null,
  secret text not null,
  channel_ids text not null,
  batch_s integer not null,
  enabled integer not null,
  last_status integer,
  failing_since bigint,
  gave_up_at bigint,
  stopped_at bigint,
  dropped_readings bigint not null default 0,
  created_at bigint not null
);
create index webhooks_org on webhooks (org_id, name, id);

create table webhook_channels (
  device_id text not null references devices (id) on delete cascade,
  webhook_id text not null references webhooks (id) on delete cascade,
  slot integer not null,
  primary key (device_id, webhook_id, slot)
) without rowid;
create index webhook_channels_webhook on webhook_channels (webhook_id);

create table webhook_backlog (
  id text primary key,
  webhook_id text not null,
  queued_at bigint not null,
  reading_count integer not null,
  readings text not null
);
create index webhook_backlog_order on webhook_backlog (webhook_id, queued_at, id, reading_count);

create table webhook_deliveries (
  id text primary key,
  webhook_id text not null references webhooks (id) on delete cascade,
  type text not null,
  status text not null,
  backlog_ids text not null,
  reading_count integer not null,
  attempts text not null,
  retry_at bigint,
  created_at bigint not null
);
create index webhook_deliveries_log on webhook_deliveries (webhook_id, created_at, id);
create unique index webhook_deliveries_one_open on webhook_deliveries (webhook_id) where retry_at is not null;

create table integration_keys (
  id text primary key,
  org_id text not null references orgs (id),
  name text not null,
  token_hash text not null unique,
  created_at bigint not null
);

create table unknown_devices (
  id text primary key,
  org_id text not null references orgs (id),
  external_id text not null,
  name text not null,
  lat double precision,
  lon double precision,
  expected_interval_s integer not null,
  readings text not null,
  last_seen_at bigint not null,
  unique (org_id, external_id)
);
`;
