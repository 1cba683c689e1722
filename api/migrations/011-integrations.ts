export const integrations = `
`;
