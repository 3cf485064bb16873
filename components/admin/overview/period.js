import {
  endOfMonth,
  endOfYear,
  parseDate,
  startOfMonth,
  startOfYear,
} from '@internationalized/date';

import { getTodayString } from '../../../utils/dates';

const formatRange = (from, to) => ({ from: from.toString(), to: to.toString() });
const getYearRange = (date) => formatRange(startOfYear(date), endOfYear(date));

const RANGE_BUILDERS = {
  twelveMonths: (today) =>
    formatRange(startOfMonth(today.subtract({ months: 11 })), endOfMonth(today)),
  thisMonth: (today) => formatRange(startOfMonth(today), endOfMonth(today)),
  thisYear: getYearRange,
  lastYear: (today) => getYearRange(today.subtract({ years: 1 })),
  allTime: () => ({}),
  custom: (today, customRange) => customRange,
};

export const PERIODS = Object.keys(RANGE_BUILDERS);

/** Converts the values of PeriodFields to the `from` and `to` parameters of a report. */
export function getDateRange({ period, from, to }) {
  return RANGE_BUILDERS[period](parseDate(getTodayString()), { from, to });
}

/** Returns the initial values of PeriodFields. */
export function getDefaultPeriodValues() {
  const period = 'twelveMonths';
  return { period, from: getDateRange({ period }).from, to: getTodayString() };
}
