import { ImageManipulator } from 'expo-image-manipulator';
import { encode, formatFor } from '../picture/devicePictures';

export const openBitmap = async (uri) => ({
  whole: await ImageManipulator.manipulate(uri).renderAsync(),
  format: formatFor(uri),
});

export async function cutBitmap({ whole, format }, { source, size }) {
  const part = await ImageManipulator.manipulate(whole).crop(source).resize(size).renderAsync();
  return (await encode(part, format, 0.85)).uri;
}
