import {addDays, calendarDay, daysBetween, formatDay, formatMonth, type Language} from '../time';

/** Business days, both included. */
export interface DayRange {
  from: string;
  to: string;
}

export const PERIODS = ['week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

export const RANGE_PRESETS = [
  'today',
  'last7',
  'last30',
  'yesterday',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const ISO_DAY = 'YYYY-MM-DD';

export const lengthOf = ({from, to}: DayRange) => daysBetween(from, to) + 1;

export const daysIn = (range: DayRange) =>
  Array.from({length: Math.max(0, lengthOf(range))}, (_, index) => addDays(range.from, index));

/** Reversed when the two share no day. */
export const overlapOf = (a: DayRange, b: DayRange): DayRange => ({
  from: a.from > b.from ? a.from : b.from,
  to: a.to < b.to ? a.to : b.to,
});

/** The week from Monday, the month or the year that holds the day. */
export function periodAround(day: string, period: Period): DayRange {
  const date = calendarDay(day);
  if (period !== 'week') {
    return {from: date.startOf(period).format(ISO_DAY), to: date.endOf(period).format(ISO_DAY)};
  }
  const from = addDays(day, -((date.day() + 6) % 7));
  return {from, to: addDays(from, 6)};
}

/** The preceding whole months for whole months, and otherwise as many days. */
export function previousRange(range: DayRange): DayRange {
  const to = addDays(range.from, -1);
  if (!range.from.endsWith('-01') || periodAround(range.to, 'month').to !== range.to) {
    return {from: addDays(range.from, -lengthOf(range)), to};
  }
  const start = calendarDay(range.from);
  const months = calendarDay(range.to).diff(start, 'month') + 1;
  return {from: start.subtract(months, 'month').format(ISO_DAY), to};
}

export function presetRange(preset: RangePreset, today: string): DayRange {
  const yesterday = addDays(today, -1);
  const monthStart = periodAround(today, 'month').from;
  return {
    today: {from: today, to: today},
    yesterday: {from: yesterday, to: yesterday},
    last7: {from: addDays(today, -6), to: today},
    last30: {from: addDays(today, -29), to: today},
    thisMonth: {from: monthStart, to: today},
    lastMonth: periodAround(addDays(monthStart, -1), 'month'),
    thisYear: {from: periodAround(today, 'year').from, to: today},
  }[preset];
}

export function formatRange({from, to}: DayRange, language: Language): string {
  const [first, last] = [formatDay(from, language), formatDay(to, language)];
  if (from === to) return first;
  return `${from.slice(0, 4) === to.slice(0, 4) ? first.slice(0, -5) : first} – ${last}`;
}

/** A week is named by its days that are in the range. */
export function formatPeriod(start: string, period: Period, range: DayRange, language: Language) {
  if (period === 'week')
    return formatRange(overlapOf(periodAround(start, period), range), language);
  return period === 'month' ? formatMonth(start, language) : start.slice(0, 4);
}
