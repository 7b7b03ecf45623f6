import fastq from 'fastq';
import { Refusal } from '../http/errors.js';
import { notAnImage } from './upload.js';

/** Generous, because a new worker also loads the models, and a timeout unloads them. */
const READ_TIMEOUT_MS = 60_000;
const WAITING_PER_READER = 8;

/** Its message might quote the picture's text, so only where it was thrown is logged. */
const withoutMessage = ({ name, stack = '' }) => ({
  name,
  stack: stack.match(/^ +at .*/gm)?.join('\n'),
});

/** Lines pictures up for the reader, and turns each way that a read fails into a refusal. */
export function createReadQueue(reader, { log, timeoutMs = READ_TIMEOUT_MS }) {
  async function readInTime({ image, lang, signal }) {
    const timeout = AbortSignal.timeout(timeoutMs);
    try {
      signal.throwIfAborted();
      return await reader.read(image, { lang, signal: AbortSignal.any([signal, timeout]) });
    } catch (error) {
      if (signal.aborted) throw signal.reason;
      if (timeout.aborted) throw new Refusal(504, 'timeout', 'Reading the picture took too long.');
      if (error.code === 'notAnImage') throw notAnImage();
      log.error({ err: withoutMessage(error) }, 'photo reader failed');
      throw new Refusal(500, 'readFailed', 'The picture could not be read.');
    }
  }
  const queue = fastq.promise(readInTime, reader.concurrency);

  return {
    async read(job) {
      if (queue.length() >= WAITING_PER_READER * reader.concurrency) {
        throw new Refusal(503, 'busy', 'Too many pictures are waiting. Try again in a minute.');
      }
      return queue.push(job);
    },
  };
}
