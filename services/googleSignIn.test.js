import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { requestGoogleIdToken } from './googleSignIn';

jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  AuthRequest: jest.fn(),
  exchangeCodeAsync: jest.fn(),
}));

const SUCCESS_RESULT = { type: 'success', params: { code: 'authorization-code' } };

function mockPromptResult(result) {
  AuthRequest.mockReturnValue({ codeVerifier: 'verifier', promptAsync: async () => result });
}

test('exchanges the code and its PKCE verifier for an ID token', async () => {
  mockPromptResult(SUCCESS_RESULT);
  exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });

  await expect(requestGoogleIdToken()).resolves.toBe('id-token');
  expect(exchangeCodeAsync.mock.lastCall[0]).toMatchObject({
    code: 'authorization-code',
    extraParams: { code_verifier: 'verifier' },
  });
});

test('always asks for the account chooser', async () => {
  mockPromptResult({ type: 'dismiss' });

  await requestGoogleIdToken();

  expect(AuthRequest.mock.lastCall[0].prompt).toBe('select_account');
});

test.each([{ type: 'cancel' }, { type: 'error', params: { error: 'access_denied' } }])(
  'resolves to null for the result %j',
  async (result) => {
    mockPromptResult(result);

    await expect(requestGoogleIdToken()).resolves.toBeNull();
  },
);

test('reports an OAuth error as sign_in_failed', async () => {
  mockPromptResult({ type: 'error', params: { error: 'invalid_request' } });

  await expect(requestGoogleIdToken()).rejects.toMatchObject({ code: 'sign_in_failed' });
});

test('reports a network failure of the exchange as offline', async () => {
  mockPromptResult(SUCCESS_RESULT);
  exchangeCodeAsync.mockRejectedValue(new TypeError('Network request failed'));

  await expect(requestGoogleIdToken()).rejects.toMatchObject({ code: 'offline' });
});
