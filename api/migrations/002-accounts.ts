export const accounts = `
insert into counters values ('accounts', 0);

create table mailed_links (
  email text not null,
  purpose text not null,
  token_hash text not null unique,
  code_hash text,
  code_tries integer not null,
  resets_password integer not null,
  expires_at bigint not null,
  primary key (email, purpose)
);

alter table memberships add column invited_by text references users (id) on delete set null;

alter table shares add column offered_by text references users (id) on delete set null;
alter table shares add column code_expires_at bigint;
create index shares_giver on shares (from_org_id);

create table sending_counts (
  org_id text not null references orgs (id),
  allowance text not null,
  hour bigint not null,
  used integer not null,
  primary key (org_id, allowance)
);
`;
