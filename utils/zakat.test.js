import * as fc from 'fast-check';

import { calculateZakat, listPricedMetals } from './zakat';

/** By default gold costs 30.00 a gram, so the nisab is 2,624.40. */
const buildInputs = (overrides) => ({
  assetsMinor: {},
  metalItems: [],
  debtsMinor: 0,
  scaledPrices: { gold: 30_0000 },
  nisabMetal: 'gold',
  nisabStandard: 'tola',
  countsWornJewellery: true,
  deductsDebts: true,
  ...overrides,
});
const buildGold = (milligrams, overrides) => ({
  metal: 'gold',
  milligrams,
  scaledPurity: 24_0,
  isWorn: false,
  ...overrides,
});
const buildSilver = (milligrams, scaledPurity = 1000_0) =>
  buildGold(milligrams, { metal: 'silver', scaledPurity });
const calculateWith = (overrides) => calculateZakat(buildInputs(overrides));

describe('calculateZakat', () => {
  test.each([
    ['at', 2624_40, 65_61],
    ['one minor unit under', 2624_39, 0],
    ['one minor unit over', 2624_41, 65_62],
  ])('cash %s the nisab of 87.48 g of gold', (_, cash, expectedDueMinor) => {
    expect(calculateWith({ assetsMinor: { cash } }).dueMinor).toBe(expectedDueMinor);
  });

  test.each([
    { gold: 40_4800, debtsMinor: 0, expectedDueMinor: 176_85 },
    { gold: 34_8200, debtsMinor: 1200_00, expectedDueMinor: 139_78 },
  ])('cash and gold less debts of $debtsMinor', ({ gold, debtsMinor, expectedDueMinor }) => {
    const { dueMinor } = calculateWith({
      assetsMinor: { cash: 5050_00 },
      metalItems: [buildGold(50_000)],
      debtsMinor,
      scaledPrices: { gold },
      nisabStandard: 'dinar',
    });

    expect(dueMinor).toBe(expectedDueMinor);
  });

  test.each([
    ['dinar', 6_90],
    ['tola', 0],
  ])('600 g of silver against the %s silver nisab', (nisabStandard, expectedDueMinor) => {
    const { dueMinor } = calculateWith({
      metalItems: [buildSilver(600_000)],
      scaledPrices: { silver: 4600 },
      nisabMetal: 'silver',
      nisabStandard,
    });

    expect(dueMinor).toBe(expectedDueMinor);
  });

  test.each([
    ['170 g of 21 karat gold', buildGold(170_000, { scaledPurity: 21_0 }), 148_750],
    ['200 g of sterling silver', buildSilver(200_000, 925_0), 185_000],
  ])('counts only the pure metal in %s', (_, item, expectedMilligrams) => {
    const result = calculateWith({ metalItems: [item], scaledPrices: { gold: 1, silver: 1 } });

    expect(result.metalItems[0].pureMilligrams).toBe(expectedMilligrams);
  });

  test('adds every kind of asset', () => {
    const assetsMinor = { cash: 1, tradeGoods: 20, investments: 300, receivables: 4000 };

    expect(calculateWith({ assetsMinor }).netMinor).toBe(4321);
  });

  test('leaves out only worn jewellery when the method exempts it', () => {
    const metalItems = [buildGold(100_000, { isWorn: true }), buildGold(1_000)];

    expect(calculateWith({ metalItems, countsWornJewellery: false }).netMinor).toBe(30_00);
  });

  test('ignores debts when the method does not deduct them', () => {
    const result = calculateWith({
      assetsMinor: { cash: 900 },
      debtsMinor: 1,
      deductsDebts: false,
    });

    expect(result.netMinor).toBe(900);
  });

  test('has no negative wealth when debts exceed assets', () => {
    expect(calculateWith({ debtsMinor: 500_00 })).toMatchObject({ netMinor: 0, dueMinor: 0 });
  });

  test('compares with the unrounded nisab of 3,541.1904', () => {
    const result = calculateWith({
      assetsMinor: { cash: 3541_19 },
      scaledPrices: { gold: 40_4800 },
    });

    expect(result).toMatchObject({ nisabMinor: 3541_20, dueMinor: 0 });
  });

  test('is due on exactly the nisab weight at any price', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1 }), (gold) => {
        const result = calculateWith({ metalItems: [buildGold(87_480)], scaledPrices: { gold } });

        expect(result.dueMinor).toBeGreaterThan(0);
      }),
    );
  });

  test('is exact at 15 digits', () => {
    const result = calculateWith({ assetsMinor: { cash: 999_999_999_999_961 } });

    expect(result.dueMinor).toBe(25_000_000_000_000);
  });

  test('refuses a total of more than 15 digits', () => {
    const result = calculateWith({ assetsMinor: { cash: 999_999_999_999_999, investments: 1 } });

    expect(result).toEqual({ error: 'number_too_large' });
  });
});

describe('listPricedMetals', () => {
  test.each([
    [true, ['gold', 'silver']],
    [false, ['silver']],
  ])('with worn gold and countsWornJewellery %s', (countsWornJewellery, expectedMetals) => {
    const metalItems = [buildGold(1_000, { isWorn: true })];

    expect(listPricedMetals({ nisabMetal: 'silver', metalItems, countsWornJewellery })).toEqual(
      expectedMetals,
    );
  });
});
