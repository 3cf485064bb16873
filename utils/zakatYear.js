import {
  CalendarDate,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';

import { toHijriDate } from './dates';

/** @typedef {{month: number, day: number}} Anniversary A day of the Umm al-Qura calendar. */

const HALF_YEAR = { months: 6 };

const toGregorianString = (date) => toCalendar(date, new GregorianCalendar()).toString();

/** CalendarDate clamps day 30 to the last day of a 29-day month. */
function createOccurrence({ month, day }, hijriYear) {
  return new CalendarDate(new IslamicUmalquraCalendar(), hijriYear, month, day);
}

/** Returns the first `count` YYYY-MM-DD dates of anniversary on or after fromDate. */
export function listAnniversaryDates(anniversary, fromDate, count) {
  const { year } = toHijriDate(fromDate);
  return Array.from({ length: count + 1 }, (_, index) =>
    toGregorianString(createOccurrence(anniversary, year + index)),
  )
    .filter((date) => date >= fromDate)
    .slice(0, count);
}

/**
 * Returns the Zakat year of the anniversary nearest to `today`, which is its `dueDate`. Zakat is
 * paid on both sides of that day, so the payment period, `startDate` to `endDate` inclusive,
 * extends six Hijri months each way.
 *
 * @param {Anniversary} anniversary
 * @param {string} today YYYY-MM-DD
 */
export function getZakatYear(anniversary, today) {
  const hijriToday = toHijriDate(today);
  const getPeriodStart = (year) => createOccurrence(anniversary, year).subtract(HALF_YEAR);
  const hijriYear = [1, 0, -1]
    .map((offset) => hijriToday.year + offset)
    .find((year) => getPeriodStart(year).compare(hijriToday) <= 0);
  const [nextDueDate] = listAnniversaryDates(anniversary, today, 1);

  return {
    dueDate: toGregorianString(createOccurrence(anniversary, hijriYear)),
    startDate: toGregorianString(getPeriodStart(hijriYear)),
    endDate: toGregorianString(getPeriodStart(hijriYear + 1).subtract({ days: 1 })),
    nextDueDate,
    remainingDayCount: parseDate(nextDueDate).compare(parseDate(today)),
  };
}
