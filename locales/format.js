import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';

import { deviceLocale, getDirection, i18n, isolateText } from './i18n';
import { TRADE_ICONS } from '../constants/trades';
import { getTodayString, toDateString, toHijriDate } from '../utils/dates';
import { formatDecimal } from '../utils/decimal';
import { normalizeDigits } from '../utils/digits';
import { getDateTimeFormat, getNumberFormat } from '../utils/intlFormats';
import { formatCurrency, getExponent } from '../utils/money';

const DATE_STRING_LENGTH = 'YYYY-MM-DD'.length;
/** Hermes on iOS ignores the `calendar` option, but honours the locale's extension. */
const GREGORIAN_LOCALE = deviceLocale.replace(/-u(?=-)|$/, '-u-ca-gregory');

/** @param {'' | '+' | '−'} [sign] */
export function formatMoney(amountMinor, currency, sign = '') {
  const text = sign + formatCurrency(amountMinor, currency, deviceLocale);
  // Without a left-to-right mark, a trailing "US$" is displayed as "$US" in Arabic.
  return isolateText(text.replace(/[A-Z][$£¥]$/, '$&\u200e'));
}

/** Formats an amount as the text of an amount field. */
export function formatAmountInput(amountMinor, currency) {
  return formatDecimal(amountMinor, getExponent(currency), deviceLocale, { useGrouping: false });
}

export function formatNumber(value) {
  return getNumberFormat(deviceLocale).format(value);
}

export function formatYear(year) {
  return getNumberFormat(deviceLocale, { useGrouping: false }).format(year);
}

export function formatPercent(percent) {
  return isolateText(getNumberFormat(deviceLocale, { style: 'percent' }).format(percent / 100));
}

/** Accepts a YYYY-MM-DD date or an RFC 3339 timestamp, and returns the local calendar date. */
function toLocalDateString(dateOrTimestamp) {
  return dateOrTimestamp.length === DATE_STRING_LENGTH
    ? dateOrTimestamp
    : toDateString(new Date(dateOrTimestamp));
}

/** Both the Date and the formatter use UTC, so no time zone shifts the calendar date. */
function formatDateFields(dateOrTimestamp, fields) {
  const format = getDateTimeFormat(GREGORIAN_LOCALE, {
    ...fields,
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return isolateText(format.format(new Date(`${toLocalDateString(dateOrTimestamp)}T12:00:00Z`)));
}

export function formatDate(dateOrTimestamp) {
  return formatDateFields(dateOrTimestamp, { year: 'numeric', month: 'short', day: 'numeric' });
}

export function formatMonth(dateOrTimestamp) {
  return formatDateFields(dateOrTimestamp, { year: 'numeric', month: 'long' });
}

/** Returns "Today", the day and month within this year, or else the full date. */
export function formatShortDate(dateOrTimestamp) {
  const date = toLocalDateString(dateOrTimestamp);
  const today = getTodayString();
  if (date === today) {
    return i18n.t('common.today');
  }
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? formatDateFields(date, { month: 'short', day: 'numeric' }) : formatDate(date);
}

export function formatTime(timestamp) {
  return isolateText(
    getDateTimeFormat(deviceLocale, { hour: 'numeric', minute: '2-digit' }).format(
      new Date(timestamp),
    ),
  );
}

export function formatHijriDate(dateString) {
  const { year, month, day } = toHijriDate(dateString);
  return i18n.t('common.hijriDate', {
    day,
    month: i18n.t(`common.hijriMonths.${month}`),
    year: formatYear(year),
  });
}

export function formatMaskedAccount(last4) {
  return isolateText(`••••\u00a0${last4}`);
}

/** @param {import('../api/schema').components['schemas']['BankAccount']} account */
export function formatBankAccount({ bankName, last4 }) {
  return `${isolateText(bankName)} ${formatMaskedAccount(last4)}`;
}

export function formatPhoneNumber(phoneE164) {
  return isolateText(formatIncompletePhoneNumber(phoneE164));
}

export function formatCountry(country) {
  return country && i18n.t(`countries.${country}`);
}

export function formatTrade(trade, t = i18n.t) {
  return TRADE_ICONS.has(trade) ? t(`common.trades.${trade}`) : trade;
}

/** Joins the non-empty parts of a caption. In Arabic script, a middle dot would read as a zero. */
export function joinCaption(...parts) {
  return parts
    .filter(Boolean)
    .map(isolateText)
    .join(getDirection() === 'rtl' ? '، ' : ' · ');
}

/** Translates an error code. A code from a newer server gets the general message. */
export function formatErrorCode(code) {
  return i18n.t([`errors.${code}`, 'errors.unknown']);
}

/** Translates the error of parsing a number. For an ambiguous one, it spells out both readings. */
export function formatParseError(code, text) {
  if (code !== 'ambiguous_separator') {
    return formatErrorCode(code);
  }
  const value = Number(normalizeDigits(text).replace(/\D/g, ''));
  const formatReading = (decimalCount) =>
    formatDecimal(value, decimalCount, deviceLocale, {
      useGrouping: false,
      minimumFractionDigits: 0,
    });
  return i18n.t('errors.ambiguous_separator', {
    integer: formatReading(0),
    decimal: formatReading(3),
  });
}
