import { splitGraphemes } from 'unicode-segmenter/grapheme';

const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const BIDI_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const UNPAIRED_SURROGATE = /^[\uD800-\uDFFF]$/;
const ZERO_WIDTH_CHARACTERS = /[\u00AD\u200B-\u200D\u2060]|\uFE0F/g;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns one trimmed line of well-formed NFC text that cannot reorder its surroundings. */
export function normalizeText(text: string): string {
  return Array.from(text)
    .filter((codePoint) => !UNPAIRED_SURROGATE.test(codePoint))
    .join('')
    .replace(BIDI_CONTROLS, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim()
    .normalize('NFC');
}

/** Two names are duplicates when their keys are equal. */
export function getNameKey(name: string): string {
  const visibleName = normalizeText(name.replace(ZERO_WIDTH_CHARACTERS, ''));
  // iOS smart punctuation types ’ for '. Upper-casing first folds ß with ss and ς with σ.
  return visibleName.replaceAll('’', "'").normalize('NFKC').toUpperCase().toLowerCase();
}

export function getInitial(name: string): string {
  const [initial = ''] = splitGraphemes(name.toUpperCase());
  return initial;
}

/** Wraps right-to-left text in U+2068 and U+2069, so that a sentence keeps its word order. */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u2068${text}\u2069` : text;
}

/** Formats "1 player" or "2 players". noun must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats "Ana, Ben and Chloe", or "Ana, Ben and 3 more" when names exceeds maxNameCount. */
export function formatNameList(names: readonly string[], maxNameCount = names.length): string {
  const items = names.slice(0, maxNameCount).map(isolateText);
  if (names.length > maxNameCount) items.push(`${names.length - maxNameCount} more`);
  const lastItem = items.pop() ?? '';
  return items.length === 0 ? lastItem : `${items.join(', ')} and ${lastItem}`;
}
