import { assert, constantFrom, integer, property } from 'fast-check';

import { formatDecimal } from './decimal';
import { calculatePercent, formatCurrency, getExponent, parseAmount } from './money';
import currencyExponents from '../constants/currencyExponents.json';

const LOCALES =
  `en-US en-IN en-ZA ar-EG ar-SA ar-KW ar-MA ur-PK ur-IN fa-IR es-ES es-MX fr-FR fr-CH id-ID hi-IN
  mr-IN bn-BD ha-NG tr-TR ms-MY sw-KE ru-RU so-SO de-DE de-AT de-CH my-MM ne-NP pt-BR`.split(/\s+/);

describe('parseAmount', () => {
  test.each([
    ['500', 'en-US', 'USD', 50000],
    ['19.99', 'en-US', 'USD', 1999],
    ['.5', 'en-US', 'USD', 50],
    ['12.', 'en-US', 'USD', 1200],
    [' 1,250.75 ', 'en-US', 'USD', 125075],
    ['12,50', 'fr-FR', 'EUR', 1250],
    ['12.50', 'fr-FR', 'EUR', 1250],
    ['1\u202f250,75', 'fr-FR', 'EUR', 125075],
    ['2.000', 'de-DE', 'EUR', 200000],
    ['2.500.000', 'id-ID', 'IDR', 250000000],
    ['1,25,000', 'hi-IN', 'INR', 12500000],
    ['١٢٫٥٠', 'ar-EG', 'EGP', 1250],
    ['۱۲۳۴', 'ur-PK', 'PKR', 123400],
    ['৫০০', 'bn-BD', 'BDT', 50000],
    ['18.60', 'en-US', 'KWD', 18600],
    ['1,500', 'en-US', 'JPY', 1500],
    ['1\u202f250,75', 'fr-FR', 'EUR', 125075],
    ["1'250.75", 'de-CH', 'CHF', 125075],
    ['1.250,75', 'en-US', 'USD', 125075],
    ['\u200f١٬٢٥٠\u200f', 'ar-SA', 'SAR', 125000],
    ['５００', 'en-US', 'USD', 50000],
    ['$500', 'en-US', 'USD', 50000],
    ['500 usd', 'en-US', 'USD', 50000],
    ['1.500', 'en-US', 'KWD', 1500],
  ])('reads %p in %s as %s %d minor units', (text, locale, currency, expectedMinor) => {
    expect(parseAmount(text, currency, locale)).toEqual({ amountMinor: expectedMinor });
  });

  test.each([
    ['500.000', 'en-US', 'IDR', 'too_many_decimals'],
    ['10.5', 'en-US', 'JPY', 'too_many_decimals'],
    ['0,500', 'en-US', 'USD', 'too_many_decimals'],
    ['1.500', 'ar-KW', 'KWD', 'ambiguous_separator'],
    ['1,2,3', 'en-US', 'USD', 'invalid_number'],
    ['1e3', 'en-US', 'USD', 'invalid_number'],
    ['-5', 'en-US', 'USD', 'invalid_number'],
    ['', 'en-US', 'USD', 'invalid_number'],
    ['.', 'en-US', 'USD', 'invalid_number'],
    ['€500', 'en-US', 'USD', 'invalid_number'],
    ['12 34', 'en-US', 'USD', 'invalid_number'],
    ['99999999999999999999', 'en-US', 'USD', 'number_too_large'],
  ])('refuses %p in %s as %s with %s', (text, locale, currency, expectedError) => {
    expect(parseAmount(text, currency, locale)).toEqual({ error: expectedError });
  });

  test.each([
    ['with its currency', formatCurrency],
    [
      'with groups',
      (amountMinor, currency, locale) => formatDecimal(amountMinor, getExponent(currency), locale),
    ],
    [
      'for a field',
      (amountMinor, currency, locale) =>
        formatDecimal(amountMinor, getExponent(currency), locale, { useGrouping: false }),
    ],
  ])('reads back any amount formatted %s', (style, formatAmount) => {
    const amounts = integer({ min: 1, max: 14 }).chain((digitCount) =>
      integer({ min: 0, max: 10 ** digitCount }),
    );
    assert(
      property(
        amounts,
        constantFrom(...Object.keys(currencyExponents)),
        constantFrom(...LOCALES),
        (amountMinor, currency, locale) => {
          expect(
            parseAmount(formatAmount(amountMinor, currency, locale), currency, locale),
          ).toEqual({ amountMinor });
        },
      ),
      { seed: 1448, numRuns: 10_000 },
    );
  });
});

describe('formatCurrency', () => {
  test.each([
    ['USD', '$12.34'],
    ['JPY', '¥1,234'],
    ['KWD', 'KWD\u00a01.234'],
    ['PKR', 'PKR\u00a012.34'],
    ['IDR', 'IDR\u00a012.34'],
  ])('uses the ISO 4217 exponent of %s', (currency, expectedText) => {
    expect(formatCurrency(1234, currency, 'en-US')).toBe(expectedText);
  });
});

describe('calculatePercent', () => {
  test('stays below 100 until the total is reached', () => {
    expect(calculatePercent(10 ** 14 - 1, 10 ** 14)).toBe(99);
  });

  test('returns 0 for a total of 0', () => {
    expect(calculatePercent(0, 0)).toBe(0);
  });
});
