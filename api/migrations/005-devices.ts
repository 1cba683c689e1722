export const devices = `
`;
