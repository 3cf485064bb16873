import {
  ASSET_ICONS,
  PRICE_EXTRA_DECIMAL_COUNT,
  PURITY_DECIMAL_COUNT,
  WEIGHT_DECIMAL_COUNT,
} from '../../constants/zakat';
import { deviceLocale } from '../../locales/i18n';
import { getTodayString } from '../../utils/dates';
import { parseDecimal } from '../../utils/decimal';
import { getExponent } from '../../utils/money';
import { listPricedMetals } from '../../utils/zakat';
import { parseAmountInput } from '../form/amountInput';

const ASSETS = Object.keys(ASSET_ICONS);
export const EMPTY_PRICES = { gold: '', silver: '' };

const mapKeys = (keys, getValue) => Object.fromEntries(keys.map((key) => [key, getValue(key)]));
const parseScaledValue = (text, decimalCount) =>
  parseDecimal(text, decimalCount, deviceLocale).scaledValue;

/** Sterling silver is stamped 925 or 92.5, so a fineness of up to 100 is a percentage. */
export function normalizePurity(scaledPurity, metal) {
  const isPercentage = metal === 'silver' && scaledPurity <= 100 * 10 ** PURITY_DECIMAL_COUNT;
  return isPercentage ? scaledPurity * 10 : scaledPurity;
}

export function getPriceDecimalCount(currency) {
  return getExponent(currency) + PRICE_EXTRA_DECIMAL_COUNT;
}

/**
 * Returns the form's first values. Prices from an earlier day are cleared, since they are stale.
 *
 * @param {{values: object, date: string} | undefined} savedForm
 */
export function getInitialValues(savedForm, currency) {
  if (savedForm) {
    const { values, date } = savedForm;
    return date === getTodayString() ? values : { ...values, prices: EMPTY_PRICES };
  }
  return {
    currency,
    assets: mapKeys(ASSETS, () => ''),
    metalItems: [],
    debts: '',
    prices: EMPTY_PRICES,
    nisabMetal: 'silver',
    nisabStandard: 'tola',
    countsWornJewellery: true,
    deductsDebts: true,
  };
}

/**
 * Converts the values of a valid form. An empty amount is zero.
 *
 * @returns {import('../../utils/zakat').ZakatInputs}
 */
export function parseCalculatorValues(values) {
  const { currency, assets, metalItems, debts, prices, ...method } = values;
  const parseMinor = (text) => parseAmountInput(text, currency) ?? 0;
  return {
    ...method,
    currency,
    assetsMinor: mapKeys(ASSETS, (asset) => parseMinor(assets[asset])),
    metalItems: metalItems.map(({ metal, weight, purity, isWorn }) => ({
      metal,
      isWorn,
      milligrams: parseScaledValue(weight, WEIGHT_DECIMAL_COUNT),
      scaledPurity: normalizePurity(parseScaledValue(purity, PURITY_DECIMAL_COUNT), metal),
    })),
    debtsMinor: parseMinor(debts),
    scaledPrices: mapKeys(listPricedMetals(values), (metal) =>
      parseScaledValue(prices[metal], getPriceDecimalCount(currency)),
    ),
  };
}
