import pLimit from 'p-limit';
import { Refusal, busy } from '../http/errors.js';
import { notAnImage } from './upload.js';

/** Generous, because a new worker also loads the models, and a timeout unloads them. */
const READ_TIMEOUT_MS = 60_000;
/** Two classes. The last waits some minutes. */
export const MOST_WAITING = 60;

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
  const inTurn = pLimit(reader.concurrency);
  /** The jobs that have not started, in order, by a token that is all that `inTurn` holds on to. */
  const waiting = new Map();

  function start(token) {
    const job = waiting.get(token);
    return waiting.delete(token) && readInTime(job);
  }

  return {
    /** A job whose `signal` aborts gives up its place at once. */
    async read(job) {
      job.signal.throwIfAborted();
      if (waiting.size >= MOST_WAITING) throw busy();
      const token = Symbol();
      waiting.set(token, job);
      return new Promise((resolve, reject) => {
        job.signal.addEventListener(
          'abort',
          () => waiting.delete(token) && reject(job.signal.reason),
        );
        inTurn(start, token).then(resolve, reject);
      });
    },

    /** How many pictures must be read before the job with `key` starts; 0 if it is not waiting. */
    aheadOf: (key) => [...waiting.values()].findIndex((job) => job.key === key) + 1,
  };
}
