import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

import { normalizeDigits } from './digits';

/**
 * Parses a phone number typed in national or international form. It compares calling codes, not
 * regions, because +44 7911 is a British mobile in region GG.
 *
 * @returns {{phoneE164: string} | {error: string}}
 */
export function parsePhoneNumber(text, country) {
  const normalizedText = normalizeDigits(text).replace(/\s/g, ' ').replace(/^00/, '+');
  const phoneNumber = parsePhoneNumberFromString(normalizedText, country);
  if (!phoneNumber?.isValid()) {
    return { error: 'invalid_phone' };
  }
  if (
    !isSupportedCountry(country) ||
    phoneNumber.countryCallingCode !== getCountryCallingCode(country)
  ) {
    return { error: 'country_mismatch' };
  }
  return { phoneE164: phoneNumber.number };
}
