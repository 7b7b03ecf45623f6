import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

export async function takePickedBytes({ uri }) {
  const copy = new File(uri);
  const bytes = await copy.bytes();
  copy.delete();
  return bytes;
}

/** The file stays in the cache, because Android's share sheet returns before it has been read. */
export async function handOverText(name, text, type) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, type);
}

export async function handOverPicture(view) {
  const uri = await captureRef(view, { format: 'png' });
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
}
