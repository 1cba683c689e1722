export type IntegrationTables = object;
