import loading from '@techstark/opencv-js';

export const cv = await loading;

/** Runs `work(keep)` and frees every matrix given to `keep`, which no garbage collector would. */
export function withMats(work) {
  const mats = [];
  try {
    return work((mat = new cv.Mat()) => (mats.push(mat), mat));
  } finally {
    for (const mat of mats) mat.delete();
  }
}

/** An image is `{ data, width, height }`, with one or three bytes a pixel. */
export function toMat({ data, width, height }) {
  const mat = new cv.Mat(height, width, data.length > width * height ? cv.CV_8UC3 : cv.CV_8UC1);
  mat.data.set(data);
  return mat;
}

const fromMat = (mat) => ({ data: mat.data.slice(), width: mat.cols, height: mat.rows });

/** Gives the image that `operation(source, target, keep)` writes. */
export const transform = (image, operation) =>
  withMats((keep) => {
    const target = keep();
    operation(keep(toMat(image)), target, keep);
    return fromMat(target);
  });

export const resize = (image, width, height) =>
  transform(image, (source, target) => {
    const method = height < image.height ? cv.INTER_AREA : cv.INTER_CUBIC;
    cv.resize(source, target, new cv.Size(width, height), 0, 0, method);
  });

export const crop = (image, { x0 = 0, y0 = 0, x1 = image.width, y1 = image.height }) => {
  const channels = image.data.length / (image.width * image.height);
  const rowLength = (x1 - x0) * channels;
  const data = new Uint8Array(rowLength * (y1 - y0));
  for (let y = y0; y < y1; y++) {
    const start = (y * image.width + x0) * channels;
    data.set(image.data.subarray(start, start + rowLength), (y - y0) * rowLength);
  }
  return { data, width: x1 - x0, height: y1 - y0 };
};

export const blank = (width, height) => ({ data: new Uint8Array(width * height), width, height });

/** Writes one grey image over a part of another. */
export function paste({ data, width, height }, target, x0, y0) {
  for (let y = 0; y < height; y++)
    target.data.set(data.subarray(y * width, (y + 1) * width), (y0 + y) * target.width + x0);
}

/** Turns an image clockwise by one, two or three quarters. */
export const turn = (image, quarters) =>
  transform(image, (source, target) => cv.rotate(source, target, quarters - 1));

/** The box and pixel count of each connected patch of a black-and-white image. */
export const patches = (mask) =>
  withMats((keep) => {
    const stats = keep();
    const count = cv.connectedComponentsWithStats(keep(toMat(mask)), keep(), stats, keep());
    return Array.from({ length: count - 1 }, (_, index) => {
      const [x, y, width, height, area] = stats.data32S.subarray((index + 1) * 5);
      return { x0: x, y0: y, x1: x + width, y1: y + height, area };
    });
  });
