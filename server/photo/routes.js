import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { photoReadLimit } from '#core';
import { Refusal, checked } from '../http/errors.js';
import { verifyReceipt } from '../purchase/verifyReceipt.js';
import { checkQuota, retryTicket, spendRead } from './quota.js';
import { createReadQueue } from './readQueue.js';
import { checkImage, readForm } from './upload.js';

/** Enough for a whole class behind one school address. */
const rateLimit = { max: 60, timeWindow: '1 minute' };

const READERS = {
  ocr: async () => (await import('./reader/index.js')).createOcrReader(),
  sample: async () => (await import('./sampleReader.js')).createSampleReader(),
};

const uuid = z.guid('must be a uuid').toLowerCase();
const HEADERS = z.object({
  'x-install-id': uuid,
  'idempotency-key': uuid.default(() => randomUUID()),
});
const FIELDS = z.object({
  // Only a hint, so "ko-KR" counts as Korean and a language that we do not read as no hint.
  lang: z
    .preprocess((tag) => String(tag).toLowerCase().split(/[-_]/)[0], z.enum(['en', 'ko', 'ja']))
    .catch(undefined),
  receipt: z.string().optional(),
});

function whileConnected(reply) {
  const connection = new AbortController();
  const gone = new Refusal(499, 'cancelled', 'The caller hung up.');
  reply.raw.once('close', () => connection.abort(gone));
  return connection.signal;
}

export default async function photoRoutes(server, { photoReader, photoTimeoutMs }) {
  const { db, settings, log } = server;

  // The OCR models take much memory, so they are loaded for the first picture and not before.
  let queue;
  async function openQueue() {
    const reader = photoReader ?? (await READERS[settings.photoReader]());
    return createReadQueue(reader, { log, timeoutMs: photoTimeoutMs });
  }
  server.addHook('onClose', async () => (await queue)?.close());

  await server.register(multipart);

  server.post('/import/photo', { config: { rateLimit } }, async (request, reply) => {
    const signal = whileConnected(reply);
    const headers = checked(HEADERS, request.headers);
    const { image, ...fields } = await readForm(request);
    const { lang, receipt } = checked(FIELDS, fields);
    await checkImage(image);

    const claim = {
      owner: `install:${headers['x-install-id']}`,
      limit: photoReadLimit(verifyReceipt(receipt, settings).purchased),
      ticket: retryTicket(headers['idempotency-key'], image),
    };
    await checkQuota(db, claim);

    queue ??= openQueue();
    const rows = await (await queue).read({ image, lang, signal });
    if (rows.length === 0) {
      throw new Refusal(422, 'noTimetable', 'No timetable was found in the picture.');
    }
    signal.throwIfAborted();
    return { rows, used: await spendRead(db, claim), limit: claim.limit };
  });
}
