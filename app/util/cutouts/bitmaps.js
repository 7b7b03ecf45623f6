import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { discardCopy } from '../picture/devicePictures';

export const openBitmap = (uri) => ImageManipulator.manipulate(uri).renderAsync();

export async function cutBitmap(bitmap, { source, size }) {
  const part = await ImageManipulator.manipulate(bitmap).crop(source).resize(size).renderAsync();
  const { uri, base64 } = await part.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.85,
    base64: true,
  });
  discardCopy(uri);
  return `data:image/jpeg;base64,${base64}`;
}
