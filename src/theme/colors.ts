export const colors = {
  background: '#0A111B',
  backgroundTop: '#111D2C',
  surface: '#162130',
  surfaceRaised: '#1F2D40',
  surfaceToast: '#2A3A52',
  border: '#27374C',
  fieldBorder: '#34475F',
  backdrop: 'rgba(3, 6, 11, 0.72)',

  textPrimary: '#F4F6F9',
  textSecondary: '#9DABBC',
  textOnTable: '#BFD8D0',
  textOnAccent: '#14100A',

  accent: '#D4B25A',
  accentBright: '#EDD28A',
  accentDark: '#B8923C',
  accentBorder: 'rgba(212, 178, 90, 0.55)',
  accentHairline: 'rgba(212, 178, 90, 0.25)',
  accentTint: 'rgba(212, 178, 90, 0.15)',

  positive: '#4CD98A',
  negative: '#FF8577',
  negativeBorder: 'rgba(255, 133, 119, 0.4)',
  negativeTint: 'rgba(255, 133, 119, 0.1)',
  warning: '#F5B544',
  warningBorder: 'rgba(245, 181, 68, 0.4)',
  warningTint: 'rgba(245, 181, 68, 0.1)',
  destructive: '#C8382B',
  seated: '#7FDCCB',
  seatedTint: '#1B373F',
  avatarInactive: '#8795A8',

  tableCenter: '#1A5246',
  tableMiddle: '#123B34',
  tableEdge: '#0C2A26',
  tableRim: '#0A211D',
} as const;

export type ColorName = keyof typeof colors;

const AVATAR_COLORS = [
  '#E9C46A',
  '#7DB9F0',
  '#F29E8E',
  '#8FD3A0',
  '#C9A0E8',
  '#F2B880',
  '#7FDCCB',
  '#EE9CC0',
] as const;

export function getAvatarColor(seatOrder: number): string {
  return AVATAR_COLORS[seatOrder % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}

export function getNetColor(netCents: number): ColorName {
  if (netCents === 0) return 'textPrimary';
  return netCents > 0 ? 'positive' : 'negative';
}

export function getPotColor(potCents: number): ColorName {
  return potCents < 0 ? 'warning' : 'accentBright';
}
