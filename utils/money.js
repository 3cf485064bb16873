import { formatDecimal, parseDecimal } from './decimal';
import { normalizeDigits } from './digits';
import currencyExponents from '../constants/currencyExponents.json';

const MAX_AMOUNT_MAJOR = 10_000_000;

/** Returns the ISO 4217 exponent. Intl's differs for PKR, IDR and IQD. */
export function getExponent(currency) {
  return currencyExponents[currency];
}

/** Converts whole major units to minor units. */
export function convertToMinor(amountMajor, currency) {
  return amountMajor * 10 ** getExponent(currency);
}

/** Returns the ceiling for one deposit or donation. */
export function getMaxAmountMinor(currency) {
  return convertToMinor(MAX_AMOUNT_MAJOR, currency);
}

/** Returns partMinor as a whole percentage of totalMinor, rounded down. */
export function calculatePercent(partMinor, totalMinor) {
  return totalMinor === 0 ? 0 : Number((BigInt(partMinor) * 100n) / BigInt(totalMinor));
}

/** Formats an amount with its currency symbol. */
export function formatCurrency(amountMinor, currency, locale) {
  return formatDecimal(amountMinor, getExponent(currency), locale, { style: 'currency', currency });
}

function getCurrencySymbol(currency, locale) {
  return normalizeDigits(formatCurrency(0, currency, locale))
    .replace(/0(.0+)?/, '')
    .trim();
}

/** Finds the currency's own code or symbol, as in a pasted "$500" or "500 USD". */
function findCurrencyAffix(upperCaseText, currency, locale) {
  return [currency, getCurrencySymbol(currency, locale), getCurrencySymbol(currency, 'en-US')]
    .map((affix) => affix.toUpperCase())
    .find((affix) => upperCaseText.startsWith(affix) || upperCaseText.endsWith(affix));
}

/**
 * Parses an amount as people type it, in any digit script.
 *
 * @returns {{amountMinor: number} | {error: string}}
 */
export function parseAmount(text, currency, locale) {
  const upperCaseText = normalizeDigits(text).toUpperCase();
  const affix = findCurrencyAffix(upperCaseText, currency, locale);
  // Some locales, such as fr-CH, use another decimal separator next to a currency.
  const formatOptions = affix && { style: 'currency', currency };
  const numberText = upperCaseText.replace(affix ?? '', '');
  const { scaledValue, error } = parseDecimal(
    numberText,
    getExponent(currency),
    locale,
    formatOptions,
  );
  return error ? { error } : { amountMinor: scaledValue };
}
