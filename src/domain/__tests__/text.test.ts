import { formatNameList, getInitial, isolateText, normalizeText } from '../text';

it.each([
  ['  Ana   Maria ', 'Ana Maria'],
  ['Zoe\u0308', 'Zoë'],
  ['a\r\nb\u2028c\u0085d\0e', 'a b c d e'],
  ['\u202EAna\u2069', 'Ana'],
  ['Ana\uD83D', 'Ana'],
  ['👨‍👩‍👧', '👨‍👩‍👧'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it.each([
  ['ana', 'A'],
  ['олег', 'О'],
  ['👨‍👩‍👧 Parkers', '👨‍👩‍👧'],
  ['🇧🇷 Rafa', '🇧🇷'],
])('takes the initial of %s as %s', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

it.each([
  ['محمد', '\u2068محمد\u2069'],
  ['שרה', '\u2068שרה\u2069'],
  ['Ana', 'Ana'],
])('isolates %s only if it is right-to-left', (name, expected) => {
  expect(isolateText(name)).toBe(expected);
});

it.each([
  [['Ana'], 'Ana'],
  [['Ana', 'Ben', 'Chloe'], 'Ana, Ben and Chloe'],
  [['Ana', 'Ben', 'Chloe', 'Dev', 'Elif'], 'Ana, Ben, Chloe and 2 more'],
])('formats the list %j as %s', (names, expected) => {
  expect(formatNameList(names, 3)).toBe(expected);
});
