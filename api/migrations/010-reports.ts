export const reports = `
`;
