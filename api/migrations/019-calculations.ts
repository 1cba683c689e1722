export const calculations = `
alter table sites add column elevation_m double precision;
alter table sites add column season_start text;
alter table sites add column water_allocation_m3 double precision;
`;
