import * as Brightness from 'expo-brightness';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

// Changes run in turn, so that a quick close cannot take full brightness for the user's own.
let queue = Promise.resolve();
let usersLevel = null;

async function brighten() {
  usersLevel ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restore() {
  if (usersLevel === null) return;
  // Android overrides only the app's window, and setting the old level would leave it overridden.
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(usersLevel);
  usersLevel = null;
}

function setBright(isBright) {
  // A code still scans at the usual brightness, so a failure is not worth a message.
  queue = queue.then(isBright ? brighten : restore).catch(() => {});
}

/** Full brightness while mounted and in front. iOS would otherwise keep it in other apps too. */
export function useFullBrightness() {
  useEffect(() => {
    setBright(true);
    const following = AppState.addEventListener('change', (state) => setBright(state === 'active'));
    return () => {
      following.remove();
      setBright(false);
    };
  }, []);
}
