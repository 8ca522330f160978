export const GOALS_SCHEMA = `
`;
