import * as fc from 'fast-check';

import { PROPERTY_SEED } from '../../../test/fixtures';
import { planSettlement } from '../settlement';

const getPlayerId = (index: number) => String.fromCharCode(65 + index);
const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

function settleNets(nets: number[]) {
  return planSettlement(
    nets.map((netCents, index) => ({ playerId: getPlayerId(index), netCents })),
  );
}

/** Exhaustive search: the first nonzero net is moved whole onto each opposite-signed net in turn. */
function findMinimumTransferCount(nets: number[]): number {
  const [first, ...others] = nets.filter((net) => net !== 0);
  if (first === undefined) return 0;
  const counts = others.map((net, index) =>
    net * first < 0 ? 1 + findMinimumTransferCount(others.with(index, net + first)) : Infinity,
  );
  return Math.min(...counts);
}

it.each([
  [
    [60, -40, -20],
    ['B pays A 40', 'C pays A 20'],
  ],
  [
    [70, 50, 10, -80, -50],
    ['D pays A 70', 'E pays B 50', 'D pays C 10'],
  ],
  [
    [40, 30, -30, -20, -20],
    ['C pays B 30', 'D pays A 20', 'E pays A 20'],
  ],
  [
    [60, -50, -10, -10],
    ['B pays A 50', 'C pays A 10'],
  ],
  [[50, -40], ['B pays A 40']],
  [
    [10, 10, -10, -10],
    ['C pays A 10', 'D pays B 10'],
  ],
  [[0, 0, 0], []],
])('settles %j as %j', (nets, expected) => {
  const transfers = settleNets(nets).transfers.map(
    ({ payerId, payeeId, amountCents }) => `${payerId} pays ${payeeId} ${amountCents}`,
  );
  expect(transfers).toEqual(expected);
});

it.each([
  [[60, -50, -10, -10], [{ playerId: 'D', netCents: -10 }]],
  [[50, -40], [{ playerId: 'A', netCents: 10 }]],
  [[60, -40, -20], []],
])('reports the remainders of %j', (nets, expected) => {
  expect(settleNets(nets).remainders).toEqual(expected);
});

it('finds the minimum with 16 nonzero nets', () => {
  const groupNets = [40, 30, -30, -20, -20];
  const nets = [
    ...groupNets,
    ...groupNets.map((net) => net * 100),
    500000,
    300000,
    -300000,
    -200000,
    -200000,
    -100000,
  ];
  expect(settleNets(nets).transfers).toHaveLength(10);
});

describe('properties', () => {
  const options = { seed: PROPERTY_SEED, numRuns: 400 };
  const balancedNets = fc
    .array(fc.integer({ min: -12, max: 12 }), { minLength: 3, maxLength: 8 })
    .map((nets) => [...nets, 0 - sumValues(nets)]);
  const arbitraryNets = fc.oneof(
    balancedNets,
    fc.array(fc.integer({ min: -1e8, max: 1e8 }), { maxLength: 25, size: 'max' }),
  );

  it('accounts for every cent of every net', () => {
    fc.assert(
      fc.property(arbitraryNets, (nets) => {
        const { transfers, remainders } = settleNets(nets);
        const reconstructedNets = nets.map((_, index) => {
          const id = getPlayerId(index);
          return sumValues([
            ...transfers
              .filter(({ payeeId }) => payeeId === id)
              .map(({ amountCents }) => amountCents),
            ...transfers
              .filter(({ payerId }) => payerId === id)
              .map(({ amountCents }) => -amountCents),
            ...remainders.filter(({ playerId }) => playerId === id).map(({ netCents }) => netCents),
          ]);
        });
        expect(reconstructedNets).toEqual(nets);
      }),
      options,
    );
  });

  it('leaves only the discrepancy unsettled', () => {
    fc.assert(
      fc.property(arbitraryNets, (nets) => {
        const unsettledCents = sumValues(
          settleNets(nets).remainders.map(({ netCents }) => Math.abs(netCents)),
        );
        expect(unsettledCents).toBe(Math.abs(sumValues(nets)));
      }),
      options,
    );
  });

  it('creates only positive transfers', () => {
    fc.assert(
      fc.property(arbitraryNets, (nets) => {
        expect(settleNets(nets).transfers.filter(({ amountCents }) => amountCents <= 0)).toEqual(
          [],
        );
      }),
      options,
    );
  });

  it('makes no player both a payer and a payee', () => {
    fc.assert(
      fc.property(arbitraryNets, (nets) => {
        const { transfers } = settleNets(nets);
        const payerIds = transfers.map(({ payerId }) => payerId);
        expect(transfers.filter(({ payeeId }) => payerIds.includes(payeeId))).toEqual([]);
      }),
      options,
    );
  });

  it('matches the brute-force minimum on balanced tables', () => {
    fc.assert(
      fc.property(balancedNets, (nets) => {
        expect(settleNets(nets).transfers).toHaveLength(findMinimumTransferCount(nets));
      }),
      options,
    );
  });
});
