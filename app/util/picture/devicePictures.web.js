import { planCut, turnSize } from '@weekly-timetable/core';

export const discardCopy = (uri) => URL.revokeObjectURL(uri);

/** A browser's picker copies nothing. */
export function discardOldCopies() {}

export const asFormFile = async ({ uri }) => (await fetch(uri)).blob();

// Not expo-image-manipulator, which in a browser resamples in JavaScript and blackens transparency.
export async function redraw(uri, { quality, turns = 0, ...edits }) {
  const original = Object.assign(new Image(), { src: uri });
  await original.decode();
  const { source, size } = planCut(original, { turns, ...edits });
  const { width, height } = turnSize(size, turns);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });

  const context = canvas.getContext('2d');
  Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  context.fillRect(0, 0, width, height);
  context.translate(width / 2, height / 2);
  context.rotate((turns * Math.PI) / 2);
  const from = [source.originX, source.originY, source.width, source.height];
  context.drawImage(original, ...from, -size.width / 2, -size.height / 2, size.width, size.height);
  return { uri: canvas.toDataURL('image/jpeg', quality), width, height };
}
