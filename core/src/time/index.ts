import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TIME_ZONES = ['WIB', 'WITA', 'WIT'] as const;
export type TimeZone = (typeof TIME_ZONES)[number];
export type Language = 'en' | 'id';

// Indonesia has no daylight saving, and dayjs's timezone plugin is wrong under Hermes.
const UTC_OFFSET_HOURS: Record<TimeZone, number> = {WIB: 7, WITA: 8, WIT: 9};

const MONTHS: Record<Language, string[]> = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  id: 'Jan Feb Mar Apr Mei Jun Jul Agu Sep Okt Nov Des'.split(' '),
};

export interface OutletClock {
  timeZone: TimeZone;
  /** Minutes after midnight at which the business day turns. */
  dayCutoffMinutes: number;
}

/** The wall clock in `zone`, as a UTC dayjs value. */
export const wallClock = (at: number, zone: TimeZone) =>
  dayjs.utc(at + UTC_OFFSET_HOURS[zone] * HOUR_MS);

/** A `YYYY-MM-DD` day as a dayjs value that is the same in every zone. */
export const calendarDay = (day: string) => dayjs.utc(day);

const isoDay = (ms: number) => new Date(ms).toISOString().slice(0, 10);

export const businessDay = (at: number, clock: OutletClock) =>
  isoDay(at + UTC_OFFSET_HOURS[clock.timeZone] * HOUR_MS - clock.dayCutoffMinutes * MINUTE_MS);

export const addDays = (day: string, days: number) => isoDay(Date.parse(day) + days * DAY_MS);

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** `Jan 2027` */
export function formatMonth(day: string, language: Language): string {
  const date = calendarDay(day);
  return `${MONTHS[language][date.month()]} ${date.year()}`;
}

/** `6 Jan 2027` */
export const formatDay = (day: string, language: Language) =>
  `${calendarDay(day).date()} ${formatMonth(day, language)}`;

/** `14.05 WIB` */
export const formatTime = (at: number, zone: TimeZone) =>
  `${wallClock(at, zone).format('HH.mm')} ${zone}`;

export const formatDateTime = (at: number, zone: TimeZone, language: Language) =>
  `${formatDay(isoDay(wallClock(at, zone).valueOf()), language)} ${formatTime(at, zone)}`;
