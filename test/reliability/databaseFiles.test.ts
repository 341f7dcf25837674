import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { calculateTotals } from '../../src/domain/totals';
import { unwrapResult } from '../fixtures';
import { NodeDatabase } from '../NodeDatabase';
import { createSqliteRepository } from '../repositories';

const DUMP_DIRECTORY = path.join(__dirname, 'schemaDumps');
const readDump = (fileName: string) => readFileSync(path.join(DUMP_DIRECTORY, fileName), 'utf8');

describe.each(readdirSync(DUMP_DIRECTORY))('the dump %s', (fileName) => {
  async function openDump() {
    const database = new NodeDatabase();
    database.connection.exec(readDump(fileName));
    return (await createSqliteRepository(database)).repository;
  }

  it('opens with the same totals', async () => {
    const ledgers = unwrapResult(await (await openDump()).listLedgers({ cursor: null, limit: 10 }));
    const totals = ledgers.map((ledger) => {
      const { potCents, playerTotals } = calculateTotals(ledger);
      const nets = playerTotals.map(({ player, netCents }) => `${player.name} ${netCents}`);
      return { status: ledger.session.status, potCents, nets };
    });
    expect(totals).toEqual([
      { status: 'active', potCents: 8250, nets: ['Ana -3250', 'Олег -5000'] },
      { status: 'ended', potCents: 1000, nets: ['Ana 6000', 'Ben -4000', 'Zoë -3000'] },
    ]);
  });

  it('opens with the same settings', async () => {
    expect(unwrapResult(await (await openDump()).getSettings())).toEqual({
      defaultCurrencySymbol: '€',
      isHapticsEnabled: false,
    });
  });
});

it('has a dump of the current schema version', async () => {
  const { database } = await createSqliteRepository();
  const userVersion = database.connection.get('PRAGMA user_version')?.user_version;
  expect(readdirSync(DUMP_DIRECTORY)).toContain(`version${userVersion}.sql`);
});

describe('a database file', () => {
  let filePath: string;
  beforeEach(() => {
    filePath = path.join(mkdtempSync(path.join(tmpdir(), 'feltbook-')), 'test.db');
  });
  afterEach(() => rmSync(path.dirname(filePath), { recursive: true }));

  function writeCorruptFile() {
    writeFileSync(filePath, 'invalid header'.repeat(500));
  }

  function writeNewerFile() {
    const { connection } = new NodeDatabase(filePath);
    connection.exec(`${readDump('version1.sql')} PRAGMA user_version = 99;`);
    connection.close();
  }

  it.each([
    ['is unreadable', writeCorruptFile, 'file is not a database'],
    ['has a newer schema', writeNewerFile, 'Unsupported schema version: userVersion=99'],
  ])(
    'is rejected without modification when it %s',
    async (_description, writeFile, expectedMessage) => {
      writeFile();
      const expectedBytes = readFileSync(filePath);
      await expect(createSqliteRepository(new NodeDatabase(filePath))).rejects.toThrow(
        expectedMessage,
      );
      expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
    },
  );

  it('is migrated on the next launch after a migration fails at COMMIT', async () => {
    const failingDatabase = new NodeDatabase(filePath);
    failingDatabase.onStatement = (sql) => {
      if (sql === 'COMMIT') throw new Error('Injected failure: sql=COMMIT');
    };
    await expect(createSqliteRepository(failingDatabase)).rejects.toThrow('sql=COMMIT');

    const { repository } = await createSqliteRepository(new NodeDatabase(filePath));
    expect(await repository.getSettings()).toMatchObject({ ok: true });
  });
});
