import { readFileSync } from 'node:fs';
import path from 'node:path';

import { migrateDatabase } from '../../src/database/migrate';
import { MIGRATIONS } from '../../src/database/migrations';
import { appendEntry } from '../../src/models/ledgerEntryModel';
import { loadActivityPage, loadStats } from '../../src/services/history/historyService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import {
  dumpTables,
  expectConsistentLedger,
  queryBalance,
  queryEntries,
} from '../support/storedData';
import { createSqlJsDatabaseFile } from '../support/sqlJsDatabaseFile';
import { buyUnlock, openAfterDays, restartProcess } from '../support/userActions';
import { createFreeUser, createNewUser } from '../support/users';

function queryVersion({ databaseFile }) {
  return databaseFile.query('PRAGMA user_version')[0].user_version;
}

describe('with a balance of 10', () => {
  let context;

  beforeEach(async () => {
    ({ context } = await createFreeUser());
  });

  function writeEntry(connection, fields) {
    return appendEntry(connection, { at: 0, date: '2027-01-10', type: 'earn', ...fields });
  }

  describe('the ledger', () => {
    const commitEntry = (fields) =>
      context.database.write((connection) => writeEntry(connection, fields));

    test.each(['UPDATE ledgerEntry SET amount = 99', 'DELETE FROM ledgerEntry'])(
      'rejects "%s"',
      (statement) => {
        expect(() => context.databaseFile.query(statement)).toThrow('append-only');
      },
    );

    test('rejects a spend that would make the balance negative', async () => {
      await expect(commitEntry({ type: 'spend', amount: -11 })).rejects.toThrow('balance negative');
    });

    test.each([
      { amount: 0 },
      { amount: 1.5 },
      { amount: -1 },
      { type: 'spend', amount: 1 },
      { type: 'gift', amount: 1 },
    ])('rejects the entry %j', async (fields) => {
      await expect(commitEntry(fields)).rejects.toThrow('CHECK constraint failed');
    });

    test('ignores a repeated idempotency key, also in the running sums', async () => {
      await commitEntry({ amount: 5, idempotencyKey: 'repeated' });
      await commitEntry({ amount: 5, idempotencyKey: 'repeated' });
      expect(queryBalance(context)).toBe(15);
      expectConsistentLedger(context);
    });
  });

  test('a concurrent read does not see a write that rolls back', async () => {
    const writePromise = context.database.write(async (connection) => {
      await writeEntry(connection, { amount: 5 });
      await writeEntry(connection, { amount: 0 });
    });
    const snapshotPromise = loadSnapshot(context);
    await expect(writePromise).rejects.toMatchObject({ code: 'WRITE_FAILED' });
    expect((await snapshotPromise).balance).toBe(10);
  });

  describe('migrating', () => {
    const ADD_TABLE = 'CREATE TABLE addedTable (id TEXT)';
    const applyMigrations = async (...addedMigrations) =>
      migrateDatabase(await context.databaseFile.open(), [...MIGRATIONS, ...addedMigrations]);

    test('applies only the pending migrations', async () => {
      const tables = dumpTables(context);
      await applyMigrations(ADD_TABLE);
      expect(dumpTables(context)).toEqual({ ...tables, addedTable: [] });
      expect(queryVersion(context)).toBe(MIGRATIONS.length + 1);
    });

    test('rolls every pending migration back when one fails', async () => {
      const tables = dumpTables(context);
      await expect(applyMigrations(ADD_TABLE, 'DROP TABLE missingTable')).rejects.toThrow(
        'missingTable',
      );
      expect(dumpTables(context)).toEqual(tables);
      expect(queryVersion(context)).toBe(MIGRATIONS.length);
    });

    test('refuses a database from a newer version and leaves its bytes untouched', async () => {
      await applyMigrations(ADD_TABLE);
      const bytes = Buffer.from(context.databaseFile.exportBytes());
      await expect(restartProcess(context)).rejects.toMatchObject({ code: 'DATABASE_TOO_NEW' });
      expect(bytes.equals(context.databaseFile.exportBytes())).toBe(true);
    });
  });

  test('a failed open can be retried, with the data intact', async () => {
    const adapters = { ...context.adapters };
    jest.spyOn(adapters.databaseFile, 'open').mockRejectedValueOnce(new Error('Open failed'));
    await expect(openServiceContext(adapters)).rejects.toThrow('Open failed');
    expect((await loadSnapshot(await openServiceContext(adapters))).balance).toBe(10);
  });
});

test('a corrupt file is refused, not recreated', async () => {
  const databaseBytes = Buffer.from('This is not a database.'.repeat(100));
  await expect(createNewUser({ databaseBytes })).rejects.toThrow('not a database');
});

describe.each(MIGRATIONS.map((_, index) => index + 1))('the version %d fixture', (version) => {
  // The time at which createDatabaseFixture.js stops.
  const FIXTURE_TIME_MS = Date.parse('2027-01-13T14:05:00Z');
  const readFixture = () =>
    readFileSync(path.join(__dirname, `../fixtures/version${version}.sqlite`));
  let context;

  beforeEach(async () => {
    ({ context } = await createNewUser({ nowMs: FIXTURE_TIME_MS, databaseBytes: readFixture() }));
    // The phone has just restarted, so no uptime counts against the fixture's unlock.
    context.clock.reboot();
  });

  const readStoredTables = async () =>
    dumpTables({ databaseFile: await createSqlJsDatabaseFile(readFixture()) });

  test('has rows in every table', async () => {
    expect(Object.values(await readStoredTables())).not.toContainEqual([]);
  });

  test('keeps every row when opened', async () => {
    expect(dumpTables(context)).toMatchObject(await readStoredTables());
  });

  test('has the schema of a new installation once opened', async () => {
    const querySchema = ({ databaseFile }) =>
      databaseFile.query('SELECT name, sql FROM sqlite_schema ORDER BY name');
    expect(querySchema(context)).toEqual(querySchema((await createNewUser()).context));
  });

  test('loads into Home', async () => {
    expect(await loadSnapshot(context)).toMatchObject({
      balance: queryBalance(context),
      isPro: true,
      blockSet: { appCount: 2 },
      session: { minutes: 15 },
      rules: [{ id: 'weekdayReading' }, { id: 'dailySteps' }],
    });
  });

  test('loads into Stats', async () => {
    expect((await loadStats(context, { range: 'all' })).hasActivity).toBe(true);
  });

  test('loads into Activity', async () => {
    expect((await loadActivityPage(context)).entries).toEqual(queryEntries(context).reverse());
  });

  test('accepts a new grant and a new purchase', async () => {
    const balance = queryBalance(context);
    context.screenTime.setAccess(true);
    await openAfterDays(context, 1);
    await buyUnlock(context, 5);
    expect(queryBalance(context)).toBe(balance + 10 - 5);
    expectConsistentLedger(context);
  });
});
