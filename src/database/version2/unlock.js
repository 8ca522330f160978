export const UNLOCK_SCHEMA = `
  -- NULL in a session of version 1.
  ALTER TABLE unlockSession ADD COLUMN bootId TEXT;

  -- When enforcement was last running before it stopped, until the user dismisses the notice.
  ALTER TABLE blockSet ADD COLUMN interruptedAt INTEGER;

  ALTER TABLE ledgerEntry ADD COLUMN isExtension INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE ledgerEntry ADD COLUMN isEmergency INTEGER NOT NULL DEFAULT 0;
  -- The date on which a spend's minutes count. NULL stands for the entry's date.
  ALTER TABLE ledgerEntry ADD COLUMN countedDate TEXT;
  CREATE INDEX spendByCountedDate ON ledgerEntry (coalesce(countedDate, date))
  WHERE type = 'spend';

  -- The minutes of a spend that a cancellation or a refund left unused.
  CREATE TABLE unusedUnlockTime (
    sequence INTEGER PRIMARY KEY,
    minutes INTEGER NOT NULL,
    isRefunded INTEGER NOT NULL
  );
  INSERT OR IGNORE INTO unusedUnlockTime (sequence, minutes, isRefunded)
  SELECT spend.sequence, spend.minutes, 1 FROM ledgerEntry AS refund
  JOIN ledgerEntry AS spend ON spend.sequence = (
    SELECT max(sequence) FROM ledgerEntry WHERE type = 'spend' AND sequence < refund.sequence
  )
  WHERE refund.type = 'refundExpired';

  -- A version 1 spend is an extension unless it is the first one since the start of a session.
  DROP TRIGGER rejectLedgerUpdate;
  CREATE INDEX spendByTime ON ledgerEntry (at) WHERE type = 'spend';
  UPDATE ledgerEntry SET isExtension = 1
  WHERE type = 'spend' AND EXISTS (SELECT 1 FROM unlockSession) AND sequence NOT IN (
    SELECT coalesce((
      SELECT sequence FROM ledgerEntry WHERE type = 'spend' AND at >= startAt
      ORDER BY at, sequence LIMIT 1
    ), 0) FROM unlockSession
  );
  DROP INDEX spendByTime;
  CREATE TRIGGER rejectLedgerUpdate BEFORE UPDATE ON ledgerEntry
  BEGIN SELECT RAISE(ABORT, 'ledgerEntry is append-only'); END;
`;
