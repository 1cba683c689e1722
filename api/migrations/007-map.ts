export const map = `
`;
