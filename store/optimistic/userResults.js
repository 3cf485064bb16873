const getOtherRoles = (view, role) =>
  view.records.users[view.userId]?.roles.filter((heldRole) => heldRole !== role) ?? [];

/** @type {Record<string, import('./applyOps').OptimisticResult>} */
export const userResults = {
  'user.update': (view, { payload }) => view.update('users', view.userId, payload),

  'user.addRole': (view, { payload: { role } }) =>
    view.update('users', view.userId, { roles: [...getOtherRoles(view, role), role] }),

  'user.removeRole': (view, { payload: { role } }) =>
    view.update('users', view.userId, { roles: getOtherRoles(view, role) }),
};
