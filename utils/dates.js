import {
  CalendarDate,
  IslamicUmalquraCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';

/** Returns the local calendar date of a Date as YYYY-MM-DD. `toISOString` would shift it to UTC. */
export function toDateString(date) {
  return new CalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate()).toString();
}

/** Returns a Date at local noon of a YYYY-MM-DD date. Midnight may not exist on a DST change. */
export function toLocalDate(dateString) {
  const { year, month, day } = parseDate(dateString);
  return new Date(year, month - 1, day, 12);
}

export function getTodayString() {
  return toDateString(new Date());
}

/** Converts a YYYY-MM-DD date to the Umm al-Qura calendar. */
export function toHijriDate(dateString) {
  return toCalendar(parseDate(dateString), new IslamicUmalquraCalendar());
}
