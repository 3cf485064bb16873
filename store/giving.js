import { createCheckout } from '../api/givingApi';

/** Syncs without ending the outbox's backoff, so that polling uses up no item's attempts. */
export const refreshDonations =
  () =>
  (dispatch, getState, { syncLoop }) =>
    syncLoop.requestCycle();

/**
 * Creates a pending card donation, or finds the one with the same clientId. Resolves to the route
 * params of CardPayment.
 *
 * @param {import('../api/schema').components['schemas']['CheckoutRequest']} request
 */
export const startCheckout =
  (request) =>
  async (dispatch, getState, { apiClient }) => {
    const checkout = await createCheckout(apiClient, request);
    dispatch(refreshDonations());
    return { request, checkout };
  };
