export const notifying = `
alter table alerts add column started_at bigint not null default 0;
alter table alerts add column responded_by text references users (id) on delete set null;
alter table alerts add column notified_severity text;
alter table alerts add column escalated_after_s integer;
alter table alerts add column paused_at bigint;
alter table alerts add column paused_ms bigint not null default 0;
update alerts set started_at = opened_at, notified_severity = severity;

alter table messages add column storm_key text not null default '';
alter table messages add column send_at bigint not null default 0;
alter table messages add column gathering integer not null default 0;
create index messages_storm on messages (storm_key, send_at);

create table alert_recipients (
  alert_id text not null references alerts (id) on delete cascade,
  user_id text not null,
  way text not null,
  status text not null,
  primary key (alert_id, user_id, way)
) without rowid;
insert into alert_recipients (alert_id, user_id, way, status)
  select alert_id, user_id, way, coalesce(max(case when status = 'sent' then status end), min(status))
  from alerts
  join message_subjects on alert_id = alerts.id
  join messages on messages.id = message_id
  where resolved_at is null and notified_at is not null
  group by alert_id, user_id, way;

create table acknowledge_links (
  token_hash text primary key,
  message_id text not null references messages (id) on delete cascade,
  expires_at bigint not null
);
create index acknowledge_links_message on acknowledge_links (message_id);

create table ntfy_topics (
  user_id text primary key references users (id) on delete cascade,
  topic text not null,
  subscribed integer not null
);

alter table webhooks add column alerts integer not null default 0;
alter table webhook_backlog add column type text not null default 'readings';
create index webhook_backlog_alerts on webhook_backlog (webhook_id, queued_at) where type = 'alerts';
`;
