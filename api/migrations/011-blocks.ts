// Open blocks and device states are rewritten all day. PostgreSQL reuses their old versions at once, with no vacuum, if
// the new one fits in the same page. So their pages are left half empty, and sealed blocks lie apart, in full pages.
export const blocks = `
create table reading_blocks (
  series bigint not null,
  last_ts bigint not null,
  first_ts bigint not null,
  count integer not null,
  packed bytea not null,
  primary key (series, last_ts)
) [postgres: partition by range (last_ts)];
[postgres:
create table sealed_blocks partition of reading_blocks for values from (minvalue) to (9007199254740991);
create table open_blocks partition of reading_blocks for values from (9007199254740991) to (maxvalue)
  with (fillfactor = 40, toast_tuple_target = 8160);
alter table device_states set (fillfactor = 50);
]

create table reading_summaries (
  series bigint not null,
  start bigint not null,
  valid_to bigint not null,
  packed bytea not null,
  primary key (series, start)
);

create table reading_undo (
  undo_id text not null,
  device_id text not null,
  series bigint not null,
  first_ts bigint not null,
  last_ts bigint not null,
  expires_at bigint not null,
  packed bytea not null,
  primary key (series, first_ts, undo_id)
);
create index reading_undo_import on reading_undo (undo_id, device_id);

create table unconverted_series (
  series bigint primary key,
  device_id text not null,
  timezone text not null,
  before_ts bigint not null
) without rowid;
create index unconverted_series_newest on unconverted_series (before_ts);
`;
