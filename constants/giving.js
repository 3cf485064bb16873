export const DONATION_METHOD_ICONS = {
  card: 'card-outline',
  paypal: 'logo-paypal',
  cash: 'cash-outline',
  bank: 'business-outline',
  other: 'gift-outline',
};

/** Keyed by the result of `getDisplayStatus`. */
export const DONATION_STATUS_APPEARANCES = {
  pending: { tone: 'warning', icon: 'time-outline' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'danger', icon: 'close-circle' },
  recorded: { tone: 'primary', icon: 'create-outline' },
  voided: { tone: 'neutral', icon: 'ban-outline' },
  refunded: { tone: 'neutral', icon: 'arrow-undo-outline' },
  partlyRefunded: { tone: 'warning', icon: 'arrow-undo-outline' },
};

export const VOLUNTEER_KIND_ICONS = { volunteer: 'hand-left-outline', worker: 'briefcase-outline' };

export const PRESET_AMOUNTS_MAJOR = [5, 10, 25, 50, 100, 250];

/** Whitespace-separated codes by the order of magnitude of their presets. Others use 1. */
export const CURRENCIES_BY_PRESET_MULTIPLIER = {
  10: `BOB BWP CNY CUP CZK DKK EGP ERN GHS GTQ HKD HNL LSL MAD MDL MKD MOP MRU MUR MVR MXN NAD NIO
    NOK PHP SBD SCR SEK SLE SRD STN SZL THB TJS TRY TTD TWD UAH UYU ZAR ZMW ZWG`,
  100: `AFN ALL AMD BDT BTN CRC CVE DJF DOP DZD ETB GMD GYD HTG INR ISK JMD JPY KES KGS KMF KPW KZT
    LKR LRD MZN NGN NPR PKR RSD RUB SOS SYP VES VUV XAF XOF XPF YER`,
  1_000: 'AOA ARS BIF CDF CLP COP IQD KHR KRW MGA MMK MNT MWK RWF SDG SSP TZS UGX',
  10_000: 'GNF IDR LAK PYG UZS VND',
  20_000: 'IRR LBP',
};
