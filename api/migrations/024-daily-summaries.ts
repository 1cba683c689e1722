export const dailySummaries = `
alter table reading_summaries add column days bytea;
`;
