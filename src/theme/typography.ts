import type { TextStyle } from 'react-native';

// One family per weight: on Android, fontWeight replaces a loaded font with the system font.
export const fontFamilies = {
  /** For digits and fixed English only. It lacks Cyrillic and several currency symbols. */
  serif: 'DMSerifDisplay_400Regular',
  heading: 'Sora_600SemiBold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { serif, heading, regular, semibold, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: serif, fontSize: 32, lineHeight: 38 },
  sheetTitle: { fontFamily: serif, fontSize: 26, lineHeight: 32 },
  screenTitle: { fontFamily: heading, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: heading, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: heading, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: heading,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  nameLarge: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  name: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  chip: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionSmall: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: semibold, fontSize: 11, lineHeight: 16 },
  amount: { fontFamily: bold, fontSize: 17, lineHeight: 22, fontVariant: ['tabular-nums'] },
  amountSmall: {
    fontFamily: semibold,
    fontSize: 14,
    lineHeight: 18,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The text scale limit in regions that do not scroll, which must leave room for the content. */
export const PINNED_MAX_FONT_SCALE = 1.25;

export const MAX_SCALED_FONT_SIZE = 36;

/** Body text scales past 200%. Text that is already large scales less, as system titles do. */
export function getMaxFontScale(fontSize: number): number {
  return Math.max(1, MAX_SCALED_FONT_SIZE / Math.max(fontSize, typography.body.fontSize));
}
