import { CodedError } from '@weekly-timetable/core';
import { scanFromURLAsync, useCameraPermissions } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useState } from 'react';
import { loaded } from '../loaded';
import { onForeground } from '../onForeground';
import { discardPickedPicture, loadDecoder } from './device';

export { openCameraSettings } from './device';

// Expo makes this code from the name of expo-camera's MLKitUnavailableException.
const NO_PLAY_STORE = 'ERR_M_LKIT_UNAVAILABLE';

/** On Android `data` is a version for display, which may leave something out. */
export const textOfCode = ({ raw, data }) => raw ?? data;

function accessOf(permission, decoder) {
  if (!permission) return 'checking';
  if (permission.granted) return decoder;
  if (permission.status === 'undetermined') return 'unasked';
  return permission.canAskAgain ? 'denied' : 'blocked';
}

/** `access` is checking, unasked, denied, blocked (only Settings can help), broken or ready. */
export function useCameraAccess() {
  const [permission, ask, refresh] = useCameraPermissions();
  const [decoder, setDecoder] = useState('checking');
  useEffect(() => onForeground(refresh), [refresh]);
  useEffect(() => {
    loadDecoder().then(
      () => setDecoder('ready'),
      () => setDecoder('broken'),
    );
  }, []);
  return { access: accessOf(permission, decoder), ask };
}

/** The text of each QR code in a picture that the user picks, or null if they cancel. */
export async function pickAndReadCodes() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (canceled) return null;
  const [{ uri }] = assets;
  try {
    await loaded(loadDecoder());
    return (await scanFromURLAsync(uri, ['qr'])).map(textOfCode);
  } catch (error) {
    if (error instanceof CodedError) throw error;
    throw new CodedError(error.code === NO_PLAY_STORE ? 'needsPlayStore' : 'unreadablePicture');
  } finally {
    discardPickedPicture(uri);
  }
}
