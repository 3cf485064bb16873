import { formatMoney, joinCaption } from '../../../locales/format';
import { formatContactName } from '../Contact';

/** @typedef {import('../../../api/schema').components['schemas']['AdminDeposit']} AdminDeposit */

/**
 * @param {AdminDeposit} item
 * @returns {import('../useReview').ReviewTarget}
 */
export function buildDepositTarget({ deposit, user }) {
  return {
    label: joinCaption(formatContactName(user), formatMoney(deposit.amountMinor, deposit.currency)),
    payload: { id: deposit.id },
  };
}
