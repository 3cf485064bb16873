/** The icon of each role that users choose for themselves. */
export const ROLE_ICONS = {
  member: 'wallet-outline',
  donor: 'heart-outline',
  contractor: 'construct-outline',
  beneficiary: 'school-outline',
};

export const SELF_ASSIGNABLE_ROLES = Object.keys(ROLE_ICONS);
