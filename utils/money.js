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

/** Removes the currency's own code or symbol, as in a pasted "$500" or "500 usd". */
function removeCurrencyAffix(text, currency, locale) {
  const upperCaseText = normalizeDigits(text).toUpperCase();
  const affix = [
    currency,
    getCurrencySymbol(currency, locale),
    getCurrencySymbol(currency, 'en-US'),
  ]
    .map((candidate) => candidate.toUpperCase())
    .find((candidate) => upperCaseText.startsWith(candidate) || upperCaseText.endsWith(candidate));
  return upperCaseText.replace(affix ?? '', '');
}

/**
 * Parses an amount as people type it, in any digit script.
 *
 * @returns {{amountMinor: number} | {error: string}}
 */
export function parseAmount(text, currency, locale) {
  const numberText = removeCurrencyAffix(text, currency, locale);
  const { scaledValue, error } = parseDecimal(numberText, getExponent(currency), locale);
  return error ? { error } : { amountMinor: scaledValue };
}
