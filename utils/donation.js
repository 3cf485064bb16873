import { toDateString } from './dates';
import { CURRENCIES_BY_PRESET_MULTIPLIER, PRESET_AMOUNTS_MAJOR } from '../constants/giving';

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

/**
 * Returns the donation's share of its project's `raisedMinor`.
 *
 * @param {Donation} donation
 */
export function getRaisedMinor({ status, amountMinor, refundedMinor }) {
  return status === 'paid' || status === 'recorded' ? amountMinor - refundedMinor : 0;
}

/**
 * Returns the donor's calendar date. A card donation's `date` is the server's, which can differ.
 *
 * @param {Donation} donation
 */
export function getDonationDate({ method, createdAt, date }) {
  return method === 'card' ? toDateString(new Date(createdAt)) : date;
}

/** Returns the suggested amounts in whole major units of currency, in ascending order. */
export function getPresetAmountsMajor(currency) {
  const [multiplier] = Object.entries(CURRENCIES_BY_PRESET_MULTIPLIER).find(([, currencies]) =>
    currencies.includes(currency),
  ) ?? [1];
  return PRESET_AMOUNTS_MAJOR.map((amountMajor) => amountMajor * Number(multiplier));
}
