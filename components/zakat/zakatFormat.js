import { getPriceDecimalCount } from './calculatorForm';
import {
  METALS,
  PURITY_DECIMAL_COUNT,
  WEIGHT_DECIMAL_COUNT,
  ZAKAT_RATE_PER_MILLE,
} from '../../constants/zakat';
import { deviceLocale, i18n, isolateText } from '../../locales/i18n';
import { formatDecimal } from '../../utils/decimal';
import { getExponent } from '../../utils/money';

/** Formats an integer scaled by 10^decimalCount, with no trailing zero or group separator. */
export function formatScaledValue(scaledValue, decimalCount) {
  return formatDecimal(scaledValue, decimalCount, deviceLocale, {
    minimumFractionDigits: 0,
    useGrouping: false,
  });
}

export function formatWeight(milligrams) {
  return i18n.t('zakat.grams', { weight: formatScaledValue(milligrams, WEIGHT_DECIMAL_COUNT) });
}

/** Formats a purity as a fraction, such as 21/24. */
export function formatPurity(scaledPurity, metal) {
  const numerator = formatScaledValue(scaledPurity, PURITY_DECIMAL_COUNT);
  return isolateText(`${numerator}/${formatScaledValue(METALS[metal].maxPurity, 0)}`);
}

export function formatPrice(scaledPrice, currency) {
  return isolateText(
    formatDecimal(scaledPrice, getPriceDecimalCount(currency), deviceLocale, {
      style: 'currency',
      currency,
      currencyDisplay: 'code',
      minimumFractionDigits: getExponent(currency),
    }),
  );
}

export function formatZakatRate() {
  return formatDecimal(ZAKAT_RATE_PER_MILLE, 3, deviceLocale, {
    style: 'percent',
    minimumFractionDigits: 0,
  });
}

export function formatRemainingDays(count) {
  return count === 0 ? i18n.t('zakat.year.dueToday') : i18n.t('zakat.year.daysLeft', { count });
}
