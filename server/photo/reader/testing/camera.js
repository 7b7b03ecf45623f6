import sharp from 'sharp';
import { cv, transform } from '../picture/cv.js';

const DESK = [96, 78, 60, 255];

/**
 * Makes a picture look photographed: in perspective, half in shadow, grainy and a little blurred.
 * One in three is of a monitor, with its bands of light and dark.
 */
export async function photograph(image, random) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const size = [Math.round(width * 1.25), Math.round(height * 1.25)];
  const corners = [0, 0, width, 0, width, height, 0, height];
  const moved = corners.map(
    (at, i) => at + (i % 2 ? height : width) * random.between(0.075, 0.175),
  );
  const photo = transform({ data, width, height }, (source, target, keep) => {
    const quads = [corners, moved].map((quad) => keep(cv.matFromArray(4, 1, cv.CV_32FC2, quad)));
    const matrix = keep(cv.getPerspectiveTransform(...quads));
    cv.warpPerspective(
      source,
      target,
      matrix,
      new cv.Size(...size),
      cv.INTER_LINEAR,
      cv.BORDER_CONSTANT,
      DESK,
    );
  });

  const [edge, depth] = [random.between(0.2, 0.8), random.between(0.1, 0.4)];
  const grain = Array.from({ length: 4999 }, () => random.between(-7, 7));
  const moire = random.pick([0, 0, 0.05]);
  const lit = Uint8ClampedArray.from(photo.data, (value, index) => {
    const pixel = Math.floor(index / 3);
    const along = (pixel % size[0]) / size[0] + (pixel / size[0] / size[1] - 0.5) * 0.4;
    const shade = depth / (1 + Math.exp((edge - along) * 40));
    return (
      value * (0.9 - shade + moire * Math.sin(along * 400)) +
      grain[(pixel * (pixel % 251)) % grain.length]
    );
  });
  return sharp(lit, { raw: { width: size[0], height: size[1], channels: 3 } })
    .blur(random.between(0.5, 1))
    .rotate(random.pick([0, 0, 0, 90, 270]))
    .jpeg({ quality: random.whole(60, 85) })
    .toBuffer();
}
