import { z } from 'zod';
import { STAT_EVENTS } from '#core';
import { checked } from '../http/errors.js';
import { PER_ADDRESS } from '../http/guesses.js';

const BODY = z.object({ event: z.enum(STAT_EVENTS) });

export default async function statsRoutes(server) {
  server.post('/stats', { config: PER_ADDRESS }, async (request) => {
    const { event } = checked(BODY, request.body);
    await server.db
      .insertInto('dailyStats')
      .values({ day: new Date().toISOString().slice(0, 10), event, count: 1 })
      .onConflict((conflict) =>
        conflict
          .columns(['day', 'event'])
          .doUpdateSet((row) => ({ count: row('dailyStats.count', '+', 1) })),
      )
      .execute();
    return {};
  });
}
