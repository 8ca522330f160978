// Released, and so never edited.
export const VERSION_1 = `
  CREATE TABLE profile (
    id TEXT PRIMARY KEY CHECK (id = 'owner'),
    createdAt INTEGER NOT NULL,
    firstEarningDate TEXT NOT NULL,
    dailyStepGoal INTEGER NOT NULL DEFAULT 7000,
    dailyUnlockTargetMin INTEGER NOT NULL DEFAULT 60,
    creditsPerMinute REAL NOT NULL DEFAULT 1,
    onboardingDone INTEGER NOT NULL DEFAULT 0,
    notificationsOn INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE blockSet (
    id TEXT PRIMARY KEY CHECK (id = 'main'),
    selectionToken TEXT NOT NULL,
    appCount INTEGER NOT NULL,
    categoryCount INTEGER NOT NULL,
    webDomainCount INTEGER NOT NULL,
    needsReselection INTEGER NOT NULL DEFAULT 0,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE earnSource (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    label TEXT NOT NULL,
    unit TEXT NOT NULL,
    proOnly INTEGER NOT NULL,
    enabled INTEGER NOT NULL,
    enabledBeforeLapse INTEGER,
    goal REAL NOT NULL CHECK (goal > 0),
    baseline REAL NOT NULL,
    baselineDate TEXT,
    ratePerUnit REAL NOT NULL DEFAULT 0,
    appCategory TEXT,
    appSelectionToken TEXT,
    appsSelectedAt INTEGER,
    usageOffsetDate TEXT,
    usageOffsetMin INTEGER NOT NULL DEFAULT 0
  );

  INSERT INTO earnSource (id, kind, label, unit, proOnly, enabled, goal, baseline, appCategory)
  VALUES
    ('breathwork', 'breathwork', 'Breathwork', 'min', 0, 1, 5, 2.5, NULL),
    ('reading', 'appTime', 'Reading', 'min', 1, 0, 20, 10, 'reading'),
    ('language', 'appTime', 'Language', 'min', 1, 0, 15, 7.5, 'language'),
    ('mindfulness', 'appTime', 'Mindfulness', 'min', 1, 0, 10, 5, 'mindfulness'),
    ('focus', 'appTime', 'Deep work', 'min', 1, 0, 60, 30, 'focus'),
    ('steps', 'steps', 'Steps', 'steps', 1, 0, 7000, 3500, NULL),
    ('activeCalories', 'activeCalories', 'Active calories', 'kcal', 1, 0, 400, 200, NULL),
    ('workout', 'workout', 'Workouts', 'min', 1, 0, 30, 15, NULL),
    ('sleep', 'sleep', 'Sleep', 'h', 1, 0, 7, 3.5, NULL),
    ('standHours', 'standHours', 'Stand hours', 'h', 1, 0, 10, 5, NULL);

  CREATE TABLE earnRule (
    id TEXT PRIMARY KEY,
    sourceId TEXT NOT NULL,
    sourceKind TEXT NOT NULL,
    threshold REAL NOT NULL CHECK (threshold > 0),
    unit TEXT NOT NULL,
    rewardCredits INTEGER NOT NULL CHECK (rewardCredits > 0),
    weekdays TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    startDate TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE dailyMetric (
    date TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    sourceKind TEXT NOT NULL,
    value REAL,
    verified INTEGER NOT NULL,
    fetchedAt INTEGER NOT NULL,
    PRIMARY KEY (sourceId, date)
  ) WITHOUT ROWID;

  CREATE TABLE calendarDay (date TEXT PRIMARY KEY, isClosed INTEGER NOT NULL) WITHOUT ROWID;
  CREATE INDEX openCalendarDay ON calendarDay (date) WHERE isClosed = 0;

  CREATE TABLE ledgerEntry (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL DEFAULT (lower(hex(randomblob(16)))),
    at INTEGER NOT NULL,
    date TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('earn', 'spend', 'preload', 'refundExpired')),
    sourceId TEXT,
    sourceKind TEXT,
    ruleId TEXT,
    amount INTEGER NOT NULL
      CHECK (typeof(amount) = 'integer' AND amount != 0 AND (amount < 0) = (type = 'spend')),
    minutes INTEGER NOT NULL DEFAULT 0,
    note TEXT NOT NULL DEFAULT '',
    idempotencyKey TEXT UNIQUE
  );
  CREATE INDEX ledgerEntryByDate ON ledgerEntry (date);

  -- Running sums of ledgerEntry, kept by a trigger so that no screen has to scan the ledger.
  CREATE TABLE ledgerBalance (amount INTEGER NOT NULL);
  INSERT INTO ledgerBalance VALUES (0);

  CREATE TABLE ledgerTotal (
    date TEXT NOT NULL,
    origin TEXT NOT NULL,
    type TEXT NOT NULL,
    amount INTEGER NOT NULL,
    minutes INTEGER NOT NULL,
    PRIMARY KEY (date, origin)
  ) WITHOUT ROWID;

  CREATE TRIGGER rejectLedgerUpdate BEFORE UPDATE ON ledgerEntry
  BEGIN SELECT RAISE(ABORT, 'ledgerEntry is append-only'); END;

  CREATE TRIGGER rejectLedgerDelete BEFORE DELETE ON ledgerEntry
  BEGIN SELECT RAISE(ABORT, 'ledgerEntry is append-only'); END;

  CREATE TRIGGER rejectNegativeBalance BEFORE INSERT ON ledgerEntry
  WHEN (SELECT amount FROM ledgerBalance) + NEW.amount < 0
  BEGIN SELECT RAISE(ABORT, 'amount would make the balance negative'); END;

  CREATE TRIGGER updateLedgerSums AFTER INSERT ON ledgerEntry
  BEGIN
    UPDATE ledgerBalance SET amount = amount + NEW.amount;
    INSERT INTO ledgerTotal (date, origin, type, amount, minutes)
    VALUES (
      NEW.date,
      CASE
        WHEN NEW.type != 'earn' THEN NEW.type
        WHEN NEW.ruleId IS NOT NULL THEN 'rules'
        ELSE coalesce(NEW.sourceId, 'dailyCredits')
      END,
      NEW.type,
      NEW.amount,
      NEW.minutes
    )
    ON CONFLICT (date, origin) DO UPDATE
    SET amount = amount + excluded.amount, minutes = minutes + excluded.minutes;
  END;

  CREATE TABLE unlockSession (
    id TEXT PRIMARY KEY,
    startAt INTEGER NOT NULL,
    endAt INTEGER NOT NULL,
    anchorUptimeMs INTEGER NOT NULL,
    endUptimeMs INTEGER NOT NULL,
    minutes INTEGER NOT NULL,
    cost INTEGER NOT NULL,
    -- The part of minutes and cost for which lifting the shield is not confirmed yet.
    pendingMinutes INTEGER NOT NULL,
    pendingCost INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'ended', 'cancelled'))
  );
  CREATE UNIQUE INDEX singleActiveSession ON unlockSession (state) WHERE state = 'active';

  CREATE TABLE breathworkSession (
    id TEXT PRIMARY KEY,
    startAt INTEGER NOT NULL,
    date TEXT NOT NULL,
    lengthMin INTEGER NOT NULL,
    completed INTEGER NOT NULL
  );
  CREATE INDEX breathworkSessionByDate ON breathworkSession (date);

  CREATE TABLE entitlement (
    isPro INTEGER NOT NULL,
    productId TEXT,
    expiresAt INTEGER,
    lastCheckedAt INTEGER,
    isLapseAcknowledged INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO entitlement (isPro) VALUES (0);
`;
