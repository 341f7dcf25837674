import type { SegmentPosition } from '../../components/Card';
import { formatDate } from '../../domain/dates';
import type { SessionOverview } from '../../domain/sessionOverview';

export interface GroupedSession extends SegmentPosition {
  readonly overview: SessionOverview;
  /** Null for an active session. */
  readonly monthLabel: string | null;
}

/** Annotates each of overviews with its month and its position within that month. */
export function groupByMonth(
  overviews: readonly SessionOverview[],
  locale: string,
): GroupedSession[] {
  const items = overviews.map((overview) => {
    const { status, startedAt } = overview.session;
    return {
      overview,
      monthLabel: status === 'ended' ? formatDate(startedAt, 'monthAndYear', locale) : null,
    };
  });
  return items.map((item, index) => ({
    ...item,
    isFirst: item.monthLabel !== items[index - 1]?.monthLabel,
    isLast: item.monthLabel !== items[index + 1]?.monthLabel,
  }));
}
