import { asFormFile } from '../picture/devicePictures';
import { http } from './client';

/** Time to upload on a slow line, wait behind two classes in the server's queue and be read. */
const TIMEOUT_MS = 360_000;
const ASK_EVERY_MS = 3000;
const MOST_TRIES = 12;

/** Ends early if `signal` aborts, and the request that follows then fails as cancelled. */
const pause = (ms, signal) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    signal?.addEventListener('abort', () => resolve(clearTimeout(timer)));
  });

/**
 * Resolves to the reader's reply. Sending again with the same `key` is not counted again.
 * `onWait(ahead)` hears how many pictures the server must read first, or Infinity while it is full.
 */
export async function postPhoto({ photo, key, installId, lang, receipt, headers, signal, onWait }) {
  const form = new FormData();
  form.append('lang', lang);
  if (receipt) form.append('receipt', receipt);
  form.append('image', await asFormFile(photo));
  const keyed = { 'Idempotency-Key': key };

  async function post() {
    let isOpen = true;
    const askForPlace = () =>
      http.get('/import/photo/queue', { headers: keyed }).then(
        ({ ahead }) => isOpen && onWait?.(ahead),
        () => {},
      );
    const timer = setInterval(askForPlace, ASK_EVERY_MS);
    try {
      return await http.post('/import/photo', form, {
        headers: { ...headers, ...keyed, 'X-Install-Id': installId },
        timeout: TIMEOUT_MS,
        signal,
      });
    } finally {
      isOpen = false;
      clearInterval(timer);
    }
  }

  for (let tries = 1; ; tries++) {
    try {
      return await post();
    } catch (error) {
      if (!error.retryAfter || tries === MOST_TRIES) throw error;
      onWait?.(Infinity);
      await pause(error.retryAfter * 1000, signal);
    }
  }
}
