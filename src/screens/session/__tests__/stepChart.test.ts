import { calculateStepChart } from '../stepChart';

it('draws one step for each sample, positioned by time', () => {
  const samples = [
    { at: 0, potCents: 50 },
    { at: 10, potCents: 100 },
    { at: 20, potCents: 25 },
  ];
  expect(calculateStepChart(samples, 105, 110).linePath).toBe('M1 105H1V55H48V5H95V80H100');
});

it('draws a flat line for a single sample', () => {
  expect(calculateStepChart([{ at: 7, potCents: 50 }], 105, 110).linePath).toBe('M1 105H1V5H100');
});

it('raises the zero line when the pot is negative', () => {
  const samples = [
    { at: 0, potCents: 50 },
    { at: 10, potCents: -50 },
  ];
  expect(calculateStepChart(samples, 105, 110)).toMatchObject({ zeroY: 55, endY: 105 });
});
