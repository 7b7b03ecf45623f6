import sharp from 'sharp';
import { PHOTO_LIMITS } from '#core';
import { Refusal } from '../http/errors.js';

// Its cache would hold on to pictures after their request has ended.
sharp.cache(false);

const FORM_LIMITS = { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 8, fieldSize: 32 * 1024 };
const LARGEST_FORM = FORM_LIMITS.fileSize + FORM_LIMITS.fields * FORM_LIMITS.fieldSize;

/** An upload that sends nothing for this long is cut, and its memory freed. */
const STALL_MS = 20_000;

/** JPEG, PNG and WebP. sharp would also parse SVG and others, which we never need to risk. */
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

const OTHER_FORMATS = [
  [/^%PDF/, 'pdfFile', 'This is a PDF. Open it, take a screenshot of the timetable and send that.'],
  [
    /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s,
    'heicFile',
    'This is a HEIC photo. Save it as JPEG, or send a screenshot of it.',
  ],
];

const tooLarge = (limit) => new Refusal(413, 'tooLarge', `The picture is over ${limit}.`);
const tooManyBytes = () => tooLarge(`${PHOTO_LIMITS.bytes / 2 ** 20} MB`);
const badForm = () =>
  new Refusal(400, 'badRequest', 'Send multipart form data with one file, named "image".');

export const notAnImage = () =>
  new Refusal(415, 'notAnImage', 'The file is not a whole JPEG, PNG or WebP picture.');

async function readFile(file, takeMemory) {
  const chunks = [];
  for await (const chunk of file) {
    takeMemory(chunk.length);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** The form's fields, with the picture as a Buffer in `image`. Nothing touches the disk. */
export async function readForm(request, takeMemory, stallMs = STALL_MS) {
  if (Number(request.headers['content-length']) > LARGEST_FORM) throw tooManyBytes();
  const form = {};
  request.socket.setTimeout(stallMs);
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      part.file?.once('limit', () => part.file.destroy(tooManyBytes()));
      if (part.file?.truncated) throw tooManyBytes();
      form[part.fieldname] = part.file ? await readFile(part.file, takeMemory) : part.value;
    }
  } catch (error) {
    // The rest is read and dropped, since a browser takes no answer until it has sent everything.
    request.raw.unpipe().resume();
    throw error instanceof Refusal ? error : badForm();
  }
  request.socket.setTimeout(0);
  if (!Buffer.isBuffer(form.image)) throw badForm();
  return form;
}

/** Reads only the header, so a small file that unpacks to a huge picture is refused at once. */
export async function checkImage(image) {
  const start = image.toString('latin1', 0, 12);
  const [, code, advice] = OTHER_FORMATS.find(([signature]) => signature.test(start)) ?? [];
  if (code) throw new Refusal(415, code, advice);
  if (!SIGNATURE.test(start)) throw notAnImage();
  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(notAnImage()));
  if (width * height > PHOTO_LIMITS.pixels) {
    throw tooLarge(`${PHOTO_LIMITS.pixels / 1e6} megapixels`);
  }
}
