import { formatParseError, formatMoney } from '../../locales/format';
import { deviceLocale, i18n } from '../../locales/i18n';
import { getMaxAmountMinor, parseAmount } from '../../utils/money';

/** Returns the text of an amount field in minor units, or undefined if it is not an amount. */
export function parseAmountInput(text, currency) {
  return parseAmount(text, currency, deviceLocale).amountMinor;
}

/** Returns how text was understood, for the user to check before saving. */
export function formatParsedAmount(text, currency) {
  const amountMinor = parseAmountInput(text, currency);
  return amountMinor === undefined ? undefined : formatMoney(amountMinor, currency);
}

/**
 * @typedef {object} AmountRules
 * @property {string} currency
 * @property {number} [minimumMinor]
 * @property {number} [maximumMinor] By default, the ceiling of a deposit.
 * @property {(amountMinor: number) => string | undefined} [validate]
 */

/**
 * Returns the error message for text, if any.
 *
 * @param {AmountRules} rules
 */
export function validateAmountInput(
  text,
  { currency, minimumMinor = 1, maximumMinor = getMaxAmountMinor(currency), validate },
) {
  const { amountMinor, error } = parseAmount(text, currency, deviceLocale);
  if (error) {
    return formatParseError(error, text);
  }
  if (amountMinor < minimumMinor) {
    return i18n.t('form.belowMinimum', { minimum: formatMoney(minimumMinor, currency) });
  }
  if (amountMinor > maximumMinor) {
    return i18n.t('form.aboveMaximum', { maximum: formatMoney(maximumMinor, currency) });
  }
  return validate?.(amountMinor);
}
