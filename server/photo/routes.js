import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { photoReadLimit } from '#core';
import { signedIn } from '../accounts/sessions.js';
import { Refusal, checked } from '../http/errors.js';
import { PER_ADDRESS } from '../http/guesses.js';
import { verifyReceipt } from '../purchase/verifyReceipt.js';
import { createMemoryBudget } from './memoryBudget.js';
import { accountOwner, installIdOf, installOwner, mergeReads, uuid } from './owners.js';
import { checkQuota, retryTicket, spendRead, spendUncountedRead } from './quota.js';
import { createReadQueue } from './readQueue.js';
import { checkImage, readForm } from './upload.js';

const READERS = {
  ocr: async () => (await import('./reader/index.js')).createOcrReader(),
  sample: async () => (await import('./sampleReader.js')).createSampleReader(),
};

const HEADERS = z.object({
  'idempotency-key': uuid.default(() => randomUUID()),
});
const keyOf = (request) => checked(HEADERS, request.headers)['idempotency-key'];
const FIELDS = z.object({
  // Only a hint, so "ko-KR" counts as Korean and a language that we do not read as no hint.
  lang: z
    .preprocess((tag) => String(tag).toLowerCase().split(/[-_]/)[0], z.enum(['en', 'ko', 'ja']))
    .catch(undefined),
  receipt: z.string().optional(),
});

/** Whose reads a request spends: the account's if it carries a token, or else the install's. */
async function payerOf(request) {
  const installId = installIdOf(request);
  const install = installId && installOwner(installId);
  if (!request.headers.authorization) {
    if (install) return { owner: install };
    throw new Refusal(400, 'badRequest', 'x-install-id: send it, or a bearer token');
  }
  await signedIn(request);
  await mergeReads(request.server.db, request.session.uid, installId);
  return { owner: accountOwner(request.session.uid), install };
}

function whileConnected(reply) {
  const connection = new AbortController();
  const gone = new Refusal(499, 'cancelled', 'The caller hung up.');
  reply.raw.once('close', () => connection.abort(gone));
  return connection.signal;
}

export default async function photoRoutes(server, parts) {
  const { photoReader, photoTimeoutMs, photoStallMs, photoBytes } = parts;
  const { db, settings, log } = server;

  const reader = photoReader ?? (await READERS[settings.photoReader]());
  const queue = createReadQueue(reader, { log, timeoutMs: photoTimeoutMs });
  const openBudget = createMemoryBudget(photoBytes);
  // Loading the models takes seconds, which the first picture should not wait for.
  server.addHook('onListen', async () => reader.warmUp?.());
  server.addHook('onClose', () => reader.close());

  await server.register(multipart);

  server.get('/import/photo/queue', async (request) => ({ ahead: queue.aheadOf(keyOf(request)) }));

  server.post('/import/photo', { config: PER_ADDRESS }, async (request, reply) => {
    const signal = whileConnected(reply);
    const key = keyOf(request);
    const payer = await payerOf(request);
    const { image, ...fields } = await readForm(request, openBudget(signal), photoStallMs);
    const { lang, receipt } = checked(FIELDS, fields);
    await checkImage(image);

    const purchased = request.session?.purchaseId || verifyReceipt(receipt, request).purchased;
    const claim = {
      ...payer,
      limit: photoReadLimit(Boolean(purchased)),
      ticket: retryTicket(key, image),
    };
    await checkQuota(db, claim);

    const reading = await queue.read({ image, lang, signal, key });
    signal.throwIfAborted();
    if (reading.rows.length === 0) {
      const table =
        reading.table && (await spendUncountedRead(db, claim)) ? reading.table : undefined;
      throw new Refusal(422, 'noTimetable', 'No timetable was found in the picture.', { table });
    }
    return { ...reading, used: await spendRead(db, claim), limit: claim.limit };
  });
}
