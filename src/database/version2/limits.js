export const LIMITS_SCHEMA = `
  -- Each is NULL while its feature is off or, for the change window, not requested.
  ALTER TABLE profile ADD COLUMN dailyLimitMin INTEGER;
  ALTER TABLE profile ADD COLUMN strictModeStartAt INTEGER;
  ALTER TABLE profile ADD COLUMN changeWindowStartAt INTEGER;
  ALTER TABLE profile ADD COLUMN changeWindowEndAt INTEGER;

  CREATE TABLE blockedPeriod (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    startMinute INTEGER NOT NULL,
    endMinute INTEGER NOT NULL CHECK (endMinute != startMinute),
    weekdays TEXT NOT NULL
  );
`;
