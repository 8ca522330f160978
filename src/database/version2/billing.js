export const BILLING_SCHEMA = `
`;
