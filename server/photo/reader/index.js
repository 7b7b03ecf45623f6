import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { decode } from './decode.js';

const CORES_PER_WORKER = 2;
const MOST_WORKERS = 2;
const FORK_OPTIONS = {
  execArgv: [],
  // Left alone, glibc keeps the freed pixels of earlier pictures.
  env: { MALLOC_MMAP_THRESHOLD_: '4000000', MALLOC_TRIM_THRESHOLD_: '8000000', ...process.env },
  // A worker's own output might quote the picture's text.
  stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  serialization: 'advanced',
};

/**
 * Reads timetable pictures in workers, which start on first use or on `warmUp`. Callers keep to
 * `concurrency` reads at once. A worker that fails or is aborted is ended and never used again.
 * Workers are processes, because ending a thread inside ONNX Runtime would abort the whole server.
 */
export function createOcrReader({ script = new URL('./worker.js', import.meta.url) } = {}) {
  const workers = new Set();
  const idle = new Set();

  function end(worker) {
    [workers, idle].forEach((set) => set.delete(worker));
    worker.kill('SIGKILL');
  }

  function start() {
    const worker = fork(script, FORK_OPTIONS);
    workers.add(worker);
    return worker
      .on('error', () => end(worker))
      .on('message', ({ error }) => error && worker.emit('error', error))
      .on('exit', () => worker.emit('error', new Error('The photo reader stopped')));
  }

  async function read(image, { lang, signal } = {}) {
    const picture = await decode(image);
    signal?.throwIfAborted();
    const [worker = start()] = idle;
    idle.delete(worker);
    try {
      worker.send({ picture, lang });
      const [{ reading }] = await once(worker, 'message', { signal });
      idle.add(worker);
      return reading;
    } catch (error) {
      end(worker);
      throw error;
    }
  }

  const affordable = Math.floor(availableParallelism() / CORES_PER_WORKER);
  return {
    concurrency: Math.max(1, Math.min(MOST_WORKERS, affordable)),
    read,
    warmUp: () => void idle.add(start()),
    close: async () => workers.forEach(end),
  };
}
