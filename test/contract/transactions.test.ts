import { createFailure } from '../../src/domain/result';
import { createSessionFixture, type SessionFixture } from '../fixtures';
import { REPOSITORY_FACTORIES } from '../repositories';

describe.each(REPOSITORY_FACTORIES)('$name repository', ({ createRepository }) => {
  let fixture: SessionFixture;
  beforeEach(async () => {
    jest.useFakeTimers({ now: 1000 });
    fixture = await createSessionFixture(await createRepository());
  });

  const getAnaState = async () => (await fixture.loadTotals('Ana')).player.state;

  async function editTransaction(index: number, patch: object) {
    const transaction = await fixture.loadTransaction(index);
    return fixture.repository.updateTransaction(fixture.sessionId, transaction.id, {
      ...transaction,
      ...patch,
    });
  }

  async function deleteTransaction(index: number) {
    return fixture.repository.deleteTransaction(
      fixture.sessionId,
      (await fixture.loadTransaction(index)).id,
    );
  }

  it.each([
    [0, 'amountNotPositive'],
    [-1, 'amountInvalid'],
    [1.5, 'amountInvalid'],
    [NaN, 'amountInvalid'],
    [100_000_001, 'amountTooLarge'],
  ] as const)('rejects a rebuy of %d cents with %s', async (amountCents, error) => {
    expect(await fixture.addRebuy('Ana', amountCents)).toEqual(createFailure(error));
  });

  it('rejects a rebuy when the player state is left', async () => {
    await fixture.addFullCashOut('Ana', 0);
    expect(await fixture.addRebuy('Ana', 100)).toEqual(createFailure('playerNotSeated'));
  });

  it('rejects a partial cash-out of 0', async () => {
    expect(await fixture.addPartialCashOut('Ana', 0)).toEqual(createFailure('amountNotPositive'));
  });

  it('accepts a cash-out that exceeds the pot', async () => {
    await fixture.addPartialCashOut('Ana', 99900);
    expect(await fixture.loadTotals('Ana')).toMatchObject({ outCents: 99900 });
  });

  it('rejects a note of 141 characters', async () => {
    expect(await fixture.addRebuy('Ana', 100, 'a'.repeat(141))).toEqual(
      createFailure('noteTooLong'),
    );
  });

  it.each([`O'Brien "Ace"`, "'); DROP TABLE players; --", '<b>?</b> &amp; %s \\', '0050'])(
    'stores %j as text',
    async (text) => {
      await fixture.addPlayers([text]);
      await fixture.addRebuy('Ana', 100, text);
      const { players, transactions } = await fixture.loadLedger();
      expect([players.at(-1)?.name, transactions.at(-1)?.note]).toEqual([text, text]);
    },
  );

  it('keeps the order of entry when the clock is set back', async () => {
    jest.setSystemTime(500);
    await fixture.addRebuy('Ana', 100);
    expect(await fixture.loadTransaction(-1)).toMatchObject({ kind: 'rebuy' });
  });

  it('changes the amount and note, and not the time, on edit', async () => {
    jest.setSystemTime(2000);
    await editTransaction(0, { amountCents: 2500, note: 'Typo' });
    expect(await fixture.loadTransaction(0)).toMatchObject({
      amountCents: 2500,
      note: 'Typo',
      at: 1000,
      updatedAt: 2000,
    });
  });

  it('rejects editing a buy-in to 0', async () => {
    expect(await editTransaction(0, { amountCents: 0 })).toEqual(
      createFailure('amountNotPositive'),
    );
  });

  it('edits the rebuy of a player whose state is left', async () => {
    await fixture.addRebuy('Ana', 5000);
    await fixture.addFullCashOut('Ana', 0);
    await editTransaction(-2, { amountCents: 2000 });
    expect(await fixture.loadTotals('Ana')).toMatchObject({
      inCents: 7000,
      player: { state: 'left' },
    });
  });

  it('sets the player to seated when a full cash-out is edited', async () => {
    await fixture.addFullCashOut('Ana', 8000);
    await editTransaction(-1, { amountCents: 8500 });
    expect(await getAnaState()).toBe('seated');
  });

  it('keeps isFull on an edited full cash-out', async () => {
    await fixture.addFullCashOut('Ana', 8000);
    await editTransaction(-1, { amountCents: 0, isFull: false });
    expect(await fixture.loadTransaction(-1)).toMatchObject({ amountCents: 0, isFull: true });
  });

  it('sets the player to left when the latest partial cash-out becomes full', async () => {
    await fixture.addPartialCashOut('Ana', 8000);
    await editTransaction(-1, { isFull: true });
    expect(await getAnaState()).toBe('left');
  });

  it('rejects converting an earlier partial cash-out to full', async () => {
    await fixture.addPartialCashOut('Ana', 8000);
    await fixture.addRebuy('Ana', 100);
    expect(await editTransaction(-2, { isFull: true })).toEqual(
      createFailure('transactionNotConvertible'),
    );
  });

  it('sets the player to seated when a full cash-out is deleted', async () => {
    await fixture.addFullCashOut('Ana', 8000);
    await deleteTransaction(-1);
    expect(await getAnaState()).toBe('seated');
  });

  it('removes the player when their only transaction is deleted', async () => {
    await deleteTransaction(0);
    expect((await fixture.loadLedger()).players).toMatchObject([{ name: 'Ben' }]);
  });

  it('rejects deleting a buy-in when the player has other transactions', async () => {
    await fixture.addRebuy('Ana', 100);
    expect(await deleteTransaction(0)).toEqual(createFailure('playerHasTransactions'));
  });
});
