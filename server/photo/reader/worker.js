import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { readPicture } from './readPicture.js';

for await (const [{ picture, lang }] of on(parentPort, 'message')) {
  parentPort.postMessage(await readPicture(picture, lang));
}
