/** @typedef {import('../api/schema').components['schemas']['Donation']} Donation */

/**
 * Returns the donation's status, or `refunded` or `partlyRefunded`, which the server stores as paid.
 *
 * @param {Donation} donation
 */
export function getDisplayStatus({ status, amountMinor, refundedMinor }) {
  if (status !== 'paid' || refundedMinor === 0) {
    return status;
  }
  return refundedMinor < amountMinor ? 'partlyRefunded' : 'refunded';
}
