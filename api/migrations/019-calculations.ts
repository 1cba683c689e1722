export const calculations = `
alter table sites add column elevation_m double precision;
alter table sites add column season_start text;
alter table sites add column water_allocation_m3 double precision;
alter table exports add column as_sent integer not null default 0;

create table corrections (
  id text primary key,
  device_id text not null references devices (id) on delete cascade,
  slot integer not null,
  from_ts bigint not null,
  to_ts bigint not null,
  action text not null,
  amount double precision not null,
  gain double precision not null,
  reason text not null,
  created_at bigint not null
);
create index corrections_device on corrections (device_id, created_at);

create table calculation_inputs (
  device_id text not null references devices (id) on delete cascade,
  slot integer not null,
  input_device_id text not null,
  input_slot integer not null,
  primary key (device_id, slot, input_device_id, input_slot)
) without rowid;
create index calculation_inputs_input on calculation_inputs (input_device_id);
`;
