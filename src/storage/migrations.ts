import type { SqlDatabase } from './sqlDatabase';

/** Append-only: MIGRATIONS[n] upgrades schema version n to n + 1. Never edit a released item. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    currencySymbol TEXT NOT NULL CHECK (currencySymbol <> ''),
    defaultBuyInCents INTEGER CHECK (defaultBuyInCents > 0),
    status TEXT NOT NULL CHECK (status IN ('active', 'ended')),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER CHECK ((endedAt IS NULL) = (status = 'active')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX sessionsByListOrder ON sessions (status, startedAt DESC, id DESC);

  CREATE TABLE players (
    id TEXT PRIMARY KEY NOT NULL,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name <> ''),
    state TEXT NOT NULL CHECK (state IN ('seated', 'left')),
    seatOrder INTEGER NOT NULL CHECK (seatOrder >= 0),
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX playersBySession ON players (sessionId, seatOrder);

  CREATE TABLE transactions (
    id TEXT PRIMARY KEY NOT NULL,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    playerId TEXT NOT NULL REFERENCES players (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('buyin', 'rebuy', 'cashout')),
    amountCents INTEGER NOT NULL CHECK (amountCents >= 0),
    isFull INTEGER NOT NULL CHECK (isFull = 0 OR (isFull = 1 AND kind = 'cashout')),
    note TEXT,
    at INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX transactionsBySession ON transactions (sessionId, at);
  CREATE INDEX transactionsByPlayer ON transactions (playerId);

  CREATE TABLE settings (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  ) STRICT;
  `,
];

export class UnsupportedSchemaError extends Error {
  constructor(userVersion: number) {
    super(
      `Unsupported schema version: userVersion=${userVersion}, maxSupportedVersion=${MIGRATIONS.length}`,
    );
  }
}

/** Commits each pending migration with its user_version. Writes nothing to a newer schema. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const userVersion = row?.user_version ?? 0;
  if (userVersion > MIGRATIONS.length) throw new UnsupportedSchemaError(userVersion);

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < userVersion) continue;
    await database.withTransactionAsync(async () => {
      await database.execAsync(migration);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
