export const alerts = `
alter table alerts add column recorded_at bigint not null default 0;
alter table alerts add column resolve_cause text;
alter table alerts add column notified_at bigint;
alter table alerts add column held integer not null default 0;

create table messages (
  id text primary key,
  org_id text not null references orgs (id),
  user_id text not null references users (id) on delete cascade,
  way text not null,
  kind text not null,
  status text not null,
  reason text,
  attempts integer not null default 0,
  reached text not null default '[]',
  created_at bigint not null,
  retry_at bigint,
  give_up_at bigint not null
);
create index messages_user on messages (user_id, created_at);
create index messages_age on messages (kind, created_at);

create table message_subjects (
  message_id text not null references messages (id) on delete cascade,
  rule_id text not null,
  alert_id text references alerts (id) on delete cascade
);
create index message_subjects_message on message_subjects (message_id);
create index message_subjects_alert on message_subjects (alert_id);
`;
