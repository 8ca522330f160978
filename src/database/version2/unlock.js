export const UNLOCK_SCHEMA = `
`;
