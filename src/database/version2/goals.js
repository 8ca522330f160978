export const GOALS_SCHEMA = `
  -- The settings under which a source first paid on each date. They cap that date's daily target.
  CREATE TABLE targetCap (
    date TEXT PRIMARY KEY,
    dailyUnlockTargetMin INTEGER NOT NULL,
    creditsPerMinute REAL NOT NULL
  ) WITHOUT ROWID;

  -- Version 1 kept no earlier settings, and has already paid what the current ones are worth.
  INSERT INTO targetCap
  SELECT DISTINCT date, dailyUnlockTargetMin, creditsPerMinute
  FROM ledgerTotal, profile
  WHERE origin IN (SELECT id FROM earnSource);
`;
