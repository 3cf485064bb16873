import { createSelector } from '@reduxjs/toolkit';

import { SELF_ASSIGNABLE_ROLES } from '../../constants/roles';
import { selectAccountSettings } from '../accountSettingsSlice';
import { selectUserId } from '../sessionSlice';
import { selectRecords } from './records';

/** @returns {import('../../api/schema').components['schemas']['User'] | undefined} */
export const selectUser = (state) => selectRecords(state).users[selectUserId(state)];

export const selectHasRole = (state, role) => selectUser(state)?.roles.includes(role) ?? false;

/** The user's roles that have a Home, which is all but reviewer. */
export const selectHomeRoles = createSelector([selectUser], (user) =>
  SELF_ASSIGNABLE_ROLES.filter((role) => user?.roles.includes(role)),
);

export function selectHomeRole(state) {
  const roles = selectHomeRoles(state);
  const { homeRole } = selectAccountSettings(state);
  return roles.includes(homeRole) ? homeRole : roles[0];
}

export function selectIsProfileComplete(state) {
  const user = selectUser(state);
  return Boolean(user?.displayName && user.country && user.currency && selectHomeRole(state));
}
