import { asFormFile } from '../picture/devicePictures';
import { http } from './client';

/** Time to upload on a slow line, wait in the server's queue and be read. */
const TIMEOUT_MS = 120_000;

/** Resolves to the reader's reply. Sending again with the same `key` is not counted again. */
export async function postPhoto({ photo, key, installId, lang, receipt, headers, signal }) {
  const form = new FormData();
  form.append('lang', lang);
  if (receipt) form.append('receipt', receipt);
  form.append('image', await asFormFile(photo));
  return http.post('/import/photo', form, {
    headers: {
      ...headers,
      'X-Install-Id': installId,
      'Idempotency-Key': key,
    },
    timeout: TIMEOUT_MS,
    signal,
  });
}
