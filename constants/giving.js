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
