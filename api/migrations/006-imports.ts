export const imports = `
`;
