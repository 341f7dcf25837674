import { colors } from './colors';

interface MarkPath {
  readonly d: string;
  readonly fill: string;
  readonly stroke: string;
  readonly strokeWidth: number;
  readonly strokeLinecap?: 'round';
}

const EDGE_SPOT_COUNT = 8;
const EDGE_SPOT_RADIUS = 41.5;
const EDGE_SPOT_HALF_ANGLE = 0.15;

function createCirclePath(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${50 - radius} 50${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function createEdgeSpotPath(index: number): string {
  const formatPoint = (angle: number): string =>
    [Math.cos(angle), Math.sin(angle)]
      .map((unit) => (50 + unit * EDGE_SPOT_RADIUS).toFixed(2))
      .join(' ');
  const angle = (2 * Math.PI * index) / EDGE_SPOT_COUNT;
  const start = formatPoint(angle - EDGE_SPOT_HALF_ANGLE);
  const end = formatPoint(angle + EDGE_SPOT_HALF_ANGLE);
  return `M${start}A${EDGE_SPOT_RADIUS} ${EDGE_SPOT_RADIUS} 0 0 1 ${end}`;
}

/** The chip-and-ledger mark in a 100 by 100 view box. The app and its icons both draw it. */
export const BRAND_MARK_PATHS: readonly MarkPath[] = [
  { d: createCirclePath(48), fill: colors.tableCenter, stroke: colors.accent, strokeWidth: 2.5 },
  {
    d: Array.from({ length: EDGE_SPOT_COUNT }, (_, index) => createEdgeSpotPath(index)).join(''),
    fill: 'none',
    stroke: colors.accent,
    strokeWidth: 11.5,
  },
  { d: createCirclePath(30), fill: colors.tableEdge, stroke: colors.accent, strokeWidth: 2 },
  {
    d: 'M39 39H62M39 50H55M39 61H46',
    fill: 'none',
    stroke: colors.accentBright,
    strokeWidth: 5.5,
    strokeLinecap: 'round',
  },
];
