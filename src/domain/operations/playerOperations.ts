import { canRemovePlayer, findPlayer, findPriorFullCashOut } from '../ledgerQueries';
import { MAX_PLAYER_COUNT, MAX_TRANSACTION_COUNT } from '../limits';
import { createFailure, createSuccess, type Result } from '../result';
import type { Ledger, Player, PlayerState } from '../types';
import { validateAmount, validatePlayerName } from '../validation';
import { appendTransaction, patchPlayer, type OperationContext } from './ledgerUpdates';

export interface NewPlayers {
  readonly names: readonly string[];
  readonly buyInCents: number;
}

function addPlayer(
  ledger: Ledger,
  nameText: string,
  buyInCents: number,
  context: OperationContext,
): Result<Ledger> {
  const { session, players, transactions } = ledger;
  if (players.length >= MAX_PLAYER_COUNT) return createFailure('playerLimitReached');
  if (transactions.length >= MAX_TRANSACTION_COUNT) return createFailure('transactionLimitReached');
  const otherNames = players.map((player) => player.name);
  const name = validatePlayerName(nameText, otherNames);
  if (!name.ok) return name;

  const player: Player = {
    id: context.generateId(),
    sessionId: session.id,
    name: name.value,
    state: 'seated',
    seatOrder: (players.at(-1)?.seatOrder ?? -1) + 1,
    createdAt: context.nowMs,
  };
  return createSuccess(
    appendTransaction(
      { ...ledger, players: [...players, player] },
      { playerId: player.id, kind: 'buyin', amountCents: buyInCents, isFull: false, note: null },
      context,
    ),
  );
}

/** Appends one player and one buy-in for each of names, or fails as a whole. */
export function addPlayers(
  ledger: Ledger,
  { names, buyInCents }: NewPlayers,
  context: OperationContext,
): Result<Ledger> {
  if (names.length === 0) return createFailure('playerNameRequired');
  const buyIn = validateAmount(buyInCents);
  if (!buyIn.ok) return buyIn;

  let nextLedger = ledger;
  for (const name of names) {
    const result = addPlayer(nextLedger, name, buyInCents, context);
    if (!result.ok) return result;
    nextLedger = result.value;
  }
  return createSuccess(nextLedger);
}

export function removePlayers(ledger: Ledger, playerIds: readonly string[]): Result<Ledger> {
  for (const playerId of playerIds) {
    if (!findPlayer(ledger, playerId)) return createFailure('playerNotFound');
    if (!canRemovePlayer(ledger, playerId)) return createFailure('playerHasTransactions');
  }
  return createSuccess({
    ...ledger,
    players: ledger.players.filter(({ id }) => !playerIds.includes(id)),
    transactions: ledger.transactions.filter(({ playerId }) => !playerIds.includes(playerId)),
  });
}

export function renamePlayer(ledger: Ledger, playerId: string, nameText: string): Result<Ledger> {
  if (!findPlayer(ledger, playerId)) return createFailure('playerNotFound');
  const otherNames = ledger.players.filter(({ id }) => id !== playerId).map(({ name }) => name);
  const name = validatePlayerName(nameText, otherNames);
  if (!name.ok) return name;
  return createSuccess(patchPlayer(ledger, playerId, { name: name.value }));
}

export function setPlayerState(
  ledger: Ledger,
  playerId: string,
  state: PlayerState,
): Result<Ledger> {
  if (!findPlayer(ledger, playerId)) return createFailure('playerNotFound');
  if (state === 'left' && !findPriorFullCashOut(ledger, playerId)) {
    return createFailure('fullCashOutRequired');
  }
  return createSuccess(patchPlayer(ledger, playerId, { state }));
}
