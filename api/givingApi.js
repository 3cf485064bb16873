/**
 * @param {import('./schema').components['schemas']['CheckoutRequest']} request
 * @returns {Promise<import('./schema').components['schemas']['Checkout']>}
 */
export async function createCheckout(client, request) {
  const { data } = await client.post('/donations/checkout', request);
  return data;
}
