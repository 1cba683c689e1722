export const invitations = `
alter table memberships add column mailed_token_hash text;
create unique index memberships_mailed_token on memberships (mailed_token_hash);
`;
