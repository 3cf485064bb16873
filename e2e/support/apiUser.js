import { randomUUID } from 'node:crypto';

import { create } from 'axios';

/** Signs a test login in through the API, to arrange what a test does not do on screen. */
export async function signInThroughApi(server, login) {
  const client = create({ baseURL: server.url, proxy: false });
  const { token, user } = (await client.post('/auth/google', { idToken: login })).data;
  client.defaults.headers.Authorization = `Bearer ${token}`;

  /** Resolves to the op's record. */
  async function sendOp(op, payload) {
    const { status, data } = await client.post(
      '/ops',
      { clientId: randomUUID(), op, payload },
      { validateStatus: null },
    );
    if (status !== 200) {
      throw new Error(`op ${op} failed with status ${status}: ${data.message}`);
    }
    return data.record;
  }

  return { id: user.id, token, client, sendOp };
}

/** Creates an account with a complete profile and no records. */
export async function createUser(server, login, role, profile) {
  const user = await signInThroughApi(server, login);
  await user.sendOp('user.update', {
    displayName: login,
    country: 'US',
    currency: 'USD',
    ...profile,
  });
  await user.sendOp('user.addRole', { role });
  return user;
}
