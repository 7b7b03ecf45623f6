import sharp from 'sharp';
import { CodedError } from '#core';

const MOST_PIXELS = 50_000_000;
// Small pictures are enlarged, so that one set of pixel thresholds fits every picture.
const LONG_SIDE = { least: 1300, most: 2000 };

/** Gives `{ data, width, height }`: upright RGB pixels, at the size that the reader works at. */
export async function decode(image) {
  try {
    const source = sharp(image, { autoOrient: true, limitInputPixels: MOST_PIXELS });
    const { width, height } = await source.metadata();
    const side = Math.min(LONG_SIDE.most, Math.max(LONG_SIDE.least, width, height));
    const { data, info } = await source
      .resize(side, side, { fit: 'inside' })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch {
    throw new CodedError('notAnImage');
  }
}
