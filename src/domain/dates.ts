export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  dayAndTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  weekdayAndDay: { weekday: 'short', month: 'short', day: 'numeric' },
  date: { month: 'short', day: 'numeric', year: 'numeric' },
  weekdayAndDate: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

/** Formats epochMs in the device's time zone. */
export function formatDate(
  epochMs: number,
  style: keyof typeof DATE_STYLES,
  locale: string,
): string {
  // A DateTimeFormat binds its time zone on construction, so the key includes the UTC offset.
  const cacheKey = `${locale} ${style} ${new Date(epochMs).getTimezoneOffset()}`;
  let dateFormat = dateFormatCache.get(cacheKey);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
    dateFormatCache.set(cacheKey, dateFormat);
  }
  return dateFormat.format(epochMs);
}

/** Includes the day when at is 24 hours or more after startedAt. */
export function formatTransactionTime(at: number, startedAt: number, locale: string): string {
  return formatDate(at, at - startedAt < DAY_MS ? 'time' : 'dayAndTime', locale);
}

export function formatDuration(durationMs: number): string {
  const minutes = Math.floor(Math.max(durationMs, 0) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return `${Math.floor(hours / 24)}d ${hours % 24}h`;
  return hours > 0 ? `${hours}h ${minutes % 60}m` : `${minutes}m`;
}
