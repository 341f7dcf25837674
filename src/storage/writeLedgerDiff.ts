import type { LedgerStorage, Table } from './ledgerStorage';
import type { Ledger } from '../domain/types';

async function writeRowDiff<Row extends { id: string }>(
  table: Table<Row>,
  previousRows: readonly Row[],
  nextRows: readonly Row[],
): Promise<void> {
  const previousRowById = new Map(previousRows.map((row) => [row.id, row]));
  const nextIds = new Set(nextRows.map(({ id }) => id));

  for (const { id } of previousRows) {
    if (!nextIds.has(id)) await table.deleteRow(id);
  }
  for (const row of nextRows) {
    const previousRow = previousRowById.get(row.id);
    if (!previousRow) await table.insertRow(row);
    else if (previousRow !== row) await table.updateRow(row);
  }
}

/** Writes the session row and each row whose object identity differs between the two ledgers. */
export async function writeLedgerDiff(
  storage: LedgerStorage,
  previous: Ledger,
  next: Ledger,
): Promise<void> {
  await storage.sessions.updateRow(next.session);
  await writeRowDiff(storage.players, previous.players, next.players);
  await writeRowDiff(storage.transactions, previous.transactions, next.transactions);
}
