import {
  METALS,
  NISAB_MILLIGRAMS,
  PRICE_EXTRA_DECIMAL_COUNT,
  PURITY_DECIMAL_COUNT,
  WEIGHT_DECIMAL_COUNT,
  ZAKAT_RATE_PER_MILLE,
} from '../constants/zakat';

/**
 * @typedef {object} MetalItem
 * @property {keyof METALS} metal
 * @property {number} milligrams
 * @property {number} scaledPurity In tenths of a karat or of a part per thousand.
 * @property {boolean} isWorn
 *
 * @typedef {object} ZakatInputs
 * @property {string} currency
 * @property {Record<string, number>} assetsMinor
 * @property {MetalItem[]} metalItems
 * @property {number} debtsMinor
 * @property {{gold?: number, silver?: number}} scaledPrices Per pure gram, in hundredths of a minor unit.
 * @property {keyof METALS} nisabMetal
 * @property {keyof NISAB_MILLIGRAMS} nisabStandard
 * @property {boolean} countsWornJewellery
 * @property {boolean} deductsDebts
 */

/** Divisible by the purity scale of either metal. */
const PURITY_DENOMINATOR = BigInt(getMaxScaledPurity('gold') * getMaxScaledPurity('silver'));
/** A value is an integer count of these subunits, so no intermediate result is rounded. */
const SUBUNITS_PER_MINOR =
  PURITY_DENOMINATOR * BigInt(10 ** (WEIGHT_DECIMAL_COUNT + PRICE_EXTRA_DECIMAL_COUNT));
/** `formatDecimal` is exact for up to 15 digits. */
const MAX_SUBUNITS = BigInt(1e15 - 1) * SUBUNITS_PER_MINOR;

const divideRoundingUp = (dividend, divisor) => Number((dividend + divisor - 1n) / divisor);
const roundUpToMinor = (subunits) => divideRoundingUp(subunits, SUBUNITS_PER_MINOR);
const convertToSubunits = (amountMinor) => BigInt(amountMinor) * SUBUNITS_PER_MINOR;

export function getMaxScaledPurity(metal) {
  return METALS[metal].maxPurity * 10 ** PURITY_DECIMAL_COUNT;
}

function isItemCounted(item, { countsWornJewellery }) {
  return countsWornJewellery || !item.isWorn;
}

/** Returns the metals whose price the calculation needs. */
export function listPricedMetals(inputs) {
  return Object.keys(METALS).filter(
    (metal) =>
      metal === inputs.nisabMetal ||
      inputs.metalItems.some((item) => item.metal === metal && isItemCounted(item, inputs)),
  );
}

/** Returns the pure milligrams of an item, multiplied by PURITY_DENOMINATOR. */
function calculateScaledPureWeight({ metal, milligrams, scaledPurity }) {
  const purityFactor = PURITY_DENOMINATOR / BigInt(getMaxScaledPurity(metal));
  return BigInt(milligrams) * BigInt(scaledPurity) * purityFactor;
}

function calculateItemSubunits(item, inputs) {
  return isItemCounted(item, inputs)
    ? calculateScaledPureWeight(item) * BigInt(inputs.scaledPrices[item.metal])
    : 0n;
}

/**
 * Returns `dueMinor` and the figures behind it, or `{error}`. Each figure is rounded up from its
 * exact value, and no rounded figure enters another.
 *
 * @param {ZakatInputs} inputs
 */
export function calculateZakat(inputs) {
  const { assetsMinor, metalItems, scaledPrices, nisabMetal, nisabStandard } = inputs;
  const grossSubunits = [
    ...Object.values(assetsMinor).map(convertToSubunits),
    ...metalItems.map((item) => calculateItemSubunits(item, inputs)),
  ].reduce((total, subunits) => total + subunits, 0n);
  const deductedMinor = inputs.deductsDebts ? inputs.debtsMinor : 0;
  const deductedSubunits = convertToSubunits(deductedMinor);
  const netSubunits = grossSubunits > deductedSubunits ? grossSubunits - deductedSubunits : 0n;

  const nisabMilligrams = NISAB_MILLIGRAMS[nisabStandard][nisabMetal];
  const nisabSubunits =
    BigInt(nisabMilligrams) * PURITY_DENOMINATOR * BigInt(scaledPrices[nisabMetal]);
  if (grossSubunits > MAX_SUBUNITS || nisabSubunits > MAX_SUBUNITS) {
    return { error: 'number_too_large' };
  }

  const zakatableSubunits = netSubunits >= nisabSubunits ? netSubunits : 0n;
  return {
    metalItems: metalItems.map((item) => ({
      ...item,
      isCounted: isItemCounted(item, inputs),
      pureMilligrams: divideRoundingUp(calculateScaledPureWeight(item), PURITY_DENOMINATOR),
      valueMinor: roundUpToMinor(calculateItemSubunits(item, inputs)),
    })),
    deductedMinor,
    netMinor: roundUpToMinor(netSubunits),
    nisabMilligrams,
    nisabMinor: roundUpToMinor(nisabSubunits),
    dueMinor: divideRoundingUp(
      zakatableSubunits * BigInt(ZAKAT_RATE_PER_MILLE),
      SUBUNITS_PER_MINOR * 1000n,
    ),
  };
}
