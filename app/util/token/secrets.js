import * as SecureStore from 'expo-secure-store';

const KEYS = { token: 'session-token', toEnd: 'session-tokens-to-end' };
// A background task may open the store while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secret = (name) => ({
  /** What cannot be decrypted, as after an Android restore, counts as nothing. */
  read: () => SecureStore.getItemAsync(KEYS[name], OPTIONS).catch(() => null),
  write: (text) => SecureStore.setItemAsync(KEYS[name], text, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEYS[name], OPTIONS),
});
