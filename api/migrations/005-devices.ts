export const devices = `
create table device_templates (
  id text primary key,
  org_id text not null references orgs (id),
  name text not null,
  content text not null
);
create index device_templates_org on device_templates (org_id, name, id);
`;
