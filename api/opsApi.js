/**
 * @param {import('./schema').components['schemas']['OpRequest']} request
 * @returns {Promise<import('./schema').components['schemas']['OpResult']>}
 */
export async function sendOp(client, { clientId, op, payload }) {
  const { data } = await client.post('/ops', { clientId, op, payload });
  if (data?.record === undefined) {
    throw new Error(`response to op ${op} has no record property`);
  }
  return data;
}
