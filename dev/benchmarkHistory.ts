import { openDatabaseAsync } from 'expo-sqlite';

import { generateScript, WEEK_MINUTES } from './scenarios';
import { runSessionScript, type SessionScript } from './sessionScript';
import { MINUTE_MS } from '../src/domain/dates';
import { DATABASE_NAME } from '../src/platform/database';
import type { RepositoryDependencies } from '../src/storage/createLedgerRepository';
import type { LedgerStorage } from '../src/storage/ledgerStorage';

const SESSION_INTERVAL_MS = (WEEK_MINUTES / 2) * MINUTE_MS;

/** 9 players and 30 transactions, including the 9 final stacks. */
const TEMPLATE_SCRIPT: SessionScript = {
  ...generateScript(9, 21),
  name: 'Past game',
  ageMinutes: WEEK_MINUTES,
  finalStacksCents: [12_000, 9_500, 7_000, 6_500, 4_000, 3_000],
};

/** Derives a copy's id from column. The multiplier scatters ids across the index as UUIDs do. */
function formatCopiedId(column: string): string {
  return `printf('%08x', copyIndex * 2654435761 % 4294967296) || substr(${column}, 9)`;
}

const COPY_STATEMENTS = [
  `INSERT INTO sessions SELECT ${formatCopiedId('id')}, name, currencySymbol, defaultBuyInCents, status,
     startedAt - copyIndex * ${SESSION_INTERVAL_MS}, endedAt, createdAt, updatedAt
   FROM copies CROSS JOIN sessions`,
  `INSERT INTO players SELECT ${formatCopiedId('id')}, ${formatCopiedId('sessionId')},
     name, state, seatOrder, createdAt
   FROM copies CROSS JOIN players`,
  `INSERT INTO transactions SELECT ${formatCopiedId('id')}, ${formatCopiedId('sessionId')},
     ${formatCopiedId('playerId')}, kind, amountCents, isFull, note, at, updatedAt
   FROM copies CROSS JOIN transactions`,
];

/** Fills the empty production database, opened as storage, with sessionCount ended sessions. */
export async function seedHistory(
  storage: LedgerStorage,
  sessionCount: number,
  dependencies: RepositoryDependencies,
): Promise<void> {
  if (sessionCount === 0) return;
  await runSessionScript(storage, TEMPLATE_SCRIPT, dependencies);

  const database = await openDatabaseAsync(DATABASE_NAME);
  for (const statement of COPY_STATEMENTS) {
    await database.runAsync(
      `WITH RECURSIVE copies (copyIndex) AS (
         SELECT 1 UNION ALL SELECT copyIndex + 1 FROM copies LIMIT ?
       ) ${statement}`,
      [sessionCount - 1],
    );
  }
}
