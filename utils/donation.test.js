import { getPresetAmountsMajor } from './donation';
import { convertToMinor, getMaxAmountMinor } from './money';
import currencyExponents from '../constants/currencyExponents.json';

describe('getPresetAmountsMajor', () => {
  test.each([
    ['USD', 5],
    ['KWD', 5],
    ['TRY', 50],
    ['JPY', 500],
    ['PKR', 500],
    ['UGX', 5_000],
    ['IDR', 50_000],
  ])('starts %s at %d', (currency, expectedMajor) => {
    expect(getPresetAmountsMajor(currency)[0]).toBe(expectedMajor);
  });

  test('stays within the donation ceiling in every currency', () => {
    const exceedsCeiling = (currency) =>
      convertToMinor(getPresetAmountsMajor(currency).at(-1), currency) >
      getMaxAmountMinor(currency);

    expect(Object.keys(currencyExponents).filter(exceedsCeiling)).toEqual([]);
  });
});
