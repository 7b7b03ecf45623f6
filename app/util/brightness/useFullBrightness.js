import * as Brightness from 'expo-brightness';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

// Changes run in turn, so that a quick close cannot take full brightness for the user's own.
const inTurn = pLimit(1);
let usersLevel = null;

// Android overrides only the app's window, so there is no level to remember. Reading one throws
// where automatic brightness is on and has never been adjusted.
const IS_ANDROID = Platform.OS === 'android';

async function brighten() {
  if (!IS_ANDROID) usersLevel ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restore() {
  if (IS_ANDROID) await Brightness.restoreSystemBrightnessAsync();
  else if (usersLevel !== null) await Brightness.setBrightnessAsync(usersLevel);
  usersLevel = null;
}

function setBright(isBright) {
  // A code still scans at the usual brightness, so a failure is not worth a message.
  inTurn(isBright ? brighten : restore).catch(() => {});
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
