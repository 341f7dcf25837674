import { createFailure } from '../../src/domain/result';
import { ALL_WRITES } from '../writeCases';
import { createSqliteFixture, openStore } from './storeFixture';

describe.each(Object.entries(ALL_WRITES))('%s', (writeName, writeCase) => {
  async function setUpWrite() {
    const { database, fixture } = await createSqliteFixture();
    await fixture.addFullCashOut('Ben', 2000);
    if (writeName === 'reopenSession') await fixture.endSession({ Ana: 8000 });
    const { actions, getState } = await openStore(fixture);
    const ledger = await fixture.loadLedger();
    return {
      database,
      runWrite: () => writeCase(actions, ledger),
      takeSnapshot: () => ({ tables: database.dumpTables(), state: getState() }),
    };
  }

  async function recordSuccessfulWrite() {
    const { database, runWrite } = await setUpWrite();
    const statements: string[] = [];
    database.onStatement = (sql) => statements.push(sql);
    await runWrite();
    return { statements, rowCounts: database.countRows() };
  }

  /** Returns one setup for each statement of the write, in which that statement fails once. */
  async function setUpStatementFailures() {
    const { statements } = await recordSuccessfulWrite();
    return Promise.all(
      statements.map(async (_sql, failingIndex) => {
        const setup = await setUpWrite();
        let statementIndex = 0;
        setup.database.onStatement = () => {
          if (statementIndex++ === failingIndex)
            throw new Error(`Injected failure: failingIndex=${failingIndex}`);
        };
        return setup;
      }),
    );
  }

  /** Returns a setup in which the write needs new pages and max_page_count allows none. */
  async function setUpFullDisk() {
    const setup = await setUpWrite();
    const { connection } = setup.database;
    connection.exec('CREATE TABLE padding (data BLOB)');
    [
      'INSERT ON sessions',
      'UPDATE ON sessions',
      'DELETE ON sessions',
      'INSERT ON settings',
    ].forEach((event, index) => {
      connection.exec(
        `CREATE TRIGGER allocatePages${index} AFTER ${event} BEGIN INSERT INTO padding VALUES (zeroblob(100000)); END`,
      );
    });
    connection.exec('PRAGMA max_page_count = 1');
    return [setup];
  }

  it('runs in exactly one transaction', async () => {
    const { statements } = await recordSuccessfulWrite();
    expect([statements.lastIndexOf('BEGIN'), statements.indexOf('COMMIT')]).toEqual([
      0,
      statements.length - 1,
    ]);
  });

  describe.each([
    ['a failure at any statement', setUpStatementFailures],
    ['a full disk', setUpFullDisk],
  ])('after %s', (_description, setUpFailures) => {
    it('leaves the database and the store unchanged', async () => {
      for (const { runWrite, takeSnapshot } of await setUpFailures()) {
        const expectedSnapshot = takeSnapshot();
        expect(await runWrite()).toEqual(createFailure('writeFailed'));
        expect(takeSnapshot()).toEqual(expectedSnapshot);
      }
    });

    it('stores a retry once', async () => {
      const { rowCounts: expectedRowCounts } = await recordSuccessfulWrite();
      for (const { database, runWrite } of await setUpFailures()) {
        await runWrite();
        database.connection.exec('PRAGMA max_page_count = 100000');
        expect(await runWrite()).toMatchObject({ ok: true });
        expect(database.countRows()).toEqual(expectedRowCounts);
      }
    });
  });
});

it('keeps every confirmed rebuy when the disk fills during a session', async () => {
  const { database, fixture } = await createSqliteFixture();
  database.connection.exec('PRAGMA max_page_count = 1');
  const results = await Promise.all(Array.from({ length: 200 }, () => fixture.addRebuy('Ana', 1)));
  const confirmedCount = results.filter(({ ok }) => ok).length;

  expect(confirmedCount).toBeLessThan(200);
  expect(await fixture.loadTotals('Ana')).toMatchObject({ inCents: 5000 + confirmedCount });
});

it('never commits a write whose COMMIT and ROLLBACK both failed', async () => {
  const { database, fixture } = await createSqliteFixture();
  database.onStatement = (sql) => {
    if (sql === 'COMMIT' || sql === 'ROLLBACK') throw new Error(`Injected failure: sql=${sql}`);
  };
  await fixture.addRebuy('Ana', 700);
  database.onStatement = () => undefined;

  // The first call after the fault fails at BEGIN and rolls back the open transaction.
  await fixture.repository.getSettings();
  await fixture.addRebuy('Ana', 1);
  expect(await fixture.loadTotals('Ana')).toMatchObject({ inCents: 5001 });
});
