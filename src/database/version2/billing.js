export const BILLING_SCHEMA = `
  -- Whether Pro lapsed because the store could not be reached to confirm a renewal.
  ALTER TABLE entitlement ADD COLUMN isLapseUnconfirmed INTEGER NOT NULL DEFAULT 0;

  -- Version 1 left isPro set after an expiry, and recorded the lapse in the sources only.
  UPDATE entitlement SET isPro = 0
  WHERE EXISTS (SELECT 1 FROM earnSource WHERE enabledBeforeLapse IS NOT NULL);
`;
