export const EARNING_SCHEMA = `
`;
