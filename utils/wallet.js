import { sumAmounts } from './totals';

/**
 * @typedef {object} Wallet The totals of one currency. Currencies are never added together.
 * @property {string} currency
 * @property {number} zakatMinor
 * @property {number} sadaqahMinor
 * @property {number} depositedMinor
 * @property {number} allocatedMinor
 * @property {number} availableMinor
 */

export const isCountedDeposit = ({ status }) => status !== 'rejected';
export const isActiveAllocation = ({ status }) => status === 'active';

/** @returns {Wallet} */
export function calculateWallet(deposits, allocations, currency) {
  const sumDeposits = (kind) =>
    sumAmounts(
      deposits.filter((deposit) => isCountedDeposit(deposit) && deposit.kind === kind),
      currency,
    );
  const zakatMinor = sumDeposits('zakat');
  const sadaqahMinor = sumDeposits('sadaqah');
  const depositedMinor = zakatMinor + sadaqahMinor;
  const allocatedMinor = sumAmounts(allocations.filter(isActiveAllocation), currency);
  return {
    currency,
    zakatMinor,
    sadaqahMinor,
    depositedMinor,
    allocatedMinor,
    availableMinor: depositedMinor - allocatedMinor,
  };
}
