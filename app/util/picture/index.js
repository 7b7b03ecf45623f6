import { CodedError } from '@weekly-timetable/core';
import * as ImagePicker from 'expo-image-picker';
import { discardCopy, redraw } from './devicePictures';

export { discardOldCopies } from './devicePictures';

// A picture is `{ uri, width, height }`, with a `data:` address. It lives only in memory,
// and being drawn afresh it carries no location or other metadata, whatever format it came in.

/** Roomy, so that a tight crop still has legible letters. */
const FOR_CROPPING = { maxPixels: 12_000_000, maxShortSide: 2600, quality: 0.92 };
const FOR_READING = { maxPixels: 12_000_000, maxShortSide: 2000, quality: 0.9 };

const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

/** `kind` is any text that names the file's type, so that the message can say what to do. */
function unusable(kind = '') {
  const [, isPdf, isHeic] = /[./](?:(pdf)|(hei[cf]))\b/i.exec(kind) ?? [];
  return Promise.reject(new CodedError(isPdf ? 'pdfFile' : isHeic ? 'heicFile' : 'notAnImage'));
}

async function takeOver(result) {
  if (!result?.assets) return null;
  const [{ uri, mimeType, fileName }] = result.assets;
  return redraw(uri, FOR_CROPPING)
    .catch(() => unusable(`${mimeType} ${fileName}`))
    .finally(() => discardCopy(uri));
}

async function openCamera() {
  const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CodedError(canAskAgain ? 'cameraDenied' : 'cameraBlocked');
  // Up to Android 9 the picker goes on to ask for the storage permission by itself.
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS).catch(({ code }) =>
    Promise.reject(
      new CodedError(code === 'ERR_USER_REJECTED_PERMISSIONS' ? 'storageRefused' : 'noCamera'),
    ),
  );
}

// The system's photo picker needs no permission.
const openLibrary = () =>
  ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS).catch(({ message }) => unusable(message));

/** From the 'camera' or the 'library'. Resolves to null if the user backs out. */
export const getPicture = async (from) =>
  takeOver(await (from === 'camera' ? openCamera() : openLibrary()));

/** The picture that was being taken when Android ended the app to make room for the camera. */
export const getInterruptedPicture = async () =>
  takeOver(await ImagePicker.getPendingResultAsync());

export const cutPicture = ({ uri }, { crop, turns }) =>
  redraw(uri, { crop, turns, ...FOR_READING }).catch(() => unusable());
