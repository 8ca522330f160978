export const CALENDAR_SCHEMA = `
  -- Where the date's range ends, in the time zone in which the date was last seen.
  ALTER TABLE calendarDay ADD COLUMN endMs INTEGER;

  -- An offset is the wall clock minus the uptime. The columns are those of domain/trustedTime.js.
  CREATE TABLE clockAnchor (
    bootId TEXT,
    trustedOffsetMs INTEGER,
    wallOffsetMs INTEGER,
    keptSinceUptimeMs INTEGER,
    waitedMs INTEGER NOT NULL DEFAULT 0,
    grantBootId TEXT,
    grantOffsetMs INTEGER,
    grantDate TEXT
  );
  INSERT INTO clockAnchor DEFAULT VALUES;
`;
