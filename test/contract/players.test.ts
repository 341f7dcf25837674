import { createFailure } from '../../src/domain/result';
import { createSessionFixture, type SessionFixture } from '../fixtures';
import { REPOSITORY_FACTORIES } from '../repositories';

const DUPLICATE_NAMES = [
  ['Ana', 'ana '],
  ['Zoë', 'ZOË'],
  ['Zoë', 'Zoe\u0308'],
  ['Олег', 'олег'],
  ['Strauß', 'STRAUSS'],
  ['Jo Ann', 'jo   ann'],
  ['Ana', 'A\u200Bna'],
  ["O'Neil", 'O’Neil'],
];

describe.each(REPOSITORY_FACTORIES)('$name repository', ({ createRepository }) => {
  let fixture: SessionFixture;
  beforeEach(async () => {
    fixture = await createSessionFixture(await createRepository(), { playerNames: ['Ben'] });
  });

  const listNames = async () => (await fixture.loadLedger()).players.map(({ name }) => name);
  const renameBen = (name: string) =>
    fixture.repository.renamePlayer(fixture.sessionId, fixture.getPlayerId('Ben'), name);
  const removeBen = () =>
    fixture.repository.removePlayers(fixture.sessionId, [fixture.getPlayerId('Ben')]);

  it('adds players in seat order with normalized names', async () => {
    await fixture.addPlayers([' Zed ', 'Ana  Maria']);
    expect(await listNames()).toEqual(['Ben', 'Zed', 'Ana Maria']);
  });

  it('creates a buy-in for an added player', async () => {
    await fixture.addPlayers(['Ana'], 1250);
    expect(await fixture.loadTransaction(-1)).toMatchObject({ kind: 'buyin', amountCents: 1250 });
  });

  it('rejects a buy-in of 0', async () => {
    expect(await fixture.addPlayers(['Ana'], 0)).toEqual(createFailure('amountNotPositive'));
  });

  it.each(DUPLICATE_NAMES)('with %j present, rejects adding %j', async (existingName, name) => {
    await fixture.addPlayers([existingName]);
    expect(await fixture.addPlayers([name])).toEqual(createFailure('playerNameDuplicate'));
  });

  it.each(DUPLICATE_NAMES)(
    'with %j present, rejects renaming to %j',
    async (existingName, name) => {
      await fixture.addPlayers([existingName]);
      expect(await renameBen(name)).toEqual(createFailure('playerNameDuplicate'));
    },
  );

  it('renames a player to another casing of the same name', async () => {
    await renameBen('BEN');
    expect(await listNames()).toEqual(['BEN']);
  });

  it('adds no player when one name in the batch is invalid', async () => {
    await fixture.addPlayers(['Ana', 'Chloe', 'ana']);
    expect(await listNames()).toEqual(['Ben']);
  });

  it.each([
    ['', 'playerNameRequired'],
    ['\u200B', 'playerNameRequired'],
    ['a'.repeat(41), 'playerNameTooLong'],
  ] as const)('rejects the name %j with %s', async (name, error) => {
    expect(await fixture.addPlayers([name])).toEqual(createFailure(error));
  });

  it('counts an emoji sequence as one character', async () => {
    expect(await fixture.addPlayers(['👨‍👩‍👧'.repeat(40)])).toMatchObject({ ok: true });
  });

  it('removes a player together with the buy-in', async () => {
    await removeBen();
    expect(await fixture.loadLedger()).toMatchObject({ players: [], transactions: [] });
  });

  it('rejects removing a player who has a rebuy', async () => {
    await fixture.addRebuy('Ben', 100);
    expect(await removeBen()).toEqual(createFailure('playerHasTransactions'));
  });

  it('rejects the left state without a full cash-out', async () => {
    await fixture.addPartialCashOut('Ben', 100);
    expect(await fixture.setPlayerState('Ben', 'left')).toEqual(
      createFailure('fullCashOutRequired'),
    );
  });

  it('keeps earlier cash-outs when a player returns', async () => {
    await fixture.addFullCashOut('Ben', 8000);
    await fixture.setPlayerState('Ben', 'seated');
    await fixture.addRebuy('Ben', 5000);
    await fixture.addFullCashOut('Ben', 0);
    expect(await fixture.loadTotals('Ben')).toMatchObject({
      inCents: 10000,
      outCents: 8000,
      netCents: -2000,
    });
  });
});
