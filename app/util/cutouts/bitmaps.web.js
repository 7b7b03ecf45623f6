export const openBitmap = async (uri) => createImageBitmap(await (await fetch(uri)).blob());

export async function cutBitmap(bitmap, { source, size }) {
  const { originX, originY, width, height } = source;
  const part = await createImageBitmap(bitmap, originX, originY, width, height, {
    resizeWidth: size.width,
    resizeHeight: size.height,
    resizeQuality: 'medium',
  });
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d', { willReadFrequently: true }).drawImage(part, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.85);
}
