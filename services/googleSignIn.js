import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';

function createSignInError(code, cause) {
  return Object.assign(new Error(`Google sign-in failed: ${cause?.message}`, { cause }), { code });
}

/** Shows Google's account chooser. Resolves to an ID token, or to null if the user backs out. */
export async function requestGoogleIdToken() {
  const client = {
    clientId: Platform.select({
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    }),
    redirectUri: `${applicationId}:/oauthredirect`,
  };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
  });

  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw createSignInError('sign_in_failed', result.error);
  }
  if (result.type !== 'success') {
    return null;
  }

  // An installed app receives an authorization code, not an ID token.
  try {
    const { idToken } = await exchangeCodeAsync(
      { ...client, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
      discovery,
    );
    return idToken;
  } catch (cause) {
    // Only an OAuth error response has params. Anything else is a network failure.
    throw createSignInError(cause.params ? 'sign_in_failed' : 'offline', cause);
  }
}
