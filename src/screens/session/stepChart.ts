import type { PotSample } from '../../domain/totals';

export const CHART_PADDING = 5;

/** The fraction of the width from the first sample to the last. The rest is the current pot. */
const SAMPLED_WIDTH_FRACTION = 0.94;

interface StepChart {
  readonly linePath: string;
  readonly areaPath: string;
  readonly endX: number;
  readonly endY: number;
  readonly zeroY: number;
  readonly peakCents: number;
}

export function calculateStepChart(
  samples: readonly PotSample[],
  width: number,
  height: number,
): StepChart {
  const firstAt = samples[0]?.at ?? 0;
  const durationMs = Math.max(1, (samples.at(-1)?.at ?? 0) - firstAt);
  const peakCents = samples.reduce((max, { potCents }) => Math.max(max, potCents), 0);
  const minCents = samples.reduce((min, { potCents }) => Math.min(min, potCents), 0);
  const rangeCents = Math.max(1, peakCents - minCents);
  const endX = width - CHART_PADDING;

  const getX = (at: number): number =>
    1 + Math.round(((at - firstAt) / durationMs) * endX * SAMPLED_WIDTH_FRACTION);
  const getY = (cents: number): number =>
    CHART_PADDING + Math.round(((peakCents - cents) / rangeCents) * (height - 2 * CHART_PADDING));

  const steps = samples.map(({ at, potCents }) => `H${getX(at)}V${getY(potCents)}`);
  const linePath = `M${getX(firstAt)} ${getY(0)}${steps.join('')}H${endX}`;
  return {
    linePath,
    areaPath: `${linePath}V${getY(0)}Z`,
    endX,
    endY: getY(samples.at(-1)?.potCents ?? 0),
    zeroY: getY(0),
    peakCents,
  };
}
