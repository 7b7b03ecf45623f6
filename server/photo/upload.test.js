import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PHOTO_LIMITS } from '#core';
import { PICTURE, photoSender, plainPicture } from '../testing/photos.js';
import { startTestServer } from '../testing/startTestServer.js';

const FORM = 'multipart/form-data; boundary=edge';
const FILE_PART = '--edge\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\n';

const paddedTo = (bytes) => Buffer.concat([PICTURE], bytes);
const formHeaders = (type = FORM) => ({ 'X-Install-Id': randomUUID(), 'Content-Type': type });

test('takes JPEG, PNG and WebP, up to exactly the size limit', async (t) => {
  const send = photoSender((await startTestServer(t)).url);
  const images = [plainPicture().png().toBuffer(), plainPicture().webp().toBuffer()];
  for (const image of [...(await Promise.all(images)), paddedTo(PHOTO_LIMITS.bytes)]) {
    assert.equal((await send({ image })).status, 200);
  }
});

test('refuses what is too large or no picture, and counts none of it', async (t) => {
  const send = photoSender((await startTestServer(t)).url);
  const hugeHeader = Buffer.from(PICTURE);
  const frame = hugeHeader.indexOf(Buffer.from([0xff, 0xc0]));
  for (const side of [5, 7]) hugeHeader.writeUInt16BE(7072, frame + side);
  const cases = [
    [paddedTo(PHOTO_LIMITS.bytes + 1), 413, /15 MB/],
    [paddedTo(PHOTO_LIMITS.bytes * 2), 413, /15 MB/],
    [hugeHeader, 413, /50 megapixels/],
    ['%PDF-1.7', 415, /PDF.*screenshot/],
    ['\0\0\0\x18ftypheic', 415, /HEIC.*JPEG/],
    ['', 415, /not a whole/],
    ['Monday: Maths', 415, /not a whole/],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 415, /not a whole/],
    [await plainPicture().gif().toBuffer(), 415, /not a whole/],
    [PICTURE.subarray(0, 40), 415, /not a whole/],
  ];
  for (const [image, status, message] of cases) {
    const reply = await send({ image });
    assert.equal(reply.status, status);
    assert.match(reply.message, message);
  }
  assert.equal((await send()).used, 1);
});

test('an upload of unknown length is refused at the limit, without waiting for its end', async (t) => {
  const { url } = await startTestServer(t);
  const upload = request(`${url}/import/photo`, { method: 'POST', headers: formHeaders() });
  upload.write(FILE_PART);
  upload.write(paddedTo(PHOTO_LIMITS.bytes + 1024));
  const [response] = await once(upload, 'response');
  upload.destroy();
  assert.equal(response.statusCode, 413);
});

test('a request of the wrong shape is a 400 that says what is wrong', async (t) => {
  const { url } = await startTestServer(t);
  const bodies = [
    ['{}', 'application/json'],
    ['--edge--\r\n'],
    [`${FILE_PART}cut short`],
    [`${FILE_PART}one\r\n${FILE_PART}two\r\n--edge--\r\n`],
    ['x', 'multipart/form-data'],
  ];
  for (const [body, type] of bodies) {
    const response = await fetch(`${url}/import/photo`, {
      method: 'POST',
      headers: formHeaders(type),
      body,
    });
    assert.equal(response.status, 400, body);
    assert.match((await response.json()).message, /one file, named "image"/);
  }
  assert.match((await photoSender(url, 'me')()).message, /x-install-id: must be a uuid/);
  assert.match((await photoSender(url)({ key: '1' })).message, /idempotency-key/);
});
