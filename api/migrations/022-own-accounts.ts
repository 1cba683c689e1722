export const ownAccounts = `
create table setup_links (token_hash text primary key);

alter table users add column pending_email text;
alter table sessions add column user_agent text;
alter table idempotency_records add column org_id text;
alter table activity add column by_deleted_user integer not null default 0;
`;
