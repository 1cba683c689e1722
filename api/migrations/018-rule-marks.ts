export const ruleMarks = `
alter table rules add column follows_mark text;
alter table group_rules add column follows_mark text;
`;
