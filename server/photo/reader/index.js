import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { decode } from './decode.js';

const CORES_PER_WORKER = 2;
const MOST_WORKERS = 2;

/**
 * Reads timetable pictures in worker threads, which start on first use. Callers keep to
 * `concurrency` reads at once. A worker that fails or is aborted is ended and never used again.
 */
export function createOcrReader({ script = new URL('./worker.js', import.meta.url) } = {}) {
  const workers = new Set();
  const idle = new Set();

  function start() {
    const worker = new Worker(script, { execArgv: [] });
    const forget = () => [workers, idle].forEach((set) => set.delete(worker));
    workers.add(worker);
    return worker.on('error', forget).on('exit', () => {
      forget();
      worker.emit('error', new Error('The photo reader stopped'));
    });
  }

  async function read(image, { lang, signal } = {}) {
    const picture = await decode(image);
    signal?.throwIfAborted();
    const [worker = start()] = idle;
    idle.delete(worker);
    try {
      worker.ref();
      worker.postMessage({ picture, lang });
      const [rows] = await once(worker, 'message', { signal });
      worker.unref();
      idle.add(worker);
      return rows;
    } catch (error) {
      await worker.terminate();
      throw error;
    }
  }

  const affordable = Math.floor(availableParallelism() / CORES_PER_WORKER);
  return {
    concurrency: Math.max(1, Math.min(MOST_WORKERS, affordable)),
    read,
    close: async () => void (await Promise.all([...workers].map((worker) => worker.terminate()))),
  };
}
