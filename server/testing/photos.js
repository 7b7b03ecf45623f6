import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const plainPicture = (background = 'white', width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background } });

export const PICTURE = await plainPicture().jpeg().toBuffer();

/** One installed app. The function that it gives posts a picture and returns the parsed reply. */
export function photoSender(url, installId = randomUUID()) {
  return async function send({ image = PICTURE, key, headers, signal, ...fields } = {}) {
    const body = new FormData();
    body.append('image', new Blob([image], { type: 'image/jpeg' }), 'photo.jpg');
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    const response = await fetch(`${url}/import/photo`, {
      method: 'POST',
      headers: {
        ...(installId && { 'X-Install-Id': installId }),
        ...(key && { 'Idempotency-Key': key }),
        ...headers,
      },
      body,
      signal,
    });
    return { status: response.status, ...(await response.json()) };
  };
}

/** A reader whose rows come from `readRows`, with the `rest` of a reading beside them. */
export const readerThat = (readRows, concurrency = 1, rest = {}) => ({
  concurrency,
  read: async (...job) => ({ rows: await readRows(...job), ...rest }),
  close() {},
});

export const repeat = (count, action) => Promise.all(Array.from({ length: count }, () => action()));
