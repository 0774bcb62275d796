import {
  addDays,
  daysIn,
  lengthOf,
  overlapOf,
  periodAround,
  type Cube,
  type DayRange,
} from '@pos/core';
import type {RollupRow} from './tables';

/** A run of rollup rows, to be added or taken away. */
export interface Span extends DayRange {
  grain: RollupRow['grain'];
  sign: 1 | -1;
}

/** About how many days' rows a month has: more customers and goods turn up in it than in a day. */
const MONTH_IN_DAYS: Partial<Record<Cube, number>> = {customer: 7, item: 3};

/**
 * Covers a range with few rows: whole months, plus the odd days at each end, or less the missing
 * days where most of a month is wanted.
 */
export function spansOf(range: DayRange, cube: Cube): Span[] {
  const first = periodAround(range.from, 'month');
  const last = periodAround(range.to, 'month');
  const spans: Span[] = [];
  const months = {from: first.from, to: last.from};

  for (const month of first.from === last.from ? [first] : [first, last]) {
    const wanted = overlapOf(month, range);
    const missing = lengthOf(month) - lengthOf(wanted);
    if (lengthOf(wanted) <= missing + (MONTH_IN_DAYS[cube] ?? 1)) {
      spans.push({...wanted, grain: 'd', sign: 1});
      if (month === first) months.from = addDays(month.from, 1);
      else months.to = addDays(month.from, -1);
      continue;
    }
    if (wanted.from > month.from)
      spans.push({from: month.from, to: addDays(wanted.from, -1), grain: 'd', sign: -1});
    if (wanted.to < month.to)
      spans.push({from: addDays(wanted.to, 1), to: month.to, grain: 'd', sign: -1});
  }
  return months.from <= months.to
    ? [...spans, {...months, grain: 'm', sign: 1}]
    : [{...range, grain: 'd', sign: 1}];
}

const LONGEST_LISTED_SPAN = 800;

/**
 * The span's values of `day`, or null if there are too many or none. Given a list, the database jumps
 * to the wanted outlets on each day; given a range, it walks through the rows of all of them.
 */
export function listedDays(span: Span): string[] | null {
  if (lengthOf(span) > LONGEST_LISTED_SPAN) return null;
  const days = daysIn(span).filter(day => span.grain === 'd' || day.endsWith('-01'));
  return days.length > 0 ? days : null;
}
