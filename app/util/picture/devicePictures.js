import { planCut } from '@weekly-timetable/core';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Larger than this, a PNG is a photograph, which has no clear parts and is far smaller as a JPEG.
const DRAWING_BYTES = 3 * 1024 * 1024;
const COPY_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

export const discardCopy = (uri) => new File(uri).delete();

/** The copies that pickers made for an app that was killed before it could discard them. */
export function discardOldCopies() {
  for (const name of COPY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** A PNG drawing stays one: as a JPEG its clear ground would turn black, under black letters. */
export function formatFor(uri) {
  const isDrawing = uri.startsWith('data:')
    ? uri.startsWith('data:image/png')
    : /\.png$/i.test(uri) && new File(uri).size < DRAWING_BYTES;
  return isDrawing ? SaveFormat.PNG : SaveFormat.JPEG;
}

/** React Native uploads from any address that it can open, `data:` included. */
export const asFormFile = ({ uri }) => ({ uri, name: 'photo', type: `image/${formatFor(uri)}` });

/** A bitmap as `{ uri, width, height }` with a `data:` address, leaving no file. */
export async function encode(bitmap, format, compress) {
  const { uri, base64, width, height } = await bitmap.saveAsync({ format, compress, base64: true });
  discardCopy(uri);
  return { uri: `data:image/${format};base64,${base64}`, width, height };
}

export async function redraw(uri, { quality, turns = 0, ...edits }) {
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
    return await encode(edited, formatFor(uri), quality);
  } finally {
    held.forEach((object) => object.release());
  }
}
