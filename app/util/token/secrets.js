import { CodedError } from '@weekly-timetable/core';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

const KEYS = { token: 'session-token', toEnd: 'session-tokens-to-end' };
// A background task may open the store while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// With the app in front the phone is unlocked, so what cannot be read is lost. Behind the lock screen
// it may only be out of reach, which must not sign the user out.
function unreadable() {
  if (AppState.currentState === 'active') return null;
  throw new CodedError('offline');
}

export const secret = (name) => ({
  read: () => SecureStore.getItemAsync(KEYS[name], OPTIONS).catch(unreadable),
  write: (text) => SecureStore.setItemAsync(KEYS[name], text, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEYS[name], OPTIONS),
});
