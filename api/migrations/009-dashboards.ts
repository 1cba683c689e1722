export const dashboards = `
`;
