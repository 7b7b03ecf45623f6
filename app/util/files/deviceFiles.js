import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

export const readPickedFile = ({ uri }) => new File(uri).bytes();

/** The picker hands over a copy, which would stay in the cache. */
export function discardPickedFile({ uri }) {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}

async function openShareSheet(uri, type) {
  try {
    await shareAsync(uri, type);
  } catch (error) {
    // Android's answer to a second tap, while the sheet opens for the first.
    if (error.code !== 'ERR_SHARING_IN_PROGRESS') throw error;
  }
}

/** The file stays in the cache, because Android's share sheet returns before it has been read. */
export async function handOverText(name, text, type) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await openShareSheet(file.uri, type);
}

export async function handOverPicture(view) {
  const uri = await captureRef(view, { format: 'png' });
  await openShareSheet(uri, { mimeType: 'image/png', UTI: 'public.png' });
}
