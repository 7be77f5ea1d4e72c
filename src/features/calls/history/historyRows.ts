import type { CallResponse } from '@/api/generated';
import { formatDay } from '@/lib/dates';

type HistoryRow = { id: string } & (
  { type: 'day'; title: string } | { type: 'call'; call: CallResponse }
);

/** Puts a heading before each day's first call. */
export function buildHistoryRows(calls: readonly CallResponse[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let previousTitle: string | undefined;
  for (const call of calls) {
    const title = formatDay(call.startedAt);
    if (title !== previousTitle) rows.push({ type: 'day', id: title, title });
    rows.push({ type: 'call', id: call.id, call });
    previousTitle = title;
  }
  return rows;
}
