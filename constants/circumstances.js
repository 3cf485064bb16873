/** The icon of each CircumstanceTag of an application. */
export const CIRCUMSTANCE_ICONS = {
  unemployed: 'briefcase-outline',
  low_income: 'wallet-outline',
  widowed: 'heart-half-outline',
  single_parent: 'people-outline',
  disability: 'accessibility-outline',
  illness: 'medkit-outline',
  debt: 'receipt-outline',
  displaced: 'walk-outline',
};
