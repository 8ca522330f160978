export const HISTORY_SCHEMA = `
  -- Minutes a day in the locked apps before Fairtime. NULL while unknown.
  ALTER TABLE profile ADD COLUMN usageBeforeMin INTEGER;

  -- A source id, 'dailyCredits', 'rules', or the type of an entry that is not an earning.
  ALTER TABLE ledgerEntry ADD COLUMN origin TEXT GENERATED ALWAYS AS (
    CASE
      WHEN type != 'earn' THEN type
      WHEN ruleId IS NOT NULL THEN 'rules'
      ELSE coalesce(sourceId, 'dailyCredits')
    END
  ) VIRTUAL;

  -- The amounts of ledgerTotal by month, for ranges of years. date is the first of the month.
  CREATE TABLE ledgerTotalByMonth (
    date TEXT NOT NULL,
    origin TEXT NOT NULL,
    type TEXT NOT NULL,
    amount INTEGER NOT NULL,
    PRIMARY KEY (date, origin)
  ) WITHOUT ROWID;
  INSERT INTO ledgerTotalByMonth (date, origin, type, amount)
  SELECT date(date, 'start of month'), origin, type, sum(amount) FROM ledgerTotal GROUP BY 1, 2;

  -- The dates on which the lock was found off, both ends included. toDate is NULL while it still is.
  CREATE TABLE lockOutage (id INTEGER PRIMARY KEY, fromDate TEXT NOT NULL, toDate TEXT);

  DROP TRIGGER updateLedgerSums;
  CREATE TRIGGER updateLedgerSums AFTER INSERT ON ledgerEntry
  BEGIN
    UPDATE ledgerBalance SET amount = amount + NEW.amount;

    INSERT INTO ledgerTotal (date, origin, type, amount, minutes)
    VALUES (NEW.date, NEW.origin, NEW.type, NEW.amount, NEW.minutes)
    ON CONFLICT (date, origin) DO UPDATE
    SET amount = amount + excluded.amount, minutes = minutes + excluded.minutes;

    INSERT INTO ledgerTotalByMonth (date, origin, type, amount)
    VALUES (date(NEW.date, 'start of month'), NEW.origin, NEW.type, NEW.amount)
    ON CONFLICT (date, origin) DO UPDATE SET amount = amount + excluded.amount;
  END;
`;
