import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'session.v1';

/** Keeps `{userId, token}` in the keychain or keystore. */
export const sessionStorage = {
  read: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY)),
  write: (session) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(session)),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
