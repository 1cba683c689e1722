export const plans = `
create table plans (
  id text primary key,
  queue text not null,
  created_at bigint not null,
  turn bigint,
  step_count integer not null default 0,
  step integer not null default 0,
  item integer not null default 0,
  refused integer not null default 0,
  refusal text
);

create table plan_steps (
  plan_id text not null references plans (id) on delete cascade,
  step integer not null,
  content text not null,
  primary key (plan_id, step)
);
`;
