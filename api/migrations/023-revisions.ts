export const revisions = `
create table revisions (
  org_id text not null references orgs (id) on delete cascade,
  number bigint not null,
  stamp text not null,
  edits text not null,
  primary key (org_id, number)
);
insert into counters values ('restored_at', 0);

alter table device_states add column saved_at bigint not null default 0;
alter table device_states add column ok_until bigint not null default 0;
`;
