import { formatDate, formatDuration, formatTransactionTime, MINUTE_MS } from '../dates';

const STARTED_AT = Date.parse('2027-01-09T04:00:00Z');

it('formats 20:00 in Los Angeles with the local date', () => {
  expect(formatDate(STARTED_AT, 'weekdayAndDate', 'en-US')).toBe('Fri, Jan 8, 2027');
});

it.each([
  [300, /^1:00\sAM$/],
  [7 * 24 * 60, /^Jan 15, 8:00\sPM$/],
])('formats a transaction %i minutes after the start as %p', (minutes, expected) => {
  expect(formatTransactionTime(STARTED_AT + minutes * MINUTE_MS, STARTED_AT, 'en-US')).toMatch(
    expected,
  );
});

it.each([
  [-5, '0m'],
  [0.9, '0m'],
  [59, '59m'],
  [134, '2h 14m'],
  [1560, '1d 2h'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});
