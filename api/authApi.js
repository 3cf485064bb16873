/** @returns {Promise<import('./schema').components['schemas']['Session']>} */
export async function createSession(client, idToken) {
  const response = await client.post('/auth/google', { idToken });
  return response.data;
}

export async function deleteCurrentUser(client) {
  await client.delete('/me');
}
