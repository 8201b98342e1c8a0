import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const TOKEN_KEY = 'session_token';
// Background tasks read the token while the phone is locked. It is never restored to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSession() {
  return {
    getToken: () => getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
    setToken: (token) => setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
    clearToken: () => deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  };
}
