export const LIMITS_SCHEMA = `
`;
