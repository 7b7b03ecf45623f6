import { planCut } from '@weekly-timetable/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const discardCopy = (uri) => new File(uri).delete();

/** React Native uploads from any address that it can open, `data:` included. */
export const asFormFile = ({ uri }) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });

export async function renderJpeg(uri, { quality, turns = 0, ...edits }) {
  const context = ImageManipulator.manipulate(uri);
  // Each bitmap is tens of megabytes, too much to leave to the garbage collector.
  const held = [context];
  try {
    // Only the decoded picture knows its upright size.
    const original = await context.renderAsync();
    held.push(original);
    const { source, size } = planCut(original, { turns, ...edits });
    const edited = await context
      .crop(source)
      .resize(size)
      .rotate(turns * 90)
      .renderAsync();
    held.push(edited);
    const saved = await edited.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    discardCopy(saved.uri);
    return {
      uri: `data:image/jpeg;base64,${saved.base64}`,
      width: saved.width,
      height: saved.height,
    };
  } finally {
    held.forEach((object) => object.release());
  }
}
