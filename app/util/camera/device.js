import { File } from 'expo-file-system';
import { Linking } from 'react-native';

/** A phone has its QR decoder built in. */
export async function loadDecoder() {}

export const openCameraSettings = () => Linking.openSettings();

/** The picker hands over a copy, which would stay in the cache. */
export const discardPickedPicture = (uri) => new File(uri).delete();
