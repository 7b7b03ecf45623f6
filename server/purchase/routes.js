import { z } from 'zod';
import { signedIn } from '../accounts/sessions.js';
import { checked } from '../http/errors.js';
import { PER_ADDRESS } from '../http/guesses.js';
import { verifyReceipt } from './verifyReceipt.js';

const BODY = z.object({ receipt: z.string() });

export default async function purchaseRoutes(server) {
  const { db } = server;

  // A refused receipt takes nothing away from an account that has bought before.
  server.post(
    '/entitlement/verify',
    { config: PER_ADDRESS, onRequest: signedIn },
    async (request) => {
      const { purchased, purchaseId } = verifyReceipt(checked(BODY, request.body).receipt, request);
      const { uid } = request.session;
      if (purchased)
        await db.updateTable('accounts').set({ purchaseId }).where('uid', '=', uid).execute();
      return { purchased, purchaseId };
    },
  );
}
