export const layers = `
`;
