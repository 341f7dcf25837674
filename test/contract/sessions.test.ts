import { createFailure } from '../../src/domain/result';
import type { Session } from '../../src/domain/types';
import {
  createSessionFixture,
  SESSION_VALUES,
  unwrapResult,
  type SessionFixture,
} from '../fixtures';
import { REPOSITORY_FACTORIES } from '../repositories';
import { ACTIVE_SESSION_WRITES } from '../writeCases';

describe.each(REPOSITORY_FACTORIES)('$name repository', ({ createRepository }) => {
  let fixture: SessionFixture;
  beforeEach(async () => {
    jest.useFakeTimers({ now: 1000 });
    fixture = await createSessionFixture(await createRepository());
  });

  async function listSessions(limit: number, cursor: Session | null = null): Promise<Session[]> {
    const page = unwrapResult(await fixture.repository.listLedgers({ cursor, limit })).map(
      ({ session }) => session,
    );
    return page.length < limit ? page : [...page, ...(await listSessions(limit, page.at(-1)))];
  }

  it.each([
    [{ name: ' ' }, 'sessionNameRequired'],
    [{ name: 'a'.repeat(61) }, 'sessionNameTooLong'],
    [{ currencySymbol: '' }, 'currencySymbolRequired'],
    [{ currencySymbol: 'EUROS' }, 'currencySymbolTooLong'],
    [{ currencySymbol: '50' }, 'currencySymbolInvalid'],
    [{ defaultBuyInCents: 0 }, 'amountNotPositive'],
  ] as const)('rejects a session with %j', async (patch, error) => {
    expect(await fixture.repository.createSession({ ...SESSION_VALUES, ...patch })).toEqual(
      createFailure(error),
    );
  });

  it('updates the name, currency symbol and default buy-in', async () => {
    const values = { name: 'Saturday', currencySymbol: '€', defaultBuyInCents: null };
    await fixture.repository.updateSession(fixture.sessionId, values);
    expect((await fixture.loadLedger()).session).toMatchObject(values);
  });

  it('stores each final stack as a full cash-out on ending', async () => {
    await fixture.endSession({ Ana: 10000, Ben: 0 });
    expect((await fixture.loadLedger()).transactions.slice(2)).toMatchObject([
      { kind: 'cashout', amountCents: 10000, isFull: true },
      { kind: 'cashout', amountCents: 0, isFull: true },
    ]);
  });

  it('rejects ending without a final stack for every seated player', async () => {
    expect(await fixture.endSession({ Ana: 10000 })).toEqual(createFailure('finalStackRequired'));
  });

  it('rejects a final stack when the player state is left', async () => {
    await fixture.addFullCashOut('Ben', 0);
    expect(await fixture.endSession({ Ana: 10000, Ben: 0 })).toEqual(
      createFailure('playerNotSeated'),
    );
  });

  it('rejects ending a session without players', async () => {
    const emptyFixture = await createSessionFixture(fixture.repository, { playerNames: [] });
    expect(await emptyFixture.endSession({})).toEqual(createFailure('sessionHasNoPlayers'));
  });

  it('writes no transaction for a final stack of 0 after a full cash-out', async () => {
    await fixture.addFullCashOut('Ben', 8500);
    await fixture.setPlayerState('Ben', 'seated');
    const ledger = unwrapResult(await fixture.endSession({ Ana: 1500, Ben: 0 }));
    expect(ledger.transactions.map(({ amountCents }) => amountCents)).toEqual([
      5000, 5000, 8500, 1500,
    ]);
  });

  it.each(Object.entries(ACTIVE_SESSION_WRITES))(
    'rejects %s on an ended session',
    async (_name, runWrite) => {
      const ledger = unwrapResult(await fixture.endSession({ Ana: 10000, Ben: 0 }));
      expect(await runWrite(fixture.repository, ledger)).toEqual(createFailure('sessionEnded'));
    },
  );

  it('reopens a session with its original start time', async () => {
    await fixture.endSession({ Ana: 10000, Ben: 0 });
    jest.setSystemTime(9000);
    await fixture.repository.reopenSession(fixture.sessionId);
    expect((await fixture.loadLedger()).session).toMatchObject({
      status: 'active',
      startedAt: 1000,
      endedAt: null,
    });
  });

  it('deletes only the requested session', async () => {
    await createSessionFixture(fixture.repository, { name: 'Saturday' });
    await fixture.repository.deleteSession(fixture.sessionId);
    expect(await listSessions(10)).toMatchObject([{ name: 'Saturday' }]);
  });

  it.each([1, 2, 10])(
    'lists active sessions first, then newest first, with limit=%i',
    async (limit) => {
      for (const name of ['Ended 1', 'Active 2', 'Ended 3']) {
        jest.advanceTimersByTime(1000);
        const laterFixture = await createSessionFixture(fixture.repository, { name });
        if (name.startsWith('Ended')) await laterFixture.endSession({ Ana: 0, Ben: 0 });
      }
      expect((await listSessions(limit)).map(({ name }) => name)).toEqual([
        'Active 2',
        'Friday',
        'Ended 3',
        'Ended 1',
      ]);
    },
  );

  it('pages through sessions that share a start time', async () => {
    for (const name of ['B', 'C', 'D']) await createSessionFixture(fixture.repository, { name });
    expect((await listSessions(1)).map(({ name }) => name).sort()).toEqual([
      'B',
      'C',
      'D',
      'Friday',
    ]);
  });

  it('returns default settings before any are stored', async () => {
    expect(unwrapResult(await fixture.repository.getSettings())).toEqual({
      defaultCurrencySymbol: null,
      isHapticsEnabled: true,
    });
  });

  it('merges successive settings patches', async () => {
    await fixture.repository.updateSettings({
      defaultCurrencySymbol: '£',
      isHapticsEnabled: false,
    });
    await fixture.repository.updateSettings({ defaultCurrencySymbol: '€' });
    expect(unwrapResult(await fixture.repository.getSettings())).toEqual({
      defaultCurrencySymbol: '€',
      isHapticsEnabled: false,
    });
  });
});
