import { normalizeDigits } from './digits';
import { getNumberFormat } from './intlFormats';

const ARABIC_DECIMAL_SEPARATOR = '٫';
/** Integers of up to 15 digits are exact in a JavaScript number. */
const MAX_DIGIT_COUNT = 15;
const UNGROUPED = /^\d*$/;
const WESTERN_GROUPS = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPS = /^[1-9]\d?([., ])(\d{2}\1)+\d{3}$/;

function normalizeSeparators(text) {
  return text
    .replace(/[\s٬'’]+/g, ' ')
    .replace(/[،，]/g, ',')
    .replace(/．/g, '.');
}

function getLocaleDecimalSeparator(locale, formatOptions) {
  return normalizeDigits(formatDecimal(15, 1, locale, formatOptions)).match(/1(.)5/)[1];
}

/** Returns `{index}` of the decimal separator (-1 if there is none), or `{error}`. */
function findDecimalSeparator(text, decimalCount, localeSeparator) {
  if (text.includes(ARABIC_DECIMAL_SEPARATOR)) {
    return { index: text.indexOf(ARABIC_DECIMAL_SEPARATOR) };
  }
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1 || (text.includes('.') && text.includes(','))) {
    return { index };
  }
  const separator = text[index];
  if (text.indexOf(separator) !== index) {
    return { index: -1 };
  }
  const couldSeparateGroups = /[1-9].*[.,]\d{3}$/.test(text);
  if (!couldSeparateGroups || separator === localeSeparator) {
    return { index };
  }
  return decimalCount >= 3 ? { error: 'ambiguous_separator' } : { index: -1 };
}

/**
 * Parses a typed, non-negative number into an integer scaled by 10^decimalCount. It never rounds.
 *
 * @param {Intl.NumberFormatOptions} [formatOptions] The format that text is in.
 * @returns {{scaledValue: number} | {error: string}}
 */
export function parseDecimal(text, decimalCount, locale, formatOptions) {
  const localeSeparator = getLocaleDecimalSeparator(locale, formatOptions);
  const normalizedText = normalizeSeparators(normalizeDigits(text));
  const { index, error } = findDecimalSeparator(normalizedText, decimalCount, localeSeparator);
  if (error) {
    return { error };
  }

  const integerPart = index === -1 ? normalizedText : normalizedText.slice(0, index);
  const fractionPart = index === -1 ? '' : normalizedText.slice(index + 1);
  const hasValidGroups = [UNGROUPED, WESTERN_GROUPS, INDIAN_GROUPS].some((pattern) =>
    pattern.test(integerPart),
  );
  if (!hasValidGroups || !UNGROUPED.test(fractionPart) || !/\d/.test(normalizedText)) {
    return { error: 'invalid_number' };
  }
  if (fractionPart.length > decimalCount) {
    return { error: 'too_many_decimals' };
  }

  const digits = integerPart.replace(/\D/g, '') + fractionPart.padEnd(decimalCount, '0');
  if (digits.replace(/^0+/, '').length > MAX_DIGIT_COUNT) {
    return { error: 'number_too_large' };
  }
  return { scaledValue: Number(digits) };
}

/**
 * Formats an integer scaled by 10^decimalCount. Intl on Hermes takes only numbers; a decimal of up
 * to 15 digits survives that conversion exactly.
 */
export function formatDecimal(scaledValue, decimalCount, locale, options) {
  return getNumberFormat(locale, {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
    ...options,
  }).format(Number(`${scaledValue}e-${decimalCount}`));
}
