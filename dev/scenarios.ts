import type { ScriptedTransaction, SessionScript } from './sessionScript';

export const WEEK_MINUTES = 7 * 24 * 60;

const FIRST_NAMES =
  'Ana Ben Chloe Dev Elif Farid Grace Hugo Ines Jun Kofi Lena Mateo Noor Omar'.split(' ');

function listPlayerNames(playerCount: number): string[] {
  return Array.from({ length: playerCount }, (_, index) => {
    const firstName = FIRST_NAMES[index % FIRST_NAMES.length] ?? '';
    const repetition = Math.floor(index / FIRST_NAMES.length);
    return repetition === 0 ? firstName : `${firstName} ${repetition + 1}`;
  });
}

/** transactionCount includes the buy-ins. */
export function generateScript(playerCount: number, transactionCount: number): SessionScript {
  const length = transactionCount - playerCount;
  return {
    name: `Table of ${playerCount}`,
    ageMinutes: 185,
    buyInCents: 5_000,
    playerNames: listPlayerNames(playerCount),
    transactions: Array.from({ length }, (_, index): ScriptedTransaction => {
      const common = {
        minute: 30 + Math.round((150 * index) / length),
        seatOrder: (index * 11) % playerCount,
      };
      return index % 3 === 2
        ? { ...common, kind: 'cashout', amountCents: 6_250 + (index % 7) * 1_500 }
        : { ...common, kind: 'rebuy', amountCents: 5_000 };
    }),
  };
}

const FRIDAY: SessionScript = {
  name: 'Friday',
  ageMinutes: 134,
  buyInCents: 5_000,
  playerNames: listPlayerNames(8),
  transactions: [
    { minute: 43, seatOrder: 0, kind: 'rebuy', amountCents: 5_000 },
    { minute: 58, seatOrder: 3, kind: 'rebuy', amountCents: 5_000 },
    { minute: 70, seatOrder: 2, kind: 'cashout', amountCents: 12_000 },
    { minute: 77, seatOrder: 1, kind: 'cashout', amountCents: 0, isFull: true },
    { minute: 85, seatOrder: 3, kind: 'rebuy', amountCents: 5_000 },
    { minute: 98, seatOrder: 5, kind: 'cashout', amountCents: 8_500, isFull: true },
    { minute: 113, seatOrder: 0, kind: 'cashout', amountCents: 3_000, note: 'For the pizza' },
    { minute: 131, seatOrder: 6, kind: 'rebuy', amountCents: 5_000 },
  ],
};

const BALANCED_FRIDAY = { ...FRIDAY, finalStacksCents: [13_000, 8_000, 0, 7_500, 6_500, 1_500] };

const BOUNDARY_VALUES: SessionScript = {
  name: 'The Annual Winter Invitational at Maximiliana’s Lake House!!',
  ageMinutes: 1_700,
  currencySymbol: 'CHF',
  buyInCents: 100_000_000,
  playerNames: [
    'Maximiliana Wolfeschlegelsteinhausen III',
    '👨‍👩‍👧 The Parkers',
    'محمد',
    'שרה',
    'W'.repeat(40),
    'Олег',
  ],
  transactions: [
    { minute: 40, seatOrder: 0, kind: 'rebuy', amountCents: 100_000_000 },
    { minute: 50, seatOrder: 2, kind: 'cashout', amountCents: 100_000_000 },
    { minute: 60, seatOrder: 4, kind: 'cashout', amountCents: 1, isFull: true },
    {
      minute: 90,
      seatOrder: 0,
      kind: 'cashout',
      amountCents: 99_999_999,
      note: 'Took most of the stack off the table before dinner, counted twice by the host and once by Oleg, and left the rest under the green chip tray.',
    },
  ],
};

function generateHistory(sessionCount: number): SessionScript[] {
  const names = ['New Year’s game', 'Boxing Day', 'Office holiday party'];
  return Array.from({ length: sessionCount }, (_, index) => {
    const playerCount = [8, 9, 5, 7][index % 4] ?? 0;
    return {
      name: names[index] ?? 'Friday',
      ageMinutes: (index + 1) * WEEK_MINUTES,
      buyInCents: 5_000,
      playerNames: listPlayerNames(playerCount),
      finalStacksCents: [1_500, playerCount * 5_000 - 12_500, 7_500, 3_500],
    };
  });
}

const SCENARIOS: Partial<Record<string, readonly SessionScript[]>> = {
  demo: [...generateHistory(5), FRIDAY],
  empty: [],
  history: generateHistory(2),
  longHistory: generateHistory(40),
  noPlayers: [
    ...generateHistory(2),
    { name: 'Friday', ageMinutes: 0, buyInCents: 5_000, playerNames: [] },
  ],
  players1: [generateScript(1, 1)],
  players9: [generateScript(9, 18)],
  players14: [generateScript(14, 26)],
  players30: [generateScript(30, 54)],
  boundary: [BOUNDARY_VALUES],
  boundaryEnded: [
    { ...BOUNDARY_VALUES, finalStacksCents: [100_000_000, 0, 100_000_000, 0, 100_000_000] },
  ],
  millions: [{ ...FRIDAY, buyInCents: 100_000_000 }],
  negativePot: [
    {
      ...FRIDAY,
      transactions: [{ minute: 60, seatOrder: 1, kind: 'cashout', amountCents: 52_500 }],
    },
  ],
  balanced: [BALANCED_FRIDAY],
  short: [{ ...FRIDAY, finalStacksCents: [13_000, 8_000, 0, 7_500, 5_500, 1_500] }],
  over: [{ ...FRIDAY, finalStacksCents: [14_000, 8_000, 0, 7_500, 6_500, 1_500] }],
  even: [{ ...generateScript(3, 3), finalStacksCents: [5_000, 5_000, 5_000] }],
  tie: [{ ...generateScript(4, 4), finalStacksCents: [10_000, 10_000] }],
  benchmark: [generateScript(9, 30)],
  benchmarkLarge: [generateScript(90, 700)],
};

export function getScenario(scenarioName: string): readonly SessionScript[] {
  const scripts = SCENARIOS[scenarioName];
  if (!scripts) throw new Error(`Unknown scenario: scenarioName=${scenarioName}`);
  return scripts;
}
