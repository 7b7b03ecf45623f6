import sharp from 'sharp';
import { CodedError } from '#core';

const MOST_PIXELS = 50_000_000;
// Small pictures are enlarged, so that one set of pixel thresholds fits every picture.
const LONG_SIDE = { least: 1300, most: 2000 };
// A scrolled screenshot keeps a legible width, however long that makes it.
const LONG_PICTURE = { shortSide: 800, pixels: 9_000_000, longSide: 16_000 };

function longSideFor(width, height) {
  const [long, aspect] = [Math.max(width, height), Math.max(width / height, height / width)];
  const legible = Math.min(
    LONG_PICTURE.shortSide * aspect,
    Math.sqrt(LONG_PICTURE.pixels * aspect),
    LONG_PICTURE.longSide,
  );
  return Math.round(Math.max(LONG_SIDE.least, Math.min(long, Math.max(LONG_SIDE.most, legible))));
}

/** Gives `{ data, width, height }`: upright RGB pixels, at the size that the reader works at. */
export async function decode(image) {
  try {
    const source = sharp(image, { autoOrient: true, limitInputPixels: MOST_PIXELS });
    const { width, height } = await source.metadata();
    const side = longSideFor(width, height);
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
