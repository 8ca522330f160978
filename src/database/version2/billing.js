export const BILLING_SCHEMA = `
  -- Whether Pro lapsed because the store could not be reached to confirm a renewal.
  ALTER TABLE entitlement ADD COLUMN isLapseUnconfirmed INTEGER NOT NULL DEFAULT 0;
`;
