import { normalizeDigits } from './digits';

const IBAN_PREFIX = /^[A-Z]{2}\d{2}/;
const MIN_IBAN_LENGTH = 15;

/** ISO 13616: with its first four characters moved to the end, an IBAN is 1 modulo 97. */
function hasValidIbanChecksum(iban) {
  const digits = (iban.slice(4) + iban.slice(0, 4)).replace(/[A-Z]/g, (letter) =>
    parseInt(letter, 36),
  );
  return BigInt(digits) % 97n === 1n;
}

/**
 * Checks a typed IBAN or account number, and returns the only part that leaves the form.
 *
 * @returns {{last4: string} | {error: string}}
 */
export function parseAccountNumber(text) {
  const accountNumber = normalizeDigits(text)
    .toUpperCase()
    .replace(/[\s./:\u2010-\u2015-]/g, '')
    .replace(/^IBAN/, '');
  if (!/^[0-9A-Z]{4,34}$/.test(accountNumber) || !/\d/.test(accountNumber)) {
    return { error: 'invalid_account_number' };
  }
  const isIban = IBAN_PREFIX.test(accountNumber) && accountNumber.length >= MIN_IBAN_LENGTH;
  if (isIban && !hasValidIbanChecksum(accountNumber)) {
    return { error: 'invalid_checksum' };
  }
  return { last4: accountNumber.slice(-4) };
}
