export const ruleLimits = `
alter table rules add column clear_threshold double precision;
alter table rules add column only_while text;
alter table rules add column schedule text;
alter table rules add column escalation text not null default '[]';

alter table group_rules add column clear_threshold double precision;
alter table group_rules add column only_while text;
alter table group_rules add column schedule text;
alter table group_rules add column escalation text not null default '[]';
`;
