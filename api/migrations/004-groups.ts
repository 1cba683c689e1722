export const groups = `
`;
