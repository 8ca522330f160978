export const EARNING_SCHEMA = `
  -- The date on which the source's last 14 days were last read.
  ALTER TABLE earnSource ADD COLUMN historyReadDate TEXT;

  -- What a change of apps adds to the measured app time of usageOffsetDate: see domain/appUsage.js.
  ALTER TABLE earnSource ADD COLUMN usageOffsetRows TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE earnSource ADD COLUMN usageCountsFromMs INTEGER;
  UPDATE earnSource SET usageCountsFromMs = appsSelectedAt WHERE usageOffsetDate IS NOT NULL;

  -- A selection that the BlockSet (sourceId NULL) or a source held until releasedAt.
  CREATE TABLE releasedSelection (token TEXT NOT NULL, sourceId TEXT, releasedAt INTEGER NOT NULL);

  -- The last date of version 1, which recorded no released selections. NULL in a new installation.
  ALTER TABLE profile ADD COLUMN lastVersion1Date TEXT;
  UPDATE profile SET lastVersion1Date = (SELECT min(date) FROM calendarDay WHERE isClosed = 0);

  -- The Credits earned without an open that Home has yet to report, by source or 'rules'.
  CREATE TABLE awayEarning (origin TEXT PRIMARY KEY, amount INTEGER NOT NULL) WITHOUT ROWID;

  -- Past dates whose stored readings on iOS have yet to be paid, with their settings as JSON.
  CREATE TABLE deferredDateRange (
    fromDate TEXT PRIMARY KEY,
    toDate TEXT NOT NULL,
    settings TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE backgroundRun (id TEXT PRIMARY KEY CHECK (id = 'last'), at INTEGER NOT NULL);

  ALTER TABLE profile ADD COLUMN reminderOn INTEGER NOT NULL DEFAULT 1;
`;
