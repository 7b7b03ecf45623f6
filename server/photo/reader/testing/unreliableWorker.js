// Stands in for the OCR worker: `lang` tells it how to fail, and otherwise it names its thread.
import { parentPort, threadId } from 'node:worker_threads';

parentPort.on('message', ({ lang }) => {
  if (lang === 'throw') throw new Error('Out of memory');
  if (lang === 'exit') process.exit(1);
  while (lang === 'hang');
  parentPort.postMessage([threadId]);
});
