export const ZAKAT_RATE_PER_MILLE = 25;

/** The assets that are entered as an amount of money, with their icons. */
export const ASSET_ICONS = {
  cash: 'wallet-outline',
  tradeGoods: 'storefront-outline',
  investments: 'trending-up-outline',
  receivables: 'people-outline',
};

/** Gold's purity is in karats, and silver's in parts per thousand. */
export const METALS = {
  gold: { icon: 'sunny-outline', tone: 'warning', minPurity: 5, maxPurity: 24 },
  silver: { icon: 'moon-outline', tone: 'neutral', minPurity: 10, maxPurity: 1000 },
};

/** The two usual conversions to grams: 7.5 and 52.5 tolas, or 20 dinars and 200 dirhams. */
export const NISAB_MILLIGRAMS = {
  tola: { gold: 87_480, silver: 612_360 },
  dinar: { gold: 85_000, silver: 595_000 },
};

export const WEIGHT_DECIMAL_COUNT = 3;
export const PURITY_DECIMAL_COUNT = 1;
/** A gram of silver is quoted more finely than a currency's minor unit. */
export const PRICE_EXTRA_DECIMAL_COUNT = 2;
